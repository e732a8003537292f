import { useWording } from '../../context/language';
import { savedLessons } from '../../data/reads/lessons';
import { useRead } from '../../hooks/useRead';
import { savedText } from '../../utils/sharedText';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { List } from '../ui/List';
import { LessonCard } from './LessonCard';
import { ShareButton } from './ShareButton';

const renderRow = (lesson) => <LessonCard lesson={lesson} showsDate showsNote />;

export function SavedPage() {
  const labels = useWording();
  const { LESSONS } = labels;
  const lessons = useRead(savedLessons);
  return (
    <StudentPage
      title={LESSONS.saved}
      section="topics"
      actions={lessons?.length > 0 && <ShareButton compose={() => savedText(labels, lessons)} />}
    >
      <List
        rows={lessons}
        renderRow={renderRow}
        header={<SectionNotices section="topics" />}
        empty={
          <SectionEmpty
            section="topics"
            icon="bookmark"
            title={LESSONS.noneSaved}
            hint={LESSONS.noneSavedHint}
          />
        }
      />
    </StudentPage>
  );
}
