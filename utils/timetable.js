// Registers send no timetable, so it is worked out from the lessons that teachers recorded.
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { daysOfWeek, mondayOf, shiftDay } from './days.js';
import { ascending, descending, distinct, groupBy, range, runsOf, sumOf } from './lists.js';

/** How far back `usualTimetable` needs lessons: five weeks of school, and the holidays between. */
export const HISTORY_DAYS = 63;
const LEAST_HISTORY_DAYS = 14;
/** A longer silence than any holiday means that the year is over, or the lessons are too old. */
const LONGEST_BREAK_DAYS = 21;
const WEEKS_TO_FORGET_A_WEEKDAY = 3;

// The last five of a weekday vote, the newest first. One week cannot outvote the rest, and two can.
const VOTES = [1, 0.7, 0.49, 0.34, 0.24];
// An empty hour may only be one that the teacher has not signed yet.
const EMPTY_HOUR_SHARE = 0.5;
const LEAST_SIGHTINGS = 2;

/** Monday is 1, and Sunday 7. */
export const weekdayNumber = (day) => getISODay(parseISO(day));

/** Without an hour, the question is whether the subject is taught that day at all. */
const slotOf = (row) => row.hour ?? `subject ${row.subjectKey}`;

/** A support teacher's row with no topic does not compete with the lesson that it shares. */
const withoutCompanions = (rows) =>
  rows.some((row) => row.hasTopic) ? rows.filter((row) => row.hasTopic) : rows;

function usualRowOfSlot(rows, days) {
  const rowsByDay = groupBy(rows, (row) => row.date);
  const votesOf = (some) => sumOf(some, (day) => VOTES[days.indexOf(day)]);
  const sightings = [...rowsByDay.values()].flatMap(withoutCompanions);
  const [winner] = [...groupBy(sightings, (row) => row.subjectKey).values()]
    .map((own) => ({ row: own[0], days: distinct(own.map((row) => row.date)) }))
    .filter((candidate) => candidate.days.length >= LEAST_SIGHTINGS)
    .sort(
      descending(
        (candidate) => votesOf(candidate.days),
        (candidate) => candidate.row.subjectKey,
      ),
    );
  const emptyVotes = votesOf(days.filter((day) => !rowsByDay.has(day))) * EMPTY_HOUR_SHARE;
  return winner && votesOf(winner.days) > emptyVotes ? [winner.row] : [];
}

const byHour = ascending(
  (row) => row.hour === null,
  (row) => row.hour,
  (row) => row.subjectKey,
);

const isDoubleHour = (before, row) =>
  row.subjectKey === before.subjectKey && row.hour === before.hour + 1;

/** `days` are the last of one weekday that had lessons, the newest first. */
function usualLessonsOfWeekday(days, rowsByDay) {
  const rows = days.flatMap((day) => rowsByDay.get(day));
  const usual = [...groupBy(rows, slotOf).values()].flatMap((own) => usualRowOfSlot(own, days));
  const hasHour = ({ subjectKey }) =>
    usual.some((row) => row.subjectKey === subjectKey && row.hour !== null);
  const shown = usual.filter((row) => row.hour !== null || !hasHour(row)).sort(byHour);
  return runsOf(shown, isDoubleHour).map((run) => ({
    weekday: weekdayNumber(days[0]),
    subjectKey: run[0].subjectKey,
    subject: run[0].subject,
    hours: run.flatMap((row) => row.hour ?? []),
  }));
}

/**
 * The usual week as `{ weekday, subjectKey, subject, hours }`, by weekday and hour. It is empty
 * while there is too little to go on. A row is `{ date, hour, subjectKey, subject, hasTopic }`.
 * Today's rows do not count, since the day is not over.
 */
export function usualTimetable(rows, today) {
  const taught = rows.filter((row) => row.subjectKey && row.date < today);
  const rowsByDay = groupBy(taught, (row) => row.date);
  const days = [...rowsByDay.keys()].sort().reverse();
  if (!days.length || days[0] < shiftDay(today, -LONGEST_BREAK_DAYS)) return [];
  if (days[0] < shiftDay(days.at(-1), LEAST_HISTORY_DAYS)) return [];

  const earlierWeeks = distinct(days.map(mondayOf)).filter((monday) => monday < mondayOf(today));
  const recentFrom = earlierWeeks.slice(0, WEEKS_TO_FORGET_A_WEEKDAY).at(-1);
  return [...groupBy(days, weekdayNumber).values()]
    .filter(([newest]) => newest >= recentFrom)
    .flatMap((own) => usualLessonsOfWeekday(own.slice(0, VOTES.length), rowsByDay))
    .sort(ascending((lesson) => lesson.weekday));
}

export function usualLessonsOn(timetable, day) {
  const weekday = weekdayNumber(day);
  return timetable.filter((lesson) => lesson.weekday === weekday);
}

/** The first day after `day` on which the subject is usually taught, or null. */
export const nextUsualDay = (timetable, subjectKey, day) =>
  range(1, 7)
    .map((count) => shiftDay(day, count))
    .find((next) =>
      usualLessonsOn(timetable, next).some((each) => each.subjectKey === subjectKey),
    ) ?? null;

/** The days of the week around `day` that usually have lessons, as `{ day, lessons }`. */
export const usualDaysOfWeek = (timetable, day) =>
  daysOfWeek(mondayOf(day))
    .map((each) => ({ day: each, lessons: usualLessonsOn(timetable, each) }))
    .filter(({ lessons }) => lessons.length);

/** Each subject of `usualDaysOfWeek`, with its `hours` in a week and the `days` that have it. */
export function weeklySubjects(usualDays) {
  const lessons = usualDays.flatMap(({ day, lessons }) =>
    lessons.map((each) => ({ ...each, day })),
  );
  return [...groupBy(lessons, (lesson) => lesson.subjectKey)]
    .map(([subjectKey, own]) => ({
      subjectKey,
      subject: own[0].subject,
      hours: sumOf(own, (lesson) => lesson.hours.length),
      days: distinct(own.map((lesson) => lesson.day)),
    }))
    .sort(ascending((subject) => subject.subjectKey));
}

const ABBREVIATION_LETTERS = 4;

/** A subject's name for a narrow cell: its first and last word, each cut if over `letters` long. */
export function shortName(subject, letters) {
  const words = subject.split(' ');
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word) =>
    word.length > letters ? `${word.slice(0, ABBREVIATION_LETTERS)}.` : word,
  );
}
