import { LESSONS } from '../../constants/labels/lessons';
import { SectionEmpty } from '../status/SectionEmpty';

export function NoLessons({ title = LESSONS.noLessons, hint = LESSONS.noLessonsHint }) {
  return <SectionEmpty section="topics" icon="menu-book" title={title} hint={hint} />;
}
