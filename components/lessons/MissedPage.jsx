import { router } from 'expo-router';
import { accessibleName } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { LESSONS } from '../../constants/labels/lessons';
import { MISSED } from '../../constants/labels/missed';
import { missedSpells } from '../../data/reads/missed';
import { useMissedTitle } from '../../hooks/useMissedTitle';
import { usePagedRead } from '../../hooks/useRead';
import { subjectLook } from '../../theme/subjects';
import { groupBy } from '../../utils/lists';
import { HomeworkCard } from '../agenda/HomeworkCard';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Button } from '../ui/Button';
import { GroupHeading } from '../ui/GroupHeading';
import { Row } from '../ui/Layout';
import { List, Spaced } from '../ui/List';
import { AnnotationTick } from './AnnotationTick';
import { LessonCard } from './LessonCard';
import { SpellCard } from './SpellCard';

const SPELLS_PER_PAGE = 5;

function rowsOfSpell(spell) {
  const row = (type, key, content) => ({
    type,
    key: `${spell.days[0]} ${type} ${key}`,
    ...content,
  });
  const bySubject = [...groupBy(spell.lessons, (lesson) => lesson.subjectKey)];
  return [
    row('spell', '', { spell }),
    ...bySubject.flatMap(([subjectKey, lessons]) => [
      row('heading', `of ${subjectKey}`, {
        title: lessons[0].subject,
        tone: subjectLook(subjectKey).accent,
      }),
      ...lessons.map((lesson) => row('lesson', lesson.key, { lesson })),
    ]),
    ...(spell.homework.length ? [row('heading', 'homework', { title: MISSED.homework })] : []),
    ...spell.homework.map((homework) => row('homework', homework.key, { homework })),
  ];
}

function MissedLesson({ lesson }) {
  const { subject, date, hours } = lesson;
  const label = accessibleName(LESSONS.caughtUp, subject, shortDay(date), LESSONS.hours(hours));
  return (
    <Row gap="xs">
      <AnnotationTick lessons={[lesson]} field="isCaughtUp" label={label} />
      <LessonCard lesson={lesson} leadsWithDate hasTick />
    </Row>
  );
}

const ROWS = {
  spell: ({ spell }) => <SpellCard spell={spell} />,
  heading: ({ title, tone }) => <GroupHeading title={title} tone={tone} level={3} />,
  lesson: ({ lesson }) => <MissedLesson lesson={lesson} />,
  homework: ({ homework }) => (
    <HomeworkCard homework={homework} showsDueDay remark={!homework.assignedOn && MISSED.undated} />
  ),
};

const renderRow = (row) => ROWS[row.type](row);

/** Every spell away or, coming from an event in Attendance, the one that holds its `date`. */
export function MissedPage({ date }) {
  const [missed, loadMore] = usePagedRead(missedSpells, { date }, SPELLS_PER_PAGE);
  return (
    <StudentPage title={useMissedTitle()} section="topics">
      <List
        rows={missed?.spells.flatMap(rowsOfSpell)}
        renderRow={renderRow}
        onEndReached={loadMore}
        header={
          <>
            <SectionNotices section="attendance" alsoNeeds={['topics', 'homework']} />
            {date && (
              <Spaced>
                <Button
                  title={MISSED.showAll}
                  onPress={() => router.setParams({ date: undefined })}
                />
              </Spaced>
            )}
          </>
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
