import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../context/language';
import { lessonWeek } from '../../data/reads/lessonWeek';
import { useAgendaWeek } from '../../hooks/useAgendaWeek';
import { useHomeworkAhead } from '../../hooks/useHomework';
import { useReadAhead } from '../../hooks/useRead';
import { useShownSection } from '../../hooks/useShownSection';
import { useTodayInYear } from '../../hooks/useTodayInYear';
import { SPACE } from '../../theme/metrics';
import { isCalendarDay, mondayOf } from '../../utils/days';
import { LessonsView } from '../lessons/LessonsView';
import { Segments } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { HomeworkWeek } from './HomeworkWeek';

const VIEWS = ['homework', 'topics'];

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs },
});

/** A link may name the `view` and the `day` to show, and an `item` of that day. */
export function AgendaScreen({ view: linkedView, day: linkedDay, item: linkedItem }) {
  const { AGENDA, SECTION_TITLES } = useWording();
  const [view, setView] = useState('homework');
  const [query, setQuery] = useState('');
  const ahead = useHomeworkAhead();
  const week = useAgendaWeek(view === 'homework' ? ahead?.day : null);
  useShownSection(view);
  const today = useTodayInYear();
  useReadAhead([lessonWeek], ahead && today ? [{ monday: mondayOf(today), today }] : []);

  const link =
    VIEWS.includes(linkedView) && isCalendarDay(linkedDay) && linkedView + linkedDay + linkedItem;
  const [followed, setFollowed] = useState(false);
  if (link !== followed) {
    setFollowed(link);
    if (link) {
      setView(linkedView);
      setQuery('');
      week.showDay(linkedDay, linkedItem);
    }
  }
  const navigation = useNavigation();
  useEffect(() => {
    // Used up, so that the same link works a second time.
    if (link) navigation.setParams({ view: undefined, day: undefined, item: undefined });
  }, [link, navigation]);

  return (
    <Column fills>
      <View style={styles.views}>
        <Segments
          label={AGENDA.view}
          options={Object.fromEntries(VIEWS.map((name) => [name, SECTION_TITLES[name]]))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'topics' && <LessonsView week={week} query={query} onSearch={setQuery} />}
      {/* Until the opening day is known, another week would flash by and count as seen. */}
      {view === 'homework' && ahead && <HomeworkWeek week={week} tests={ahead.tests} />}
    </Column>
  );
}
