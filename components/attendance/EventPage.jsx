import { useEffect } from 'react';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { attendanceRecord } from '../../data/reads/attendance';
import { missedWork } from '../../data/reads/missed';
import { openPage } from '../../hooks/navigation';
import { useMissedTitle } from '../../hooks/useMissedTitle';
import { useRead } from '../../hooks/useRead';
import { useSeen } from '../../hooks/useSeen';
import { useToday } from '../../hooks/useToday';
import { hasLargeText } from '../../theme/typography';
import { isToJustify } from '../../utils/attendance';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { IconSquare } from '../ui/Accented';
import { Card } from '../ui/Card';
import { GroupHeading } from '../ui/GroupHeading';
import { Column, Row } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { Scroll } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Heading, Meta, Text } from '../ui/Text';
import { AttendanceRow } from './AttendanceRow';
import { EVENT_LOOKS, lengthOf, newsOf, statusOf } from './eventWords';
import { StatusPills } from './StatusPills';

function EntryDetails({ entry }) {
  const labels = useWording();
  const { ATTENDANCE_EVENT: EVENT, longDay } = labels;
  const { onItemsInView, isShownAsNew } = useSeen('attendance');
  useEffect(() => {
    onItemsInView(entry.events);
  }, [onItemsInView, entry.events]);
  const facts = [
    [EVENT.reason, entry.reason],
    [EVENT.justifiedOn, entry.justifiedOn && longDay(entry.justifiedOn)],
    [EVENT.justifiedBy, entry.justifiedBy],
  ].filter(([, value]) => value);
  return (
    <Card>
      <Row top>
        {!hasLargeText() && <IconSquare {...EVENT_LOOKS[entry.type]} />}
        <Column fills>
          <Heading>{EVENT.longDays(entry.days)}</Heading>
          <Row wraps gap="sm">
            <Text tone="secondary">{lengthOf(labels, entry) ?? EVENT.noLength}</Text>
            <StatusPills
              pills={[statusOf(labels, entry), newsOf(labels, entry, isShownAsNew)].filter(Boolean)}
            />
          </Row>
        </Column>
      </Row>
      {facts.map(([label, value]) => (
        <Column key={label} accessible>
          <Meta>{label}</Meta>
          <Text variant="large">{value}</Text>
        </Column>
      ))}
      {isToJustify(entry) && <Notice accent="gold">{EVENT.howToJustify}</Notice>}
      {!statusOf(labels, entry) && <Notice>{EVENT.noStatus}</Notice>}
    </Card>
  );
}

function MissedLink({ date }) {
  const { MISSED } = useWording();
  const [timeAway] = useRead(missedWork, { date, today: useToday() })?.timesAway ?? [];
  const { lessons = [], tests = [], stillDue = [], pastDue = [] } = timeAway ?? {};
  return (
    <LinkRow
      icon="menu-book"
      title={useMissedTitle()}
      meta={MISSED.contents(lessons.length, tests.length, stillDue.length + pastDue.length)}
      onPress={() => openPage(PATHS.missed(date))}
    />
  );
}

/** The entry that holds the event with this key, and the way to what it missed. */
export function EventPage({ recordKey }) {
  const { ATTENDANCE, ATTENDANCE_EVENT: EVENT } = useWording();
  const entries = useRead(attendanceRecord)?.entries;
  const entry = entries?.find(({ events }) => events.some((event) => event.key === recordKey));
  const sharesDay = (other) =>
    other !== entry && other.days.some((day) => entry.days.includes(day));
  const others = entry ? entries.filter(sharesDay) : [];
  return (
    <StudentPage title={entry ? ATTENDANCE.types[entry.type] : EVENT.title} section="attendance">
      <Scroll refreshes>
        <SectionNotices isInline section="attendance" />
        {entry && <EntryDetails entry={entry} />}
        {entry && <MissedLink date={entry.date} />}
        {others.length > 0 && <GroupHeading title={EVENT.sameDay} />}
        {others.map((other) => (
          <AttendanceRow key={other.key} entry={other} />
        ))}
        {entries && !entry && (
          <SectionEmpty
            section="attendance"
            icon="event-busy"
            title={EVENT.gone}
            hint={EVENT.goneHint}
          />
        )}
      </Scroll>
    </StudentPage>
  );
}
