import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { metaLine } from '../../constants/labels/common';
import { longDay } from '../../constants/labels/dates';
import { LESSONS } from '../../constants/labels/lessons';
import { PATHS } from '../../constants/routes';
import { oneLesson } from '../../data/reads/lessons';
import { openPage } from '../../hooks/navigation';
import { useRead } from '../../hooks/useRead';
import { subjectLook } from '../../theme/subjects';
import { HomeworkCard } from '../agenda/HomeworkCard';
import { MarkCard } from '../grades/MarkCard';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { IconSquare } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Choices';
import { GroupHeading } from '../ui/GroupHeading';
import { Column, Row } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { LinkedText } from '../ui/RichText';
import { Meta, Text } from '../ui/Text';
import { AnnotationTick } from './AnnotationTick';
import { LessonTags, tagsOf, topicText } from './LessonCard';
import { NoteEditor } from './NoteEditor';

function TopicCard({ lesson }) {
  return (
    <Card>
      <Row>
        <IconSquare {...subjectLook(lesson.subjectKey)} />
        <Column fills>
          <Text variant="heading">{longDay(lesson.date)}</Text>
          <Meta>{metaLine(LESSONS.hours(lesson.hours), lesson.teachers.join(', '))}</Meta>
        </Column>
      </Row>
      <LinkedText variant="large" tone={lesson.topic ? 'text' : 'secondary'}>
        {topicText(lesson)}
      </LinkedText>
      <LessonTags
        tags={tagsOf({ ...lesson, isBookmarked: false }, { showsNote: true, hasTick: true })}
      />
    </Card>
  );
}

function NeighbourChip({ slot, ...props }) {
  return (
    <Chip disabled={!slot} onPress={() => router.setParams(PATHS.lesson(slot).params)} {...props} />
  );
}

function LessonDetails({ lesson, homework, marks, previous, next }) {
  return (
    <>
      <TopicCard lesson={lesson} />
      <Row wraps gap="sm">
        <NeighbourChip icon="chevron-left" title={LESSONS.previous} slot={previous} />
        <NeighbourChip icon="chevron-right" title={LESSONS.next} slot={next} />
      </Row>
      {/* Another lesson, or other hours of this one, start from their own note. */}
      <Fragment key={`${lesson.key} ${lesson.hours}`}>
        <NoteEditor lesson={lesson} />
        <Column>
          <AnnotationTick lessons={[lesson]} field="isBookmarked" title={LESSONS.bookmark} />
          {lesson.away && (
            <AnnotationTick lessons={[lesson]} field="isCaughtUp" title={LESSONS.caughtUp} />
          )}
        </Column>
      </Fragment>
      {homework.length > 0 && <GroupHeading title={LESSONS.homeworkOfDay} />}
      {homework.map((item) => (
        <HomeworkCard key={item.key} homework={item} showsDueDay />
      ))}
      {marks.length > 0 && <GroupHeading title={LESSONS.marksOfDay} />}
      {marks.map((mark) => (
        <MarkCard key={mark.key} mark={mark} />
      ))}
      <Button
        title={LESSONS.wholeSubject}
        onPress={() => openPage(PATHS.subjectYear(lesson.subjectKey))}
      />
    </>
  );
}

/** A note without a lesson is gone once it is emptied. The page stays, to type it anew. */
function useLessonDetails(slot) {
  const details = useRead(oneLesson, slot, { keepsPrevious: true });
  const [last, setLast] = useState(null);
  if (details && details !== last) setLast(details);
  if (details !== null || !last?.lesson.isOrphan) return details;
  return { ...last, lesson: { ...last.lesson, note: '', isBookmarked: false } };
}

export function LessonPage({ date = '', subjectKey = '', hour }) {
  const details = useLessonDetails({ date, subjectKey, hour: Number(hour) });
  return (
    <StudentPage title={details?.lesson.subject ?? LESSONS.lesson} section="topics">
      <Scroll refreshes>
        <SectionNotices isInline section="topics" />
        {details && <LessonDetails {...details} />}
        {details === null && (
          <SectionEmpty
            section="topics"
            icon="menu-book"
            title={LESSONS.lessonGone}
            hint={LESSONS.lessonGoneHint}
          />
        )}
      </Scroll>
    </StudentPage>
  );
}
