import { useMemo } from 'react';
import { useWording } from '../../context/language';
import { attendanceRecord } from '../../data/reads/attendance';
import { useRead } from '../../hooks/useRead';
import { useSeen } from '../../hooks/useSeen';
import { useShownSection } from '../../hooks/useShownSection';
import { attendanceTotals } from '../../utils/attendance';
import { groupBy } from '../../utils/lists';
import { monthOf } from '../../utils/months';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { UnreadNotice } from '../status/UnreadNotice';
import { GroupHeading } from '../ui/GroupHeading';
import { List, Spaced } from '../ui/List';
import { Meta } from '../ui/Text';
import { AttendanceRow } from './AttendanceRow';
import { AttendanceSummary } from './AttendanceSummary';
import { newsOf } from './eventWords';
import { MonthCalendar } from './MonthCalendar';

const rowsByMonth = (entries) =>
  [...groupBy(entries, (entry) => monthOf(entry.date))].flatMap(([month, own]) => [
    { type: 'month', key: month, entries: own },
    ...own.map((entry) => ({ type: 'entry', key: entry.key, entry })),
  ]);

function MonthHeading({ month, entries }) {
  const { ATTENDANCE, monthName } = useWording();
  const totals = attendanceTotals(entries.flatMap((entry) => entry.events));
  return (
    <>
      <GroupHeading title={monthName(month)} />
      <Meta>{ATTENDANCE.monthTotals(totals)}</Meta>
    </>
  );
}

export function AttendanceScreen() {
  const labels = useWording();
  const { ATTENDANCE } = labels;
  useShownSection('attendance');
  const record = useRead(attendanceRecord);
  const { onItemsInView, isShownAsNew } = useSeen('attendance');
  const rows = useMemo(() => record && rowsByMonth(record.entries), [record]);
  return (
    <List
      rows={rows}
      renderRow={({ key, entry, entries }) =>
        entry ? (
          <AttendanceRow entry={entry} news={newsOf(labels, entry, isShownAsNew)} />
        ) : (
          <MonthHeading month={key} entries={entries} />
        )
      }
      onItemsInView={(inView) => onItemsInView(inView.flatMap((row) => row.entry?.events ?? []))}
      header={
        <>
          <SectionNotices section="attendance" />
          <UnreadNotice section="attendance" describe={ATTENDANCE.newCount} />
          {record?.events.length > 0 && (
            <Spaced>
              <AttendanceSummary totals={record.totals} share={record.share} />
              <MonthCalendar events={record.events} recordedDays={record.recordedDays} />
            </Spaced>
          )}
        </>
      }
      empty={
        <SectionEmpty
          section="attendance"
          icon="event-available"
          title={ATTENDANCE.empty}
          hint={ATTENDANCE.emptyHint}
        />
      }
    />
  );
}
