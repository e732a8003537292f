import { useWording } from '../../context/language';
import { rememberRevisionRange } from '../../data/db/annotations';
import { revisionList } from '../../data/reads/revision';
import { useSubjectName } from '../../hooks/useGrades';
import { useHomeworkAhead } from '../../hooks/useHomework';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { useWrite } from '../../hooks/useWrite';
import { metaLine } from '../../utils/phrases';
import { revisionText } from '../../utils/sharedText';
import { NoLessons } from '../lessons/NoLessons';
import { ShareButton } from '../lessons/ShareButton';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { Column } from '../ui/Layout';
import { List, Spaced } from '../ui/List';
import { SummaryBar, SummaryCard, SummaryText } from '../ui/SummaryCard';
import { RevisionRange } from './RevisionRange';
import { TopicCard } from './TopicCard';

const TEST_LINES = 3;

const renderRow = (topic) => <TopicCard item={topic} />;

function Progress({ progress, subjectKey }) {
  const { REVISION, TESTS } = useWording();
  const today = useToday();
  const test = useHomeworkAhead()?.tests.find((each) => each.subjectKey === subjectKey);
  return (
    <SummaryCard title={REVISION.progressTitle} figure={REVISION.progress(progress)}>
      <SummaryBar fraction={progress.revised / progress.total} />
      {test && (
        <Column>
          <SummaryText variant="strong" centred>
            {TESTS.onDay(test, today)}
          </SummaryText>
          <SummaryText centred numberOfLines={TEST_LINES}>
            {test.text}
          </SummaryText>
        </Column>
      )}
    </SummaryCard>
  );
}

/** A subject's study list: each topic of a range once, to tick off. */
export function RevisionPage({ subjectKey = '' }) {
  const labels = useWording();
  const { REVISION } = labels;
  const subject = useSubjectName(subjectKey);
  const revision = useRead(revisionList, { subjectKey });
  const remember = useWrite(rememberRevisionRange);
  const hasTopics = revision?.topics.length > 0;
  return (
    <StudentPage
      title={metaLine(REVISION.title, subject)}
      section="topics"
      actions={hasTopics && <ShareButton compose={() => revisionText(labels, subject, revision)} />}
    >
      <List
        rows={revision?.topics}
        renderRow={renderRow}
        header={
          <Spaced>
            <SectionNotices
              isInline
              section="topics"
              alsoNeeds={['grades', 'attendance', 'homework']}
            />
            {hasTopics && <Progress progress={revision.progress} subjectKey={subjectKey} />}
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
