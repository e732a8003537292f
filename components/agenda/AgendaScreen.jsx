import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { AGENDA } from '../../constants/labels/agenda';
import { SECTION_TITLES } from '../../constants/labels/common';
import { useAgendaWeek } from '../../hooks/useAgendaWeek';
import { useShownSection } from '../../hooks/useShownSection';
import { isCalendarDay } from '../../utils/days';
import { LessonsView } from '../lessons/LessonsView';
import { Segments } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { Pinned } from '../ui/List';
import { HomeworkWeek } from './HomeworkWeek';

const VIEWS = { homework: SECTION_TITLES.homework, topics: SECTION_TITLES.topics };

/** A link may name the `view` and the `day` to show. */
export function AgendaScreen({ view: linkedView, day: linkedDay }) {
  const [view, setView] = useState('homework');
  const [query, setQuery] = useState('');
  const week = useAgendaWeek();
  useShownSection(view);

  const link =
    Object.hasOwn(VIEWS, linkedView) && isCalendarDay(linkedDay) && linkedView + linkedDay;
  const [followed, setFollowed] = useState(false);
  if (link !== followed) {
    setFollowed(link);
    if (link) {
      setView(linkedView);
      setQuery('');
      week.showDay(linkedDay);
    }
  }
  const navigation = useNavigation();
  useEffect(() => {
    // Used up, so that the same link works a second time.
    if (link) navigation.setParams({ view: undefined, day: undefined });
  }, [link, navigation]);

  return (
    <Column fills>
      <Pinned>
        <Segments label={AGENDA.view} options={VIEWS} value={view} onChange={setView} />
      </Pinned>
      {view === 'homework' ? (
        <HomeworkWeek week={week} />
      ) : (
        <LessonsView week={week} query={query} onSearch={setQuery} />
      )}
    </Column>
  );
}
