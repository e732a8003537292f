import { useLabels } from '../../context/language';
import { SectionEmpty } from '../status/SectionEmpty';

export function NoLessons({ title, hint }) {
  const { LESSONS } = useLabels();
  return (
    <SectionEmpty
      section="topics"
      icon="menu-book"
      title={title ?? LESSONS.noLessons}
      hint={hint ?? LESSONS.noLessonsHint}
    />
  );
}
