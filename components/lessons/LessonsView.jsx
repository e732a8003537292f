import { searchWords } from '../../utils/search';
import { Pinned } from '../ui/List';
import { LessonWeek } from './LessonWeek';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

/** Agenda's lessons: the week, or the whole year's matches once something is typed. */
export function LessonsView({ week, query, onSearch }) {
  const words = searchWords(query);
  return (
    <>
      <Pinned>
        <SearchField value={query} onChange={onSearch} />
      </Pinned>
      {words.length ? <SearchResults words={words} /> : <LessonWeek week={week} />}
    </>
  );
}
