import { fireEvent, screen, within } from '@testing-library/react-native/pure';
import { MAX_NOTE_LENGTH } from '../../../config/limits';
import { PATHS } from '../../../constants/routes';
import { shiftDay } from '../../../utils/days';
import { find, go, labelled, press, see, seeNo, startSynced, type } from '../harness/app';
import { phone } from '../harness/phone';
import {
  absence,
  controls,
  fillRegisters,
  grade,
  homework,
  PARENT,
  reportCard,
} from '../harness/register';
import { serve, TODAY } from '../harness/register';
import { eventually } from '../harness/waiting';

const marks = (subject, byTerm) =>
  Object.entries(byTerm).flatMap(([period, texts]) =>
    texts.map((valueText, place) =>
      grade(`${subject}${period}${place}`, {
        subject,
        period,
        valueText,
        date: shiftDay(TODAY, -place),
      }),
    ),
  );

const column = (query) => phone.database.prepare(query).pluck().all();
const seen = () => column(`SELECT section || key FROM flags WHERE kind = 'seen'`);
const storesQuestions = (texts) =>
  eventually(() => expect(column('SELECT text FROM questions')).toEqual(texts));

beforeEach(fillRegisters);

test('a subject that passes over the year is below 6 by its latest term, and nothing is marked seen', async () => {
  const italian = marks('Italian', { T1: ['6.9'], T2: ['5.36'] });
  await serve('s-1', { grades: [...italian, ...marks('Art', { T2: ['6'] })] });
  await startSynced(PARENT);
  await find('button', 'Italian, average 6.13, Below 6: 5.36 in the second term');
  const seenBefore = seen();
  go(PATHS.profile);
  await within(await labelled('Below 6')).findByLabelText(/^Italian, Second term.*, 5.36$/);
  await press("Parents' evening");
  await see('Note of Giulia');
  const [weakest] = screen.getAllByLabelText(/^(Italian|Art)$/);
  expect(weakest.props['aria-label']).toBe('Italian');
  for (const text of ['Below 6', '6.90', '6.13']) within(weakest).getAllByText(text);
  expect(seen()).toEqual(seenBefore);
});

test('three terms stand beside the report card that is chosen', async () => {
  const card = (id, publishedOn, mark) =>
    reportCard(id, { period: id, publishedOn, marks: [{ subject: 'MATHS', mark }] });
  await serve('s-1', {
    grades: marks('Maths', { T1: ['6'], T2: ['8'], T3: ['7'] }),
    reportCards: [card('Winter', shiftDay(TODAY, -90), '6'), card('Spring', TODAY, 'very good')],
  });
  await startSynced(PARENT);
  go(PATHS.profile);
  const averages = 'Maths, First term: 6.00, Second term: 8.00, Third term: 7.00, Whole year: 7.00';
  await find('button', 'Third term: 7.00, −1.00');
  await find('button', `${averages}, Report card: very good`);
  const [winter] = column(`SELECT key FROM reportCards WHERE period = 'Winter'`);
  fireEvent(await labelled('Report card to compare'), 'valueChange', winter);
  await find('button', `${averages}, Report card: 6`);
});

test('a section that the register emptied gives no zero, and says what went', async () => {
  await serve('s-1', { attendance: [absence(1), absence(2, { date: shiftDay(TODAY, -7) })] });
  await startSynced(PARENT);
  await serve('s-1', { attendance: [] });
  await press('Refresh');
  go(PATHS.profile);
  await see(/^The register removed 2 attendance events/);
  await find('button', 'Lessons missed in the last 14 days: —');
  await seeNo('Days absent');
  await press("Parents' evening");
  await find('button', 'Add a question, Maths');
  await seeNo('None missed');
});

test('the homework due leaves out tests, as Agenda does, and opens on its first day', async () => {
  const dueOn = shiftDay(TODAY, 10);
  await serve('s-1', {
    homework: [
      homework(1, { dueOn, text: 'Page 9' }),
      homework(2, { dueOn, text: 'Written test' }),
    ],
  });
  await startSynced(PARENT);
  go(PATHS.profile);
  await press('Homework due: 1');
  await find('checkbox', 'Page 9');
});

test('a section that is unused or not downloaded gives no zero', async () => {
  await controls.leaveUnused('attendance');
  await controls.fail('homework', { status: 404 });
  await controls.fail('notes', { status: 404 });
  await startSynced(PARENT);
  go(PATHS.profile);
  await see('This school does not share attendance here');
  await find('button', 'Homework due: —');
  await find('button', 'Lessons missed in the last 14 days: —');
  await seeNo('Days absent');
  await press("Parents' evening");
  await find('button', 'Add a question, Maths');
  await see('Notes not updated.');
  await seeNo('None missed');
});

test('a question saves as it is typed, and one that is too long is not left without asking', async () => {
  await startSynced(PARENT);
  go(PATHS.profile);
  await press("Parents' evening");
  await press('Add a question, Maths');
  await type('My question, Maths', ' Extra work? ');
  await storesQuestions(['Extra work?']);
  await type('My question, Maths', '');
  await storesQuestions([]);
  await type('My question, Maths', 'x'.repeat(MAX_NOTE_LENGTH + 1));
  await see('Not saved: a question holds at most 10,000 characters.');
  await press('Back');
  await see('Leave without saving your question?');
  await storesQuestions([]);
});
