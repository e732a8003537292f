import { ATTENDANCE } from '../../constants/labels/attendance';
import { metaLine, accessibleName } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { PATHS } from '../../constants/routes';
import { openPage } from '../../hooks/navigation';
import { Pill } from '../ui/Accented';
import { Row } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { Meta } from '../ui/Text';

export const EVENT_LOOKS = {
  absence: { icon: 'event-busy', accent: 'pink' },
  late: { icon: 'schedule', accent: 'gold' },
  earlyExit: { icon: 'logout', accent: 'blue' },
};

/** An event, which leads to the lessons that it missed. */
export function AttendanceRow({ event }) {
  const title = ATTENDANCE.types[event.type];
  const meta = metaLine(shortDay(event.date), ATTENDANCE.hours(event));
  const status = ATTENDANCE.status(event.justified);
  const justification = ATTENDANCE.justification(event);
  return (
    <LinkRow
      {...EVENT_LOOKS[event.type]}
      title={title}
      meta={meta}
      label={accessibleName(title, meta, status, justification)}
      onPress={() => openPage(PATHS.missed(event.date))}
    >
      <Row>
        <Pill accent={event.justified ? 'good' : 'bad'}>{status}</Pill>
      </Row>
      <Meta>{justification}</Meta>
    </LinkRow>
  );
}
