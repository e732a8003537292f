import { counted } from './grammar.js';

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
