import { daysOfWeek, shiftDay } from './days.js';
import { usualLessonsOn } from './timetable.js';

/** Further ahead than this, holidays and changes make the usual week a poor guess. */
const HORIZON_DAYS = 28;

/** The days of a week for which the usual timetable speaks. A past year has no `today`. */
export const comingDaysOf = (monday, today) =>
  today && monday <= shiftDay(today, HORIZON_DAYS)
    ? daysOfWeek(monday).filter((day) => day >= today)
    : [];

/** What is left of a day's `usual` lessons beside those `recorded` for it. */
function notYetRecorded(usual, recorded, isToday) {
  const taken = recorded.flatMap((lesson) => lesson.hours);
  // An earlier hour of today is over, whether or not its teacher has signed it.
  const isAhead = (hour) => taken.every((other) => (isToday ? other < hour : other !== hour));
  return usual.flatMap((lesson) => {
    const same = recorded.filter(({ subjectKey }) => subjectKey === lesson.subjectKey);
    if (!lesson.hours.length) return same.length ? [] : [lesson];
    const hours = lesson.hours.filter(isAhead);
    return hours.length && same.every((each) => each.hours.length) ? [{ ...lesson, hours }] : [];
  });
}

/**
 * What each of `days` usually still holds, as `{ day, lessons, alsoDue }`. A subject's first lesson
 * of a day has the homework `due`, and each its `last` topic. `alsoDue` is the day's other homework.
 */
export function comingLessons({ days, today, timetable, recorded, lastTopics, homework }) {
  return days.flatMap((day) => {
    const signed = recorded.filter((lesson) => lesson.date === day);
    const usual = notYetRecorded(usualLessonsOn(timetable, day), signed, day === today);
    if (!usual.length) return [];
    const due = homework.filter((item) => item.dueOn === day);
    const lessons = usual.map((lesson) => {
      const isOfSubject = ({ subjectKey }) => subjectKey === lesson.subjectKey;
      const isFirst = usual.find(isOfSubject) === lesson;
      return {
        ...lesson,
        last: lastTopics.find(isOfSubject) ?? null,
        isRepeat: !isFirst,
        due: isFirst ? due.filter(isOfSubject) : [],
      };
    });
    const subjectKeys = [...signed, ...usual].map((lesson) => lesson.subjectKey);
    const alsoDue = due.filter((item) => !subjectKeys.includes(item.subjectKey));
    return [{ day, lessons, alsoDue }];
  });
}
