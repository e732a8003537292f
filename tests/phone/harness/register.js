// The stand-in, filled with a few records that a test can name.
import { SECTION_NAMES } from '../../../contract/sections';
import { dayOf } from '../../../utils/days';

export const { controls, url: backendUrl } = globalThis.host;
export const TODAY = dayOf(new Date());

const account = (schoolCode, role) => ({ schoolCode, role, userCode: role, password: 'demo' });
export const PARENT = account('DEMO01', 'parent');
export const STUDENT = account('DEMO01', 'student');
export const OTHER_SCHOOL = account('DEMO02', 'parent');

const recordOf = (defaults) => (id, fields) => ({ id, ...defaults, ...fields });
export const grade = recordOf({ subject: 'Maths', date: TODAY, valueText: '7', period: 'T1' });
export const homework = recordOf({ subject: 'Maths', dueOn: TODAY, text: 'Exercises' });
export const topic = recordOf({ subject: 'Maths', date: TODAY, hour: 1, topic: 'Fractions' });
export const absence = recordOf({ date: TODAY, type: 'absence', justified: false });
export const note = recordOf({ date: TODAY, text: 'Talks in class', kind: 'individual' });
export const reportCard = recordOf({ period: 'First term', publishedOn: TODAY, marks: [] });
export const communication = recordOf({ title: 'Trip', date: new Date().toISOString() });

export const serve = (student, sections) =>
  Promise.all(
    Object.entries(sections).map(([name, records]) =>
      controls.replaceRecords(student, name, records),
    ),
  );

/** One record in each section. All children share their ids, and the texts say whose they are. */
export async function fillRegister(student, name) {
  await controls.emptyRegister(student);
  const documentUrl = await controls.putDocument(student, `card-of-${name}`);
  const justification = { id: 1, reason: `Fever of ${name}` };
  await serve(student, {
    grades: [grade(1, { subject: `Subject of ${name}` })],
    homework: [homework(1, { text: `Homework of ${name}` })],
    topics: [topic(1, { topic: `Topic of ${name}` })],
    attendance: [absence(1, { justified: true, justification })],
    notes: [note(1, { text: `Note of ${name}` })],
    reportCards: [reportCard(1, { period: `Term of ${name}`, documentUrl })],
    communications: [communication(1, { title: `Notice of ${name}` })],
  });
}

export const fillRegisters = () =>
  Promise.all([
    fillRegister('s-1', 'Giulia'),
    fillRegister('s-2', 'Marco'),
    fillRegister('DEMO02/s-1', 'Sofia'),
  ]);

/** The stand-in's log, of the calls whose path holds `part`. */
export const requestsTo = async (part, method) =>
  (await controls.requests()).filter(
    (each) => each.path.includes(part) && (!method || each.method === method),
  );

export const eachSection = async (valueOf) =>
  Object.fromEntries(
    await Promise.all(SECTION_NAMES.map(async (name) => [name, await valueOf(name)])),
  );
