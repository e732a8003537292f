// The router decodes a parameter more than once, so text travels without a percent sign.
const encodeText = (text) =>
  `${text}`.replace(/[^a-z\d-]/gi, (unit) => `_${unit.charCodeAt(0).toString(16).padStart(4, 0)}`);

export const decodeText = (parameter) =>
  `${parameter}`.replace(/_([\da-f]{4})/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

function withParams(pathname, values) {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return {
    pathname,
    params: Object.fromEntries(given.map(([name, value]) => [name, encodeText(value)])),
  };
}

export const PATHS = {
  grades: '/',
  attendance: '/attendance',
  notes: '/notes',
  addAccount: '/add-account',
  switcher: '/switcher',
  years: '/years',
  profile: '/profile',
  personalise: '/personalise',
  evening: '/parents-evening',
  family: '/family',
  parent: '/parent',
  accounts: '/accounts',
  reportCards: '/report-cards',
  communications: '/communications',
  settings: '/settings',
  privacy: '/privacy',
  taughtSubjects: '/lessons/subjects',
  saved: '/lessons/saved',
  timetable: '/lessons/timetable',
  homeworkNews: '/homework/new',
  tests: '/homework/tests',
  agenda: (view, day, item) => withParams('/agenda', { view, day, item }),
  homeworkInAgenda: ({ key, dueOn, assignedOn }) =>
    PATHS.agenda('homework', dueOn ?? assignedOn, key),
  homework: (recordKey) => withParams('/homework/entry', { recordKey }),
  task: ({ key, day }) => withParams('/homework/task', { taskKey: key, day }),
  marks: (period) => withParams('/marks', { period }),
  subject: (subjectKey, period) => withParams('/subject', { subjectKey, period }),
  lesson: ({ key }) => withParams('/lessons/lesson', { recordKey: key }),
  subjectYear: (subjectKey) => withParams('/lessons/subject', { subjectKey }),
  revise: (subjectKey) => withParams('/lessons/revise', { subjectKey }),
  missed: (date) => withParams('/lessons/missed', { date }),
  attendanceEvent: (recordKey) => withParams('/attendance-event', { recordKey }),
  communication: (recordKey) => withParams('/communication', { recordKey }),
  attention: (kind, item) => withParams('/attention', { kind, item }),
  withdrawn: (section) => withParams('/withdrawn', { section }),
  signInAgain: (accountId) => withParams('/sign-in', { accountId }),
};
