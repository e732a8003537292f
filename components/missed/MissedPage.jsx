import { router } from 'expo-router';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { missedWork } from '../../data/reads/missed';
import { useMissedTitle } from '../../hooks/useMissedTitle';
import { usePagedRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { urgentFirst } from '../../utils/catchUp';
import { groupBy } from '../../utils/lists';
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

const group = (owner, title, type, items) =>
  items.length
    ? [
        { type: 'heading', key: `${owner} ${title}`, item: title },
        ...items.map((item) => ({ type, key: `${owner} ${title} ${item.key}`, item })),
      ]
    : [];

const urgentRows = ({ MISSED }, owner, { stillDue, tests }) => [
  ...group(owner, MISSED.stillDue, 'homework', stillDue),
  ...group(owner, MISSED.tests, 'test', tests),
];

function timeAwayRows(labels, { timeAway, ...left }) {
  const { MISSED } = labels;
  const { days, lessons, pastDue } = timeAway;
  return [
    { type: 'timeAway', key: days[0], item: timeAway },
    ...urgentRows(labels, days[0], left),
    ...[...groupBy(lessons, (lesson) => lesson.date)].flatMap(([day, own]) =>
      group(days[0], days.length > 1 ? MISSED.lessonsOf(day) : MISSED.lessons, 'lesson', own),
    ),
    ...group(days[0], MISSED.pastDue, 'homework', pastDue),
  ];
}

function rowsOf(labels, timesAway, today) {
  const { rest, ...urgent } = urgentFirst(timesAway, today);
  return [
    ...urgentRows(labels, 'all', urgent),
    ...rest.flatMap((each) => timeAwayRows(labels, each)),
  ];
}

function MissedHomework({ homework }) {
  const { MISSED } = useWording();
  const remark = !homework.assignedOn && MISSED.undated;
  return <HomeworkCard homework={homework} showsDueDay remark={remark} />;
}

const ROWS = {
  timeAway: (timeAway) => <TimeAwayCard timeAway={timeAway} />,
  heading: (title) => <GroupHeading title={title} level={3} />,
  test: (test) => <MissedTestRow test={test} />,
  lesson: (lesson) => <MissedLessonRow lesson={lesson} />,
  homework: (homework) => <MissedHomework homework={homework} />,
};

const renderRow = (row) => ROWS[row.type](row.item);

/** Every time away or, coming from an event in Attendance, the one that holds its `date`. */
export function MissedPage({ date }) {
  const labels = useWording();
  const { MISSED } = labels;
  const { isPast } = useProfile();
  const today = useToday();
  const params = { date, today: isPast ? null : today };
  const [missed, loadMore] = usePagedRead(missedWork, params, TIMES_AWAY_PER_PAGE);
  return (
    <StudentPage title={useMissedTitle()} section="topics">
      <List
        rows={missed && rowsOf(labels, missed.timesAway, params.today)}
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
