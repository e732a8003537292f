import { ATTENDANCE } from '../../constants/labels/attendance';
import { accessibleName, metaLine } from '../../constants/labels/common';
import { PATHS } from '../../constants/routes';
import { openPage } from '../../hooks/navigation';
import { LinkRow } from '../ui/LinkRow';
import { Text } from '../ui/Text';
import { EVENT_LOOKS, lengthOf, statusOf } from './eventWords';
import { StatusPills } from './StatusPills';

/** An entry, which opens its own page. `news` is its pill while it is new or changed. */
export function AttendanceRow({ entry, news }) {
  const title = ATTENDANCE.types[entry.type];
  const meta = metaLine(ATTENDANCE.days(entry.days), lengthOf(entry));
  const pills = [statusOf(entry), news].filter(Boolean);
  const justification = ATTENDANCE.justification(entry);
  return (
    <LinkRow
      {...EVENT_LOOKS[entry.type]}
      title={title}
      label={accessibleName(title, meta, ...pills.map((pill) => pill.text), justification)}
      onPress={() => openPage(PATHS.attendanceEvent(entry.key))}
    >
      <Text tone="secondary">{meta}</Text>
      <StatusPills pills={pills} />
      {Boolean(justification) && <Text tone="secondary">{justification}</Text>}
    </LinkRow>
  );
}
