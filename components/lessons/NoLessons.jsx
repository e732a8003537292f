import { useWording } from '../../context/language';
import { SectionEmpty } from '../status/SectionEmpty';

export function NoLessons({ title, hint }) {
  const { LESSONS } = useWording();
  return (
    <SectionEmpty
      section="topics"
      icon="menu-book"
      title={title ?? LESSONS.noLessons}
      hint={hint ?? LESSONS.noLessonsHint}
    />
  );
}
