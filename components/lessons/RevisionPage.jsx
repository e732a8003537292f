import { metaLine } from '../../constants/labels/common';
import { revisionText, REVISION } from '../../constants/labels/revision';
import { rememberRevisionRange } from '../../data/db/annotations';
import { NO_LIMIT } from '../../data/reads/lessonDays';
import { revisionList } from '../../data/reads/revision';
import { useSubjectName } from '../../hooks/useGrades';
import { usePagedRead, useReadOnce } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { List, Spaced } from '../ui/List';
import { LessonCard } from './LessonCard';
import { NoLessons } from './NoLessons';
import { RevisionRange } from './RevisionRange';
import { ShareButton } from './ShareButton';

const DAYS_PER_PAGE = 20;

const renderRow = (lesson) => <LessonCard lesson={lesson} leadsWithDate showsNote />;

export function RevisionPage({ subjectKey = '' }) {
  const subject = useSubjectName(subjectKey);
  const [revision, loadMore] = usePagedRead(revisionList, { subjectKey }, DAYS_PER_PAGE);
  const remember = useWrite(rememberRevisionRange);
  const readWhole = useReadOnce(revisionList);
  const compose = async () =>
    revisionText(subject, await readWhole({ subjectKey, limit: NO_LIMIT }));
  return (
    <StudentPage
      title={metaLine(REVISION.title, subject)}
      section="topics"
      actions={revision?.lessons.length > 0 && <ShareButton compose={compose} />}
    >
      <List
        rows={revision?.lessons}
        renderRow={renderRow}
        onEndReached={loadMore}
        header={
          <Spaced>
            <SectionNotices isInline section="topics" alsoNeeds={['grades', 'attendance']} />
            {revision && (
              <RevisionRange
                revision={revision}
                remember={(range) => remember({ subjectKey, range })}
              />
            )}
          </Spaced>
        }
        empty={<NoLessons title={REVISION.empty} hint={REVISION.emptyHint} />}
      />
    </StudentPage>
  );
}
