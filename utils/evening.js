import { spellingKey } from './folding.js';
import { descending, groupBy } from './lists.js';
import { weakestFirst } from './progress.js';
import { ordinaryName } from './subjectNames.js';
import { standingOf } from './subjects.js';

const MOST_NOTES = 3;

/** Registers write one teacher as `Paola Ferrari` here and as `FERRARI PAOLA` there. */
const teacherKey = (name) => spellingKey(name).split(' ').sort().join(' ');

/** The latest few of `notes`, which come newest first. The student's own go ahead of the class's. */
function fewOf(notes) {
  const ordered = [...notes].sort(descending((note) => note.kind !== 'class'));
  return { shown: ordered.slice(0, MOST_NOTES), moreCount: Math.max(0, notes.length - MOST_NOTES) };
}

export const questionOf = (questions, subjectKey) =>
  questions.find((question) => question.subjectKey === subjectKey)?.text ?? '';

const unmarked = (subjectKey) => ({
  subject: ordinaryName(subjectKey.toUpperCase()),
  average: null,
  standing: standingOf([]),
  terms: [],
  move: null,
  lastMarks: [],
  teachers: [],
  missed: null,
});

/**
 * What to bring to a parents' evening: a brief for each subject, weakest first, and the notes that
 * none of their teachers signed. `marked` comes from `withProgress`. A subject that the user has
 * `askedAbout` stays listed even when the register drops it.
 */
export function eveningOf({ marked, taught, askedAbout, notes }) {
  const isByOneOf = (teachers) => {
    const keys = new Set(teachers.map(teacherKey));
    return (note) => Boolean(note.teacher) && keys.has(teacherKey(note.teacher));
  };
  const asked = askedAbout.map((subjectKey) => ({ subjectKey }));
  const briefs = [...groupBy([...asked, ...taught, ...marked], (each) => each.subjectKey)]
    .map(([subjectKey, parts]) => Object.assign(unmarked(subjectKey), ...parts))
    .map((brief) => ({ ...brief, notes: fewOf(notes.filter(isByOneOf(brief.teachers))) }))
    .sort(weakestFirst);
  const isPlaced = isByOneOf(briefs.flatMap((brief) => brief.teachers));
  return { briefs, otherNotes: fewOf(notes.filter((note) => !isPlaced(note))) };
}
