import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { allQuestions } from '../../data/reads/overview';
import { useTermLabels } from '../../hooks/useGrades';
import { useIsPageUp } from '../../hooks/useIsPageUp';
import { useEvening, useIsKnown } from '../../hooks/useOverview';
import { useRead } from '../../hooks/useRead';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { useSectionsInDoubt } from '../../hooks/useWithdrawals';
import { eveningText } from '../../utils/eveningText';
import { ShareButton } from '../lessons/ShareButton';
import { StudentPage } from '../shell/Page';
import { useAgeText } from '../status/Banners';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionGap } from '../status/SectionGap';
import { SectionNotices } from '../status/SectionNotices';
import { Card } from '../ui/Card';
import { FormScroll } from '../ui/FormScroll';
import { Skeleton } from '../ui/Skeleton';
import { Heading, Meta } from '../ui/Text';
import { NoteLines } from './NoteLines';
import { SubjectBrief } from './SubjectBrief';

const ALSO_NEEDED = ['topics', 'attendance', 'notes'];
/** As many as fill the screen. */
const FIRST_BRIEFS = 2;

// A list that reuses its rows would hand one subject's typed text to another, so all are drawn.
function Briefs({ briefs, otherNotes }) {
  const { EVENING } = useWording();
  const shownCount = useIsPageUp() ? Infinity : FIRST_BRIEFS;
  const knowsMarks = useIsKnown('grades');
  return (
    <>
      {briefs.length > 1 && knowsMarks && <Meta>{EVENING.order}</Meta>}
      {briefs.slice(0, shownCount).map((brief) => (
        <SubjectBrief key={brief.subjectKey} brief={brief} knowsMarks={knowsMarks} />
      ))}
      {briefs.length === 0 && (
        <SectionEmpty
          section="grades"
          icon="forum"
          title={EVENING.empty}
          hint={EVENING.emptyHint}
        />
      )}
      {otherNotes.shown.length > 0 && (
        <Card role="group" aria-label={EVENING.otherNotes}>
          <Heading>{EVENING.otherNotes}</Heading>
          <Meta>{EVENING.otherNotesHint}</Meta>
          <NoteLines notes={otherNotes} />
        </Card>
      )}
      <Meta>{briefs.some((brief) => brief.missed) && EVENING.missedNote}</Meta>
    </>
  );
}

/** The text owns up to what the page does: how old it is, and what it lacks. */
function ShareEvening({ evening }) {
  const TERMS = useTermLabels();
  const labels = useWording();
  const { STATUS } = labels;
  const profile = useProfile();
  const health = useSectionHealth();
  const questions = useRead(allQuestions);
  const age = useAgeText();
  function gapsOf(section) {
    const { isDownloaded, skippedCount, skippedField } = health[section];
    if (!isDownloaded) return STATUS.sectionMissing(section);
    return skippedCount > 0 && STATUS.skipped(section, skippedCount, skippedField);
  }
  const caveats = () => [age, ...['grades', ...ALSO_NEEDED].map(gapsOf)];
  return (
    <ShareButton
      compose={() =>
        eveningText({ ...labels, TERMS }, profile, { ...evening, questions }, caveats())
      }
    />
  );
}

export function EveningPage() {
  const { EVENING } = useWording();
  const evening = useEvening();
  const hasBriefs = evening?.briefs.length > 0;
  const knowsMarks = useIsKnown('grades');
  // Marks that were withdrawn have their notice already.
  const isInDoubt = useSectionsInDoubt()?.includes('grades');
  return (
    <StudentPage
      title={EVENING.title}
      actions={hasBriefs ? <ShareEvening evening={evening} /> : undefined}
    >
      <FormScroll refreshes>
        <SectionNotices isInline section="grades" alsoNeeds={ALSO_NEEDED} />
        {hasBriefs && !knowsMarks && !isInDoubt && <SectionGap section="grades" />}
        {evening ? <Briefs {...evening} /> : <Skeleton />}
      </FormScroll>
    </StudentPage>
  );
}
