import { ATTENDANCE } from '../../constants/labels/attendance';
import { attendanceRecord } from '../../data/reads/attendance';
import { useRead } from '../../hooks/useRead';
import { useShownSection } from '../../hooks/useShownSection';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { List, Spaced } from '../ui/List';
import { Meta } from '../ui/Text';
import { FigureTile, TileGrid } from '../ui/Tiles';
import { AttendanceRow } from './AttendanceRow';

function Totals({ totals }) {
  return (
    <Spaced>
      <TileGrid>
        <FigureTile columns={3} figure={totals.daysAbsent} title={ATTENDANCE.daysAbsent} />
        <FigureTile columns={3} figure={totals.lateEntries} title={ATTENDANCE.lateEntries} />
        <FigureTile
          columns={3}
          figure={totals.toJustify}
          title={ATTENDANCE.toJustify}
          tone={totals.toJustify ? 'bad' : 'good'}
        />
      </TileGrid>
      <Meta>{ATTENDANCE.otherTotals(totals)}</Meta>
    </Spaced>
  );
}

const renderRow = (event) => <AttendanceRow event={event} />;

export function AttendanceScreen() {
  useShownSection('attendance');
  const record = useRead(attendanceRecord);
  return (
    <List
      rows={record?.events}
      renderRow={renderRow}
      header={
        <>
          <SectionNotices section="attendance" />
          {record?.events.length > 0 && <Totals totals={record.totals} />}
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
