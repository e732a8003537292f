// What Family says about a child. A `digest` is what `childDigest` reads.
import { entriesOf, eventsToJustify, isToJustify } from './attendance.js';
import { daysBetween } from './days.js';
import { countLeft } from './homework.js';
import { descending, groupBy } from './lists.js';
import { isFailing } from './marks.js';

/** With more failing or changed marks than this, the rest are in the count of new marks. */
const MOST_MARKS_NAMED = 3;
const TEST_WITHIN_DAYS = 7;

/** The kinds that make the header say that a child needs attention. */
const SERIOUS = ['absentToday', 'toJustify', 'notes', 'worryingMark', 'reportCard'];
/** There is nearly always homework, so it does not stand in the way of the all-clear. */
const ROUTINE = ['homework', 'newHomework'];

export const isSerious = (concern) => SERIOUS.includes(concern.kind);
export const isRoutine = (concern) => ROUTINE.includes(concern.kind);

const together = (kind, items) => (items.length ? [{ kind, items }] : []);
const oneByOne = (kind, items) => items.map((item) => ({ kind, items: [item] }));

/** Homework that is not ticked, of the first day that has any, and then that which has no day. */
function homeworkLeft(items) {
  const days = groupBy(
    items.filter((item) => countLeft([item])),
    (item) => item.dueOn,
  );
  const firstDay = [...days.keys()].find(Boolean);
  return [firstDay, null].flatMap((day) => together('homework', days.get(day) ?? []));
}

/**
 * What a parent should know, most serious first: each concern is a `kind` and its `items`. A count
 * holds all of its kind, as the child's badge does, so it is left out if lines above name them all.
 */
export function concernsOf({ records, events }, { today, homework = [], newHomework = [] }) {
  const unseen = (section) => records.filter((each) => each.section === section && each.isNew);
  const unlessNamed = (kind, items, isNamed) => (items.every(isNamed) ? [] : together(kind, items));
  const isAbsenceToday = (event) => event.type === 'absence' && event.date === today;
  const worrying = unseen('grades')
    .filter((mark) => isFailing(mark.value) || mark.changedAt)
    .slice(0, MOST_MARKS_NAMED);
  const isTestSoon = ({ isTest, dueOn }) =>
    isTest && (!dueOn || daysBetween(today, dueOn) <= TEST_WITHIN_DAYS);
  return [
    ...oneByOne('absentToday', entriesOf(events.filter(isAbsenceToday))),
    ...unlessNamed('toJustify', eventsToJustify(events), isAbsenceToday),
    ...together('notes', unseen('notes')),
    ...oneByOne('worryingMark', worrying),
    ...oneByOne('reportCard', unseen('reportCards')),
    ...oneByOne('test', homework.filter(isTestSoon)),
    ...unlessNamed('marks', unseen('grades'), (mark) => worrying.includes(mark)),
    ...unlessNamed(
      'events',
      events.filter((event) => event.isNew),
      (event) => isAbsenceToday(event) || isToJustify(event),
    ),
    ...together('communications', unseen('communications')),
    ...homeworkLeft(homework),
    ...together('newHomework', newHomework),
  ];
}

/**
 * Why a child's card may not tell everything, or null when all that the school offers is fresh and
 * was read whole. `sections` are the values of `useSectionHealth`.
 */
export function gapOf(profile, sections, { isOld, hasLostRecords }) {
  const offered = sections.filter((section) => !section.isUnused);
  if (!profile.isListed || profile.account.lastAuthError || profile.isClosed) return 'standing';
  if (offered.some((section) => section.errorCode)) return 'failed';
  if (!sections.some((section) => section.isDownloaded)) return 'notDownloaded';
  if (!offered.every((section) => section.isDownloaded)) return 'partlyDownloaded';
  if (offered.some((section) => section.skippedCount > 0)) return 'skipped';
  if (hasLostRecords) return 'withdrawn';
  return isOld ? 'old' : null;
}

export const isAllClear = ({ gap, concerns, belowSix }) =>
  !gap && !belowSix.length && concerns.every(isRoutine);

/** Parents' copies of one circular at one school have the same name here, and nothing else does. */
function rowName({ child, item }) {
  const { role, schoolCode } = child.account;
  const isShared = item.print && role === 'parent';
  return isShared ? `${schoolCode} ${item.print}` : `${child.id} ${item.section} ${item.key}`;
}

/**
 * The family's last days and, before them, what is still unseen, newest first. A row has the
 * `children` that it is about, and the `child` whose `item` it opens: an unread copy, if any is.
 */
export function feedOf(family, digests) {
  const entries = family.flatMap((child, index) => {
    const { since, records, events } = digests[index];
    const lately = events.filter((event) => event.isNew || event.date >= since);
    const items = [...lately.map((event) => ({ ...event, section: 'attendance' })), ...records];
    return items.map((item) => ({ child, item }));
  });
  return [...groupBy(entries, rowName)]
    .map(([key, copies]) => ({
      key,
      ...(copies.find(({ item }) => item.isNew) ?? copies[0]),
      children: [...new Set(copies.map(({ child }) => child))],
    }))
    .sort(descending(({ item }) => item.date));
}
