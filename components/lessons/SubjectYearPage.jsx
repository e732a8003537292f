import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { NO_LIMIT } from '../../data/reads/lessonDays';
import { subjectYear } from '../../data/reads/subjectLessons';
import { openPage } from '../../hooks/navigation';
import { useSubjectName } from '../../hooks/useGrades';
import { usePagedRead, useReadOnce } from '../../hooks/useRead';
import { groupBy } from '../../utils/lists';
import { subjectYearText } from '../../utils/sharedText';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { Button } from '../ui/Button';
import { GroupHeading } from '../ui/GroupHeading';
import { List, Spaced } from '../ui/List';
import { SummaryCard } from '../ui/SummaryCard';
import { LessonCard } from './LessonCard';
import { NoLessons } from './NoLessons';
import { ShareButton } from './ShareButton';

const DAYS_PER_PAGE = 20;

const rowsByMonth = ({ lessons, totalsByMonth }) =>
  [...groupBy(lessons, (lesson) => lesson.date.slice(0, 7))].flatMap(([month, own]) => [
    { type: 'month', key: month, total: totalsByMonth[month] },
    ...own,
  ]);

function MonthHeading({ month, total }) {
  const { LESSONS, monthName } = useWording();
  return <GroupHeading title={monthName(month)} meta={LESSONS.total(total)} />;
}

const renderRow = (row) =>
  row.type === 'month' ? (
    <MonthHeading month={row.key} total={row.total} />
  ) : (
    <LessonCard lesson={row} leadsWithDate />
  );

function YearSummary({ subjectKey, year }) {
  const { LESSONS, REVISION, listOf } = useWording();
  return (
    <Spaced>
      <SummaryCard
        title={listOf(year.teachers) || LESSONS.inTheYear}
        figure={year.total.hours || year.total.lessonsWithoutHour}
        caption={LESSONS.taughtAfterFigure(year.total)}
      >
        {subjectKey !== '' && (
          <Button
            icon="school"
            title={REVISION.title}
            onPress={() => openPage(PATHS.revise(subjectKey))}
          />
        )}
      </SummaryCard>
    </Spaced>
  );
}

export function SubjectYearPage({ subjectKey = '' }) {
  const labels = useWording();
  const { LESSONS, SECTION_TITLES } = labels;
  const name = useSubjectName(subjectKey);
  const subject = subjectKey ? name : LESSONS.noSubject;
  const [year, loadMore] = usePagedRead(subjectYear, { subjectKey }, DAYS_PER_PAGE);
  const readWhole = useReadOnce(subjectYear);
  const compose = async () =>
    subjectYearText(labels, subject, await readWhole({ subjectKey, limit: NO_LIMIT }));
  const hasLessons = year?.lessons.length > 0;
  return (
    <StudentPage
      title={subject ?? SECTION_TITLES.topics}
      section="topics"
      actions={hasLessons && <ShareButton compose={compose} />}
    >
      <List
        rows={year && rowsByMonth(year)}
        renderRow={renderRow}
        onEndReached={loadMore}
        header={
          <>
            <SectionNotices section="topics" />
            {hasLessons && <YearSummary subjectKey={subjectKey} year={year} />}
          </>
        }
        empty={<NoLessons />}
      />
    </StudentPage>
  );
}
