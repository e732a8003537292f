import { screen, within } from '@testing-library/react-native/pure';
import fc from 'fast-check';
import { PATHS } from '../../../constants/routes';
import { shiftDay } from '../../../utils/days';
import { find, go, labelled, openTab, press, see, seeNo, start, type } from '../harness/app';
import { passDays } from '../harness/clock';
import { signedIn } from '../harness/diary';
import { everythingStored, phone } from '../harness/phone';
import { flag } from '../harness/records';
import { absence, communication, controls, grade, homework, note } from '../harness/register';
import { PARENT, serve, STUDENT, TODAY } from '../harness/register';
import { eventually } from '../harness/waiting';

const ALL_CLEAR = 'Nothing needs attention';
const daysAgo = (count) => shiftDay(TODAY, -count);
const cardOf = async (name) => within(await labelled(name));
const cardSays = (name, text) =>
  eventually(async () => expect((await cardOf(name)).queryAllByText(text)).not.toHaveLength(0));

/** Syncs an empty register, and again after `prepare`, so that all that it adds is news. */
async function launchAfter(prepare, path = PATHS.family) {
  await Promise.all(['s-1', 's-2'].map((student) => controls.emptyRegister(student)));
  const diary = await signedIn(PARENT);
  await diary.preferences.changeSettings({ autoSync: false });
  await prepare(diary);
  await diary.sync.syncEveryone();
  await diary.close();
  start(path);
}

test('a 3 and a note that are weeks old but unseen need attention, and Family leaves them unseen', async () => {
  await launchAfter(() =>
    serve('s-1', {
      grades: [grade(1, { valueText: '3', date: daysAgo(40) }), grade(2, { valueText: '10' })],
      notes: [note(1, { date: daysAgo(40) })],
    }),
  );
  await cardSays('Marco Conti', ALL_CLEAR);
  await find('button', '1 unread note');
  await labelled(/^3, Maths, New mark · .*, Giulia Conti, well below 6$/);
  expect(screen.getAllByText(ALL_CLEAR)).toHaveLength(1);
  expect(phone.database.prepare('SELECT * FROM flags').all()).toEqual([]);
});

test('a subject that passes over the year and fails the latest term is named as below 6', async () => {
  const italian = (id, valueText, period) => grade(id, { subject: 'Italian', valueText, period });
  await launchAfter(() => serve('s-2', { grades: [italian(1, '8', 'T1'), italian(2, '5', 'T2')] }));
  await cardSays('Marco Conti', '6.50');
  await press('Below 6: Italian');
  await find('tab', 'Second term', { selected: true });
  await press('Back');
  await cardSays('Giulia Conti', ALL_CLEAR);
});

test('notes for the class are told apart, and the tap shows the unread ones alone', async () => {
  await launchAfter(async (diary) => {
    const notes = [1, 2, 3].map((id) => note(id, { text: `Noise ${id}`, kind: 'class' }));
    await serve('s-1', { notes: [...notes, note(4, { date: daysAgo(30) })] });
    await diary.refresh();
    await flag(diary, 'notes', 'seen', 1);
  });
  await press('3 unread notes, 2 for the class · 1 individual');
  await see('Unread notes');
  await see('Talks in class');
  expect(screen.getAllByText(/^Noise/)).toHaveLength(2);
});

const changePassword = () => controls.changePassword('parent', 'changed');

test.each([
  ['the account is signed out', changePassword, 'Sign in again'],
  ['a section failed', () => controls.fail('notes', { status: 500 }), 'Some updates failed.'],
  [
    'a record could not be read',
    () =>
      Promise.all(
        ['s-1', 's-2'].map((student) =>
          serve(student, {
            homework: [homework(1, { dueOn: daysAgo(9) }), homework(2, { dueOn: 'soon' })],
          }),
        ),
      ),
    'Some records could not be read.',
  ],
])('there is no all-clear and no quiet week while %s', async (_, prepare, reason) => {
  await launchAfter(prepare);
  await cardSays('Giulia Conti', reason);
  await cardSays('Marco Conti', reason);
  await seeNo(ALL_CLEAR);
  await seeNo('The last seven days');
});

test('the all-clear lapses after a day, until the next update', async () => {
  await launchAfter(() => {});
  await cardSays('Marco Conti', ALL_CLEAR);
  passDays(1.01);
  await press('Back');
  await press('My children');
  await cardSays('Marco Conti', 'Not updated in the last 24 hours.');
  await seeNo(ALL_CLEAR);
  await press('Refresh all');
  await cardSays('Marco Conti', ALL_CLEAR);
});

test('marks that the register removed wholesale hold up the all-clear, and a lone note does not', async () => {
  await launchAfter(async (diary) => {
    await serve('s-1', { grades: [grade(1), grade(2)], homework: [homework(1)] });
    await serve('s-2', { notes: [note(1)], homework: [homework(1)] });
    await diary.sync.syncEveryone();
    await Promise.all([serve('s-1', { grades: [] }), serve('s-2', { notes: [] })]);
  });
  await cardSays('Giulia Conti', 'The register has removed records.');
  await cardSays('Marco Conti', ALL_CLEAR);
  expect(screen.getAllByText(ALL_CLEAR)).toHaveLength(1);
});

test('a test that is opened from Family is no longer new', async () => {
  await launchAfter(() =>
    serve('s-1', { homework: [homework(1, { dueOn: daysAgo(-2), text: 'Written test' })] }),
  );
  await cardSays('Giulia Conti', '1 new homework item');
  await press('Maths test');
  await see('This is a test');
  await press('Back');
  await seeNo('1 new homework item');
});

test('a section that the school does not use does not hold up the all-clear', async () => {
  await launchAfter(() => controls.leaveUnused('notes'));
  await cardSays('Giulia Conti', ALL_CLEAR);
});

test('a signed-out parent keeps the parent’s view of a child who has her own account', async () => {
  await launchAfter(async (diary) => {
    await diary.add(STUDENT);
    await changePassword();
    await serve('s-1', { notes: [note(1, { text: 'Only in her account' })] });
  });
  await cardSays('Giulia Conti', 'Sign in again');
  await seeNo(/Only in her account|unread note/);
  await press('Giulia Conti, 3A · Liceo Demo');
  await press('Back');
  await press('Back');
  await openTab('Notes');
  await see('No notes');
});

test('the header names another child who needs attention, in a parent’s view only', async () => {
  await launchAfter(async (diary) => {
    await diary.add(STUDENT);
    await serve('s-1', { notes: [note(1)] });
    await serve('s-2', { attendance: [absence(1)] });
  }, PATHS.grades);
  await find('button', 'Switch profile');
  expect(screen.queryByLabelText(/^My children/)).toBeNull();
  await press('Switch profile');
  await press('Giulia Conti, 3A · Liceo Demo, Parent account');
  await press('My children, Marco Conti needs attention');
  await cardSays('Marco Conti', 'Absent today');
});

test('the app opens on Grades, or on Family for a parent who chose that', async () => {
  const choose = (diary) => diary.preferences.changeSettings({ opensOnFamily: true });
  await launchAfter(choose, PATHS.grades);
  await cardSays('Marco Conti', ALL_CLEAR);
  await press('Back');
  await find('tab', 'Grades', { selected: true });
  go(PATHS.settings);
  await find('switch', 'Open on Family', { checked: true });
});

test('the parent’s name and photo head Family, and leave with the parent’s account', async () => {
  await launchAfter((diary) => diary.add(STUDENT));
  await press('My profile');
  await type('My name', 'Elena Brambilla');
  phone.photoToPick = 'A portrait';
  await press('Choose photo');
  await find('button', 'Remove photo');
  await press('Back');
  await find('button', 'Elena Brambilla, Parent of 2 children');
  expect(everythingStored()).toContain('A portrait');
  go(PATHS.accounts);
  await press('Remove, parent');
  await press('Remove account');
  await eventually(() => expect(everythingStored()).not.toMatch(/Brambilla|A portrait/));
});

const listOf = (make, fields, maxLength) =>
  fc
    .array(fc.record(fields), { maxLength, size: 'max' })
    .map((all) => all.map((each, id) => make(id, each)));
const anyDay = fc.integer({ min: 1, max: 90 }).map(daysAgo);
const anyText = fc.uuid();
const anyRegister = fc.record({
  grades: listOf(
    grade,
    {
      subject: fc.constantFrom('Maths', 'MATHS ', 'Latin', 'Art'),
      valueText: fc.constantFrom('3', '5½', '6-', '6', '7+', '9', 'good'),
      weight: fc.constantFrom(0, 0.5, 1, 2),
      period: fc.constantFrom('T1', 'T2', null),
      date: anyDay,
    },
    9,
  ),
  attendance: listOf(
    absence,
    { type: fc.constantFrom('absence', 'late'), justified: fc.boolean(), date: anyDay },
    6,
  ),
  notes: listOf(note, { date: anyDay, text: anyText }, 6),
  communications: listOf(
    communication,
    { date: anyDay.map((day) => `${day}T09:00:00Z`), title: anyText },
    9,
  ),
});
const HOUSEHOLDS = fc.sample(
  fc.tuple(anyRegister, anyRegister, fc.constantFrom('weighted', 'simple')),
  { seed: 16, numRuns: 6 },
);

const namesIn = (scope, role) =>
  scope
    .getAllByRole(role)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .join('\n');
const figure = (text, pattern) => Number(pattern.exec(text)?.[1] ?? 0);

async function figuresOnCard(name) {
  await labelled(new RegExp(`^${name}.*overall average`));
  const card = await cardOf(name);
  const [more] = card.queryAllByLabelText(/more for/);
  if (more) await press(more.props['aria-label'] ?? more.props.accessibilityLabel);
  if (more) await cardSays(name, 'Show less');
  const text = namesIn(card, 'button');
  const [, average, trend] = /\d\d:\d\d, ([\d.—]+)(?:, (\S+))?: the overall/.exec(text);
  return {
    average,
    trend,
    belowSix: /^Below 6: (.*), \w+ Conti$/m.exec(text)?.[1].split(', ') ?? [],
    marks: figure(text, /^(\d+) new marks/m) || (text.match(/New mark ·/g) ?? []).length,
    toJustify: figure(text, /^(\d+) .* to justify/m),
    notes: figure(text, /^(\d+) unread note/m),
    communications: figure(text, /^(\d+) unread communication/m),
  };
}

/** The figure over a label of a screen's summary card. */
function figureOver(label) {
  let cell = screen.queryAllByText(label)[0]?.parent;
  while (cell && !(cell.type === 'View' && cell.props.accessible)) cell = cell.parent;
  return cell && within(cell).getByText(/^([+−]?[\d.]+|—|Steady)$/).children[0];
}

async function figuresOnScreens(name, { grades, attendance }) {
  go(PATHS.switcher);
  await press(`${name}`);
  await find('button', `Switch profile, ${name}`);
  await openTab('Grades');
  await see(grades.length ? 'Overall average' : 'No grades recorded yet');
  const tabs = namesIn(screen, 'tab');
  const rows = namesIn(screen, 'button').matchAll(/^(\w+), average .*, Below 6/gm);
  const figures = {
    average: figureOver('Overall average') ?? '—',
    trend: figureOver(/^since /),
    belowSix: [...rows].map(([, subject]) => subject),
    marks: figure(tabs, /^Grades, (\d+)/m),
    notes: figure(tabs, /^Notes, (\d+)/m),
    communications: figure(tabs, /^More, (\d+)/m),
  };
  await openTab('Attendance');
  await see(attendance.length ? 'Days absent' : 'No absences recorded');
  return { ...figures, toJustify: Number(figureOver('Still to justify') ?? 0) };
}

test.each(HOUSEHOLDS)(
  'every figure on Family equals the child’s own screen, in random household %#',
  async (giulia, marco, averageMethod) => {
    await launchAfter(async (diary) => {
      await Promise.all([serve('s-1', giulia), serve('s-2', marco)]);
      await diary.preferences.changeSettings({ averageMethod });
    });
    const cards = [await figuresOnCard('Giulia Conti'), await figuresOnCard('Marco Conti')];
    await press('Back');
    expect(cards).toEqual([
      await figuresOnScreens('Giulia Conti', giulia),
      await figuresOnScreens('Marco Conti', marco),
    ]);
    expect(cards.map(({ notes }) => notes)).toEqual([giulia.notes.length, marco.notes.length]);
  },
);
