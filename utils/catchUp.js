// A time away is whole days absent in a row, or one day's late entries, exits and shorter absences.
import { isDayAfter, isWholeDay, nextSchoolDay } from './attendance.js';
import { shiftDay } from './days.js';
import { ascending, groupBy, runsOf } from './lists.js';
import { mentionsTest } from './schoolTests.js';

/** Homework with no day of setting may be from a time away, if it is due so soon after it. */
const UNDATED_HOMEWORK_DAYS = 7;

/** Newest first. `undatedUntil` is the last due day of homework that may have been set in one. */
export function timesAwayOf(events) {
  const days = [...groupBy(events, (event) => event.date)]
    .map(([date, own]) => ({ date, events: own, isWhole: own.some(isWholeDay) }))
    .sort(ascending((day) => day.date));
  const continues = (before, day) =>
    before.isWhole && day.isWhole && isDayAfter(before.events[0], day.date);
  return runsOf(days, continues)
    .map((run) => {
      const last = run.at(-1);
      const returnDay = last.isWhole ? nextSchoolDay(last.events[0]) : last.date;
      return {
        days: run.map((day) => day.date),
        isWhole: last.isWhole,
        events: run.flatMap((day) => day.events),
        undatedUntil: shiftDay(returnDay, UNDATED_HOMEWORK_DAYS),
      };
    })
    .reverse();
}

/** Why a part-day event's lessons cannot be told, or null if they can. */
function gapOf({ type, hours, recordedHours, lastHour }) {
  if (type === 'absence' || !hours || !recordedHours.length) return 'unknownHours';
  return type === 'earlyExit' && lastHour === null ? 'dayNotOver' : null;
}

/** What keeps the list of lessons from being whole, or why it is empty. Null if nothing does. */
function remarkOn({ isWhole, days, events }, recorded) {
  if (!recorded.length) return 'noneRecorded';
  if (isWhole) {
    const hasLessons = (day) => recorded.some((lesson) => lesson.date === day);
    return days.every(hasLessons) ? null : 'someNotRecorded';
  }
  const gap = events.map(gapOf).find(Boolean);
  return gap ?? (recorded.some((lesson) => lesson.away) ? null : 'noWholeLesson');
}

const lessonsOfSubject = (item, lessons) =>
  lessons.filter((lesson) => lesson.subjectKey === item.subjectKey);

/** Homework is set as a lesson ends, so whoever was there for its subject's last hour has it. */
function missedSetting(item, { isWhole, days, undatedUntil }, recorded) {
  const isOfThatTime = item.assignedOn
    ? days.includes(item.assignedOn)
    : item.dueOn >= days[0] && item.dueOn <= undatedUntil;
  if (item.isOwn || !isOfThatTime) return false;
  const last = lessonsOfSubject(item, recorded).at(-1);
  return isWhole || Boolean(last?.away && last.missedHours.at(-1) === last.hours.at(-1));
}

function missedTest(item, { isWhole, days }, recorded) {
  if (!item.isTest || !days.includes(item.dueOn)) return false;
  const own = lessonsOfSubject(item, recorded);
  return isWhole || (own.length > 0 && own.every((lesson) => lesson.away));
}

/** The tests that were announced for that time, and those that only a lesson's topic tells of. */
function testsOf(announced, lessons) {
  const isAnnounced = (lesson) =>
    announced.some((item) => item.dueOn === lesson.date && item.subjectKey === lesson.subjectKey);
  return [
    ...announced.map((item) => ({
      ...item,
      date: item.dueOn,
      guessed: item.isInferred ? 'day' : null,
    })),
    ...lessons
      .filter((lesson) => lesson.topic && mentionsTest(lesson.topic) && !isAnnounced(lesson))
      .map((lesson) => ({
        ...lesson,
        key: `topic ${lesson.key}`,
        text: lesson.topic,
        guessed: 'test',
      })),
  ].sort(ascending((test) => test.date));
}

/**
 * A time away with what it missed, picked from `lessons` in timetable order and `homework`.
 * Nothing is still due in a year that is over, for which `today` is null.
 */
export function catchUpOf(timeAway, { lessons, homework, today }) {
  const recorded = lessons.filter((lesson) => timeAway.days.includes(lesson.date));
  const missed = recorded.filter((lesson) => lesson.away);
  const announced = homework.filter((item) => missedTest(item, timeAway, recorded));
  const set = homework
    .filter((item) => !announced.includes(item) && missedSetting(item, timeAway, recorded))
    .sort(ascending((item) => item.dueOn ?? ''));
  const isStillDue = (item) => today !== null && (item.dueOn ?? today) >= today;
  return {
    ...timeAway,
    lessons: missed,
    tests: testsOf(announced, missed),
    stillDue: set.filter(isStillDue),
    pastDue: set.filter((item) => !isStillDue(item)),
    remark: remarkOn(timeAway, recorded),
  };
}

/** A time away that ended so lately may still have homework due, or a test to make up. */
const URGENT_DAYS = 30;

export const isRecent = ({ days }, today) =>
  today !== null && days.at(-1) >= shiftDay(today, -URGENT_DAYS);

/** What is urgent in several times away together, and the `rest` of each. */
export function urgentFirst(timesAway, today) {
  const recent = timesAway.length > 1 ? timesAway.filter((each) => isRecent(each, today)) : [];
  // Homework with no day of setting may stand in two of them.
  const all = (group) => [
    ...new Map(recent.flatMap((each) => each[group]).map((item) => [item.key, item])).values(),
  ];
  return {
    stillDue: all('stillDue').sort(ascending((item) => item.dueOn ?? '')),
    tests: all('tests'),
    rest: timesAway.map((timeAway) => ({
      timeAway,
      stillDue: recent.includes(timeAway) ? [] : timeAway.stillDue,
      tests: recent.includes(timeAway) ? [] : timeAway.tests,
    })),
  };
}

/** How many lessons and homework items there are to catch up, and how many are `left`. */
export function progressOf({ lessons, stillDue, pastDue }) {
  const tally = (items, isTicked) => ({
    total: items.length,
    left: items.filter((item) => !isTicked(item)).length,
  });
  return {
    lessons: tally(lessons, (lesson) => lesson.isCaughtUp),
    homework: tally([...stillDue, ...pastDue], (item) => item.isDone),
  };
}
