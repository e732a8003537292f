import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { attendanceRecord } from '../../data/reads/attendance';
import { openTab } from '../../hooks/navigation';
import { useIsKnown } from '../../hooks/useOverview';
import { useRead } from '../../hooks/useRead';
import { accessibleName, metaLine } from '../../utils/phrases';
import { SectionGap } from '../status/SectionGap';
import { ThinBar } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';
import { FigureTile, TileGrid } from '../ui/Tiles';
import { Group } from './Group';

const openAttendance = () => openTab(PATHS.attendance);

function ShareCard({ share, colour }) {
  const { ATTENDANCE_SUMMARY: SUMMARY } = useWording();
  const percent = SUMMARY.percent(share.percent);
  const caption = metaLine(
    SUMMARY.shareOf(share),
    share.uncounted > 0 && SUMMARY.uncounted(share.uncounted),
  );
  return (
    <Card
      label={accessibleName(`${SUMMARY.attended} ${percent}`, caption)}
      onPress={openAttendance}
    >
      <Row wraps gap="sm">
        <Text variant="strong" fills>
          {SUMMARY.attended}
        </Text>
        <Text variant="title" tone={colour}>
          {percent}
        </Text>
      </Row>
      <ThinBar fraction={share.percent / 100} accent={colour} />
      <Meta>{caption}</Meta>
    </Card>
  );
}

function Totals({ totals, share }) {
  const { ATTENDANCE_SUMMARY: SUMMARY, OVERVIEW } = useWording();
  const { colour } = useProfile();
  const tile = { tone: colour, onPress: openAttendance };
  return (
    <>
      {share && <ShareCard share={share} colour={colour} />}
      <TileGrid>
        <FigureTile {...tile} title={SUMMARY.daysAbsent} figure={totals.daysAbsent} />
        <FigureTile
          {...tile}
          title={SUMMARY.toJustify}
          figure={totals.toJustify}
          tone={totals.toJustify ? 'bad' : colour}
        />
        <FigureTile {...tile} title={SUMMARY.lateEntries} figure={totals.lateEntries} />
        <FigureTile {...tile} title={OVERVIEW.earlyExits} figure={totals.earlyExits} />
      </TileGrid>
    </>
  );
}

export function AttendanceTiles() {
  const { OVERVIEW } = useWording();
  const record = useRead(attendanceRecord);
  const isKnown = useIsKnown('attendance');
  return (
    <Group title={OVERVIEW.attendance}>
      {isKnown ? record && <Totals {...record} /> : <SectionGap section="attendance" />}
    </Group>
  );
}
