// A child's page for one line of Family: the `item` that the line names, or all that it counts.
import { useMemo, useState } from 'react';
import { useWording } from '../../context/language';
import { attendanceRecord } from '../../data/reads/attendance';
import { allReportCards } from '../../data/reads/documents';
import { notesPage } from '../../data/reads/messages';
import { useGradeSummary } from '../../hooks/useGrades';
import { useHomeworkAhead } from '../../hooks/useHomework';
import { useRead } from '../../hooks/useRead';
import { useSeen } from '../../hooks/useSeen';
import { isToJustify } from '../../utils/attendance';
import { useHomeworkRows } from '../agenda/homeworkRows';
import { AttendanceRow } from '../attendance/AttendanceRow';
import { newsOf } from '../attendance/eventWords';
import { PeriodCard } from '../documents/ReportCardsPage';
import { MarkList } from '../grades/MarkList';
import { SubjectRow } from '../grades/SubjectRow';
import { NoteCard } from '../notes/NotesScreen';
import { NoSuchPage } from '../shell/NoSuchPage';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { List, Spaced } from '../ui/List';

const NO_LIMIT = -1;

/** The records that are wanted, or have been on this visit: showing one ends its being new. */
function useKept(records, isWanted) {
  const [keys, setKeys] = useState(() => new Set());
  const arrived = records?.filter((record) => !keys.has(record.key) && isWanted(record));
  if (arrived?.length) setKeys(new Set([...keys, ...arrived.map(({ key }) => key)]));
  return useMemo(() => records?.filter(({ key }) => keys.has(key)), [records, keys]);
}

const namedOrNew = (item) => (record) => (item ? record.key === item : record.isNew);

function ListPage({ title, section, as: Rows = List, ...props }) {
  const { ATTENTION } = useWording();
  const empty = { icon: 'done-all', title: ATTENTION.gone, hint: ATTENTION.goneHint };
  return (
    <StudentPage title={title} section={section}>
      <Rows
        header={<SectionNotices section={section} />}
        empty={<SectionEmpty section={section} {...empty} />}
        {...props}
      />
    </StudentPage>
  );
}

function Marks({ item }) {
  const { ATTENTION, CONCERNS } = useWording();
  const summary = useGradeSummary();
  const marks = useKept(summary?.yearMarks, namedOrNew(item));
  const subject = item && summary?.subjects.find(({ key }) => key === marks[0]?.subjectKey);
  return (
    <ListPage
      as={MarkList}
      title={item ? (subject?.subject ?? CONCERNS.mark) : ATTENTION.newMarks}
      section="grades"
      marks={marks}
      withSubject={!item}
      footer={<Spaced>{subject && <SubjectRow summary={subject} />}</Spaced>}
    />
  );
}

function BelowSix() {
  const { ATTENTION } = useWording();
  return (
    <ListPage
      title={ATTENTION.belowSix}
      section="grades"
      rows={useGradeSummary()?.belowSix}
      renderRow={(subject) => <SubjectRow summary={subject} />}
    />
  );
}

function Notes({ item }) {
  const { ATTENTION, CONCERNS } = useWording();
  const { onItemsInView, isShownAsNew } = useSeen('notes');
  return (
    <ListPage
      title={item ? CONCERNS.note : ATTENTION.unreadNotes}
      section="notes"
      rows={useKept(useRead(notesPage, { limit: NO_LIMIT })?.items, namedOrNew(item))}
      renderRow={(note) => <NoteCard note={note} isUnread={isShownAsNew(note)} />}
      onItemsInView={onItemsInView}
    />
  );
}

function ReportCard({ item }) {
  const { CONCERNS } = useWording();
  const { onItemsInView, isShownAsNew } = useSeen('reportCards');
  return (
    <ListPage
      title={CONCERNS.reportCard}
      section="reportCards"
      rows={useKept(useRead(allReportCards), namedOrNew(item))}
      renderRow={(card) => <PeriodCard card={card} isNew={isShownAsNew(card)} />}
      onItemsInView={onItemsInView}
    />
  );
}

function Events({ kind, isWanted }) {
  const labels = useWording();
  const { ATTENTION } = labels;
  const { onItemsInView, isShownAsNew } = useSeen('attendance');
  return (
    <ListPage
      title={ATTENTION[kind]}
      section="attendance"
      rows={useKept(useRead(attendanceRecord)?.entries, ({ events }) => events.some(isWanted))}
      renderRow={(entry) => (
        <AttendanceRow entry={entry} news={newsOf(labels, entry, isShownAsNew)} />
      )}
      onItemsInView={(entries) => onItemsInView(entries.flatMap(({ events }) => events))}
    />
  );
}

/** Here the `item` is a due day. Without one it is the work for the next lesson. */
function HomeworkDay({ item = null }) {
  const { SECTION_TITLES } = useWording();
  const items = useHomeworkAhead()?.items.filter(({ dueOn }) => dueOn === item);
  return (
    <ListPage title={SECTION_TITLES.homework} section="homework" {...useHomeworkRows(items)} />
  );
}

const PAGES = {
  marks: (item) => <Marks key={item} item={item} />,
  belowSix: () => <BelowSix />,
  notes: (item) => <Notes key={item} item={item} />,
  reportCard: (item) => <ReportCard key={item} item={item} />,
  toJustify: () => <Events kind="toJustify" isWanted={isToJustify} />,
  events: () => <Events kind="events" isWanted={(event) => event.isNew} />,
  homework: (item) => <HomeworkDay item={item} />,
};

export const AttentionPage = ({ kind, item }) =>
  Object.hasOwn(PAGES, kind) ? PAGES[kind](item) : <NoSuchPage />;
