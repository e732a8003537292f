import { questionOf } from '../../utils/evening';
import { ATTENDANCE } from './attendance';
import { counted, metaLine } from './common';
import { shortDay } from './dates';
import { averageText, GRADES } from './grades';
import { NOTES } from './messages';
import { OVERVIEW } from './profiles';
import { blocks, bullet } from './sharedText';

export const EVENING = {
  title: "Parents' evening",
  hint: 'Weakest subject first, with room for your questions',
  order: 'Weakest subject first, by its latest term.',
  missedNote:
    'What was missed counts recorded lessons only, and leaves out events whose hours the register does not give.',
  teachers: (names) => names.join(', '),
  noMarks: 'No marks',
  latestMarks: 'Latest marks',
  teacherNotes: (teacherCount) =>
    `Notes from ${teacherCount > 1 ? 'these teachers' : 'this teacher'}`,
  otherNotes: 'Other notes',
  otherNotesHint: 'The register does not tie these to a subject’s teacher.',
  moreNotes: (count) => `${counted(count, 'more note')} in Notes`,
  empty: 'No subjects yet',
  emptyHint: 'They appear here with the first marks or lessons.',

  addQuestion: 'Add a question',
  question: 'My question',
  questionPlaceholder: 'What to ask the teacher',
  questionHint: 'Saved as you type, and included when you share this page.',
  questionTooLong: (limit) =>
    `Not saved: a question holds at most ${limit.toLocaleString('en')} characters.`,
  leaveQuestion: () => ({
    title: 'Leave without saving your question?',
    message: 'Your latest changes are not saved. The question goes back to how it was before.',
    confirmTitle: 'Leave',
  }),
};

const lines = (...parts) => parts.flat().filter(Boolean).join('\n');

function markLine({ date, kind, valueText, comment }) {
  const lead = metaLine(shortDay(date), GRADES.kinds[kind]);
  return bullet(lead, lines(GRADES.markText(valueText), comment));
}

const noteLines = (heading, { shown, moreCount }) =>
  shown.length > 0 &&
  lines(
    heading,
    shown.map(({ kind, date, teacher, text }) =>
      bullet(metaLine(NOTES.kind(kind), shortDay(date), teacher), text),
    ),
    moreCount > 0 && EVENING.moreNotes(moreCount),
  );

function briefText({ subject, teachers, standing, terms, average, ...brief }, question) {
  const averages = [...terms, ...(average === null ? [] : [{ period: 'year', average }])];
  return lines(
    metaLine(subject, EVENING.teachers(teachers)),
    standing.isBelowSix && GRADES.standing(standing),
    metaLine(
      ...averages.map((each) =>
        OVERVIEW.figure(GRADES.periods[each.period], averageText(each.average)),
      ),
    ),
    brief.missed && ATTENDANCE.missedOfSubject(brief.missed),
    brief.lastMarks.map(markLine),
    noteLines(EVENING.teacherNotes(teachers.length), brief.notes),
    question && OVERVIEW.figure(EVENING.question, question),
  );
}

/** The page as plain text. `caveats` are lines that say how old or incomplete its records are. */
export const eveningText = (profile, { average, briefs, otherNotes, questions }, caveats) =>
  blocks(
    lines(
      metaLine(EVENING.title, profile.studentName, profile.className, profile.schoolYear),
      average !== null && OVERVIEW.figure(GRADES.overall, averageText(average)),
      caveats,
    ),
    briefs.map((brief) => briefText(brief, questionOf(questions, brief.subjectKey))),
    noteLines(EVENING.otherNotes, otherNotes),
  );
