import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AGENDA } from '../../constants/labels/agenda';
import { SECTION_TITLES } from '../../constants/labels/common';
import { useAgendaWeek } from '../../hooks/useAgendaWeek';
import { useShownSection } from '../../hooks/useShownSection';
import { SPACE } from '../../theme/metrics';
import { isCalendarDay } from '../../utils/days';
import { LessonsView } from '../lessons/LessonsView';
import { Segments } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { HomeworkWeek } from './HomeworkWeek';

const VIEWS = { homework: SECTION_TITLES.homework, topics: SECTION_TITLES.topics };

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs },
});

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
      <View style={styles.views}>
        <Segments label={AGENDA.view} options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'homework' ? (
        <HomeworkWeek week={week} />
      ) : (
        <LessonsView week={week} query={query} onSearch={setQuery} />
      )}
    </Column>
  );
}
