import { shiftDay } from '../../utils/days';
import {
  fallsIn,
  inAgendaOrder,
  inferDueDay,
  nextDueDay,
  openingDay,
  WAITING_DAYS,
} from '../../utils/homework';
import { announcesTest, subjectNamedIn } from '../../utils/schoolTests';
import { hasFlag, inList, isNew, withSubjectName } from '../db/fragments';
import { subjectNames } from './grades';
import { loadTimetable } from './timetable';

export const HOMEWORK_TABLES = [
  'homework',
  'homeworkSubjects',
  'tasks',
  'flags',
  'subjects',
  'topics',
];

const LAST_DAY = '9999-12-31';

// Undated homework can fall due from `first` on only if it was set since its subject's last lesson
// before then, so the rest of the year is never read.
const MAY_FALL_DUE = `key IN (
  SELECT key FROM homework WHERE profileId = $profileId AND dueOn BETWEEN $first AND $last
  UNION ALL
  SELECT key FROM subjects CROSS JOIN homework USING (profileId, subjectKey)
  WHERE profileId = $profileId AND dueOn IS NULL AND assignedOn BETWEEN coalesce(
    (SELECT max(date) FROM topics
     WHERE profileId = $profileId AND subjectKey = subjects.subjectKey AND date < $first), '')
    AND $last
  UNION ALL
  SELECT key FROM homework WHERE profileId = $profileId AND dueOn IS NULL AND subjectKey IS NULL
    AND assignedOn BETWEEN date($first, '-${WAITING_DAYS + 7} days') AND $last)`;

/** The conditions on the school's entries and, where they can match, on the user's tasks. */
function conditionsOf({ due, setOn, keys, isNews }) {
  if (due) return { school: MAY_FALL_DUE, own: 'dueOn BETWEEN $first AND $last' };
  if (keys) return { school: inList('key', 'keys'), own: inList('key', 'keys') };
  if (setOn) return { school: inList('assignedOn', 'setOn') };
  if (isNews) return { school: isNew('homework') };
  throw new TypeError('Say which homework to load');
}

const selectEntries = (sql, condition, parameters) =>
  sql.all(
    `SELECT key, revision, changedAt, subjectKey, subject, dueOn, assignedOn, text,
       ${isNew('homework')} AS isNew, ${hasFlag('homework', 'done')} AS isDone,
       ${hasFlag('homework', 'test')} AS isCalledTest,
       ${hasFlag('homework', 'notTest')} AS isCalledNoTest,
       (SELECT subjectKey FROM homeworkSubjects
        WHERE profileId = $profileId AND key = homework.key) AS pickedSubjectKey,
       CASE WHEN dueOn IS NULL THEN (SELECT min(date) FROM topics WHERE profileId = $profileId
         AND subjectKey = homework.subjectKey AND date > assignedOn) END AS nextLesson
     FROM ${withSubjectName('homework')} WHERE profileId = $profileId AND ${condition}`,
    parameters,
  );

const selectTasks = (sql, condition, parameters) =>
  sql.all(
    `SELECT key, subjectKey, subject, dueOn, NULL AS assignedOn, text, isTest, isDone,
       true AS isOwn, false AS isNew, false AS isInferred
     FROM tasks WHERE profileId = $profileId AND ${condition}`,
    parameters,
  );

/** Where the school named no subject: the user's pick, or else the one that a test's text names. */
function missingSubjectOf({ pickedSubjectKey, text }, isTest, subjects) {
  const isPicked = pickedSubjectKey !== null;
  const found = isPicked
    ? subjects.find((each) => each.subjectKey === pickedSubjectKey)
    : isTest && subjectNamedIn(text, subjects);
  return { ...found, canPickSubject: true, isSubjectGuessed: Boolean(found) && !isPicked };
}

function itemOf(entry, { subjects, timetable, today }) {
  const { isCalledTest, isCalledNoTest, pickedSubjectKey, nextLesson, ...item } = entry;
  const isTest = isCalledTest || (!isCalledNoTest && announcesTest(entry));
  const dueOn = entry.dueOn ?? (today ? inferDueDay(entry, timetable, today) : nextLesson);
  return {
    ...item,
    ...(!entry.subjectKey && missingSubjectOf({ ...item, pickedSubjectKey }, isTest, subjects)),
    dueOn,
    isInferred: dueOn !== entry.dueOn,
    isTest,
    isOwn: false,
  };
}

/**
 * All homework is read here: the school's entries and the user's own tasks, by due day. Ask for one
 * of `due: [first, last]` (`last` may be null), `setOn: days`, `keys` or `isNews`, in one
 * `subjectKey` or all. An item's `dueOn` is null while it waits for a lesson that is not known.
 * A past year has no `today`. A caller that has the usual `timetable` saves its reading.
 */
export async function loadHomework(sql, profileId, { today, timetable, subjectKey, ...wanted }) {
  const [first, last] = [wanted.due?.[0], wanted.due?.[1] ?? LAST_DAY];
  const parameters = { profileId, first, last, keys: wanted.keys, setOn: wanted.setOn };
  const { school, own } = conditionsOf(wanted);
  const [entries, tasks] = await Promise.all([
    selectEntries(sql, school, parameters),
    own ? selectTasks(sql, own, parameters) : [],
  ]);
  const lacksSubjects = entries.some((entry) => !entry.subjectKey);
  const lacksDays = entries.some((entry) => !entry.dueOn && !entry.nextLesson);
  const [subjects, usual] = await Promise.all([
    lacksSubjects ? subjectNames.load(sql, profileId) : [],
    timetable ?? (lacksDays ? loadTimetable(sql, profileId, today) : []),
  ]);
  return entries
    .map((entry) => itemOf(entry, { subjects, timetable: usual, today }))
    .concat(tasks)
    .filter((item) => !subjectKey || item.subjectKey === subjectKey)
    .filter((item) => !wanted.due || fallsIn(item, [first, last], today))
    .sort(inAgendaOrder);
}

/** All that is due `from` a day on, the `day` on which Homework opens, and the coming `tests`. */
export const homeworkAhead = {
  tables: HOMEWORK_TABLES,
  async load(sql, profileId, { today, from }) {
    const items = await loadHomework(sql, profileId, { today, due: [from, null] });
    const tests = items.filter((item) => item.isTest);
    return { items, tests, day: openingDay(items, from, today) };
  },
};

/** A week's items. An empty week also gives the `nextDay` that has work. */
export const homeworkWeek = {
  tables: HOMEWORK_TABLES,
  async load(sql, profileId, { monday, today }) {
    const [sunday, nextMonday, nextSunday] = [6, 7, 13].map((days) => shiftDay(monday, days));
    const dueIn = (due) => loadHomework(sql, profileId, { today, due });
    const [twoWeeks, [newCount]] = await Promise.all([
      dueIn([monday, nextSunday]),
      sql.column(
        `SELECT count(*) FROM homework WHERE profileId = $profileId AND ${isNew('homework')}`,
        { profileId },
      ),
    ]);
    const items = twoWeeks.filter((item) => fallsIn(item, [monday, sunday], today));
    let nextDay = nextDueDay(twoWeeks, nextMonday);
    if (!nextDay && !items.length) nextDay = nextDueDay(await dueIn([nextMonday]), nextMonday);
    return {
      monday,
      items,
      nextDay,
      dueNextWeek: twoWeeks.filter((item) => item.dueOn && item.dueOn > sunday).length,
      newElsewhere: newCount - items.filter((item) => item.isNew).length,
    };
  },
};

/** What is new in any week, and the items with `keys`, which were new when they were listed. */
export const homeworkNews = {
  tables: HOMEWORK_TABLES,
  async load(sql, profileId, { today, keys }) {
    const [news, listed] = await Promise.all([
      loadHomework(sql, profileId, { today, isNews: true }),
      loadHomework(sql, profileId, { today, keys }),
    ]);
    return [...news, ...listed.filter((item) => !item.isNew)].sort(inAgendaOrder);
  },
};

export const oneHomework = {
  tables: HOMEWORK_TABLES,
  load: async (sql, profileId, { today, key }) =>
    (await loadHomework(sql, profileId, { today, keys: [key] }))[0] ?? null,
};

/** Where the agenda of a past year opens. */
export const lastAgendaDay = {
  tables: ['homework', 'topics'],
  load: (sql, profileId) =>
    sql.first(
      `SELECT coalesce((SELECT max(date) FROM topics WHERE profileId = $profileId),
         (SELECT max(coalesce(dueOn, assignedOn)) FROM homework WHERE profileId = $profileId)) AS day`,
      { profileId },
    ),
};
