import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWording } from '../../context/language';
import { ROOMY_WIDTH, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { searchWords } from '../../utils/search';
import { SearchField } from '../ui/SearchField';
import { LessonWeek } from './LessonWeek';
import { SearchResults } from './SearchResults';
import { Shortcuts } from './Shortcuts';

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
  },
  field: { flexGrow: 1, flexBasis: 94 },
  lensOnly: { flexBasis: TOUCH_TARGET },
});

/** Agenda's lessons: the week, or the whole year's matches once something is typed. */
export function LessonsView({ week, query, onSearch }) {
  const { LESSONS } = useWording();
  const words = searchWords(query);
  // On a narrow screen the shortcuts leave an empty field room for its lens alone.
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
  return (
    <>
      <View style={styles.bar}>
        <SearchField
          label={LESSONS.search}
          placeholder={isRoomy ? LESSONS.searchShort : ''}
          style={[styles.field, !isRoomy && styles.lensOnly]}
          value={query}
          onChange={onSearch}
        />
        {query === '' && <Shortcuts />}
      </View>
      {words.length ? <SearchResults words={words} /> : <LessonWeek week={week} />}
    </>
  );
}
