import { router } from 'expo-router';
import { useState } from 'react';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { oneLesson } from '../../data/reads/lessons';
import { openPage } from '../../hooks/navigation';
import { useRead } from '../../hooks/useRead';
import { useTodayInYear } from '../../hooks/useTodayInYear';
import { accessibleName, metaLine } from '../../utils/phrases';
import { excerptOf } from '../../utils/search';
import { HomeworkCard } from '../agenda/HomeworkCard';
import { MarkCard } from '../grades/MarkCard';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormScroll } from '../ui/FormScroll';
import { GroupHeading } from '../ui/GroupHeading';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';
import { LessonHeadline } from './LessonHeadline';
import { NoteEditor } from './NoteEditor';

/** The lesson before or after, which takes this one's place. Without one it says why: `absence`. */
function Neighbour({ name, icon, lesson, absence }) {
  const { LESSONS, shortDay } = useWording();
  const day = lesson && shortDay(lesson.date);
  const text = lesson ? excerptOf(lesson.topic ?? LESSONS.noTopic) : absence;
  const link = lesson && {
    label: accessibleName(name, day, text),
    onPress: () => router.replace(PATHS.lesson(lesson)),
  };
  return (
    <Card row variant={lesson ? 'usual' : 'low'} {...link}>
      <Icon name={icon} tone={lesson ? 'primary' : 'secondary'} />
      <Column fills>
        <Meta>{metaLine(name, day)}</Meta>
        <Text
          variant={lesson?.topic ? 'strong' : 'body'}
          tone={lesson?.topic ? 'text' : 'secondary'}
        >
          {text}
        </Text>
      </Column>
    </Card>
  );
}

function HomeworkGroup({ title, items, showsDueDay }) {
  if (!items.length) return null;
  return (
    <>
      <GroupHeading title={title} />
      {items.map((item) => (
        <HomeworkCard key={item.key} homework={item} showsDueDay={showsDueDay} />
      ))}
    </>
  );
}

function LessonDetails({ lesson, homeworkSet, homeworkDue, marks, previous, next, usualNextDay }) {
  const { LESSONS, TIMETABLE } = useWording();
  return (
    <>
      <LessonHeadline lesson={lesson} />
      <NoteEditor lesson={lesson} />
      <HomeworkGroup title={LESSONS.homeworkOfDay} items={homeworkSet} showsDueDay />
      <HomeworkGroup title={LESSONS.homeworkDue} items={homeworkDue} />
      {marks.length > 0 && <GroupHeading title={LESSONS.marksOfDay} />}
      {marks.map((mark) => (
        <MarkCard key={mark.key} mark={mark} />
      ))}
      {lesson.subjectKey !== '' && (
        <>
          <GroupHeading title={LESSONS.neighbours} />
          <Neighbour
            name={LESSONS.previous}
            icon="arrow-back"
            lesson={previous}
            absence={LESSONS.noPrevious}
          />
          <Neighbour
            name={LESSONS.next}
            icon="arrow-forward"
            lesson={next}
            absence={usualNextDay ? TIMETABLE.usuallyOn(usualNextDay) : LESSONS.noNext}
          />
          <Button
            title={LESSONS.wholeSubject}
            onPress={() => openPage(PATHS.subjectYear(lesson.subjectKey))}
          />
        </>
      )}
    </>
  );
}

/** A note without a lesson is gone once it is emptied. The page stays, to type it anew. */
function useLessonDetails(recordKey) {
  const params = { key: recordKey, today: useTodayInYear() };
  const details = useRead(oneLesson, params, { keepsPrevious: true });
  const [last, setLast] = useState(null);
  if (details && details !== last) setLast(details);
  if (details !== null || !last?.lesson.isOrphan) return details;
  return { ...last, lesson: { ...last.lesson, note: '', isBookmarked: false } };
}

export function LessonPage({ recordKey = '' }) {
  const { LESSONS } = useWording();
  const details = useLessonDetails(recordKey);
  return (
    <StudentPage title={details?.lesson.subject || LESSONS.lesson} section="topics">
      <FormScroll refreshes>
        <SectionNotices isInline section="topics" alsoNeeds={['homework', 'grades']} />
        {details && <LessonDetails {...details} />}
        {details === null && (
          <SectionEmpty
            section="topics"
            icon="menu-book"
            title={LESSONS.lessonGone}
            hint={LESSONS.lessonGoneHint}
          />
        )}
      </FormScroll>
    </StudentPage>
  );
}
