import { router } from 'expo-router';
import { MISSED } from '../../constants/labels/missed';
import { useProfile } from '../../context/profile';
import { missedWork } from '../../data/reads/missed';
import { useMissedTitle } from '../../hooks/useMissedTitle';
import { usePagedRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { HomeworkCard } from '../agenda/HomeworkCard';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Button } from '../ui/Button';
import { GroupHeading } from '../ui/GroupHeading';
import { List, Spaced } from '../ui/List';
import { MissedLessonRow } from './MissedLessonRow';
import { MissedTestRow } from './MissedTestRow';
import { TimeAwayCard } from './TimeAwayCard';

const TIMES_AWAY_PER_PAGE = 3;

/** The groups under a time away, the urgent ones first. Each has a label of its name. */
const GROUPS = [
  ['stillDue', 'homework'],
  ['tests', 'test'],
  ['lessons', 'lesson'],
  ['pastDue', 'homework'],
];

function rowsOf(timeAway) {
  const row = (type, name, item) => ({ type, key: `${timeAway.days[0]} ${name}`, timeAway, item });
  return [
    row('timeAway', 'head'),
    ...GROUPS.filter(([group]) => timeAway[group].length).flatMap(([group, type]) => [
      row('heading', group, group),
      ...timeAway[group].map((item) => row(type, `${group} ${item.key}`, item)),
    ]),
  ];
}

const ROWS = {
  timeAway: ({ timeAway }) => <TimeAwayCard timeAway={timeAway} />,
  heading: ({ item }) => <GroupHeading title={MISSED[item]} level={3} />,
  test: ({ item }) => <MissedTestRow test={item} />,
  lesson: ({ item, timeAway }) => (
    <MissedLessonRow lesson={item} showsDate={timeAway.days.length > 1} />
  ),
  homework: ({ item }) => (
    <HomeworkCard homework={item} showsDueDay remark={!item.assignedOn && MISSED.undated} />
  ),
};

const renderRow = (row) => ROWS[row.type](row);

/** Every time away or, coming from an event in Attendance, the one that holds its `date`. */
export function MissedPage({ date }) {
  const { isPast } = useProfile();
  const today = useToday();
  const params = { date, today: isPast ? null : today };
  const [missed, loadMore] = usePagedRead(missedWork, params, TIMES_AWAY_PER_PAGE);
  return (
    <StudentPage title={useMissedTitle()} section="topics">
      <List
        rows={missed?.timesAway.flatMap(rowsOf)}
        showing={date ?? 'all'}
        renderRow={renderRow}
        onEndReached={loadMore}
        header={<SectionNotices section="attendance" alsoNeeds={['topics', 'homework']} />}
        footer={
          date &&
          missed && (
            <Spaced>
              <Button
                title={MISSED.showAll}
                onPress={() => router.setParams({ date: undefined })}
              />
            </Spaced>
          )
        }
        empty={
          <SectionEmpty
            section="attendance"
            icon="event-available"
            title={MISSED.empty}
            hint={MISSED.emptyHint}
          />
        }
      />
    </StudentPage>
  );
}
