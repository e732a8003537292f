/** @jest-environment ./tests/phone/harness/lampschoolEnvironment.mjs */
import { SECTION_NAMES } from '../../../contract/sections';
import { AVERAGE_METHODS, averageOf, roundAverage } from '../../../utils/averages';
import { shiftDay } from '../../../utils/days';
import { signedIn } from '../harness/diary';
import { eachSection, TODAY } from '../harness/register';

const { replay, PASSWORD, RECORDED } = globalThis.host.lampschool;
const PARENT = { schoolCode: 'LAMP01', userCode: 'gen1', password: PASSWORD, role: 'parent' };
const STUDENT = { ...PARENT, userCode: 'al1', role: 'student' };
const COUNTS = {
  grades: 38,
  homework: 75,
  topics: 224,
  attendance: 5,
  notes: 2,
  reportCards: 0,
  communications: 3,
};

const countsOf = (diary) => eachSection(async (section) => (await diary.rows(section)).length);
const sorted = (texts) => [...texts].sort();

beforeEach(() => {
  Object.assign(replay, { diary: JSON.parse(JSON.stringify(RECORDED.diary)), answers: {} });
});

test.each([PARENT, STUDENT])(
  "a $role has every record, and the register's own averages",
  async (account) => {
    const diary = await signedIn(account);
    expect(await countsOf(diary)).toEqual(COUNTS);
    for (const section of SECTION_NAMES) {
      expect((await diary.stateOf(section)).errorCode).toBeNull();
    }

    const lessons = replay.diary.lezioni.flatMap(({ lezioni }) => lezioni);
    expect(sorted((await diary.rows('topics')).map(({ date, topic }) => date + topic))).toEqual(
      sorted(lessons.map(({ data, argomenti }) => data + argomenti)),
    );

    const [marks, subjects] = [await diary.rows('grades'), await diary.rows('subjects')];
    for (const each of replay.diary.valutazioni.materie) {
      const { subjectKey } = subjects.find(({ subject }) => subject.toUpperCase() === each.materia);
      const marksIn = (period) =>
        marks.filter(
          (mark) => mark.subjectKey === subjectKey && (!period || mark.period === period),
        );
      for (const method of AVERAGE_METHODS) {
        // The platform writes 0 where there is no average.
        const average = (period) => roundAverage(averageOf(marksIn(period), method)) ?? 0;
        expect([average(), average('T1'), average('T2')]).toEqual([
          each.mediaGlobale,
          each.mediaPrimoQuadrimestre,
          each.mediaSecondoQuadrimestre,
        ]);
      }
    }
    expect(replay.callsTo('mobilecirc')).toEqual([]);
  },
);

test('an entry whose day has passed and a notice that has ended stay, but a cancelled test goes', async () => {
  const entry = (days, testo) => ({ docente: 'Neri', data: shiftDay(TODAY, days), testo });
  replay.diary.avvisi = {
    avvisi: [{ titolo: 'Ended', testoHTML: '', inizio: shiftDay(TODAY, -3) }],
    avvisiClasse: [entry(-1, 'Held'), entry(3, 'Cancelled')],
  };
  const diary = await signedIn(PARENT);
  replay.diary.avvisi = { avvisi: [], avvisiClasse: [] };
  await diary.refresh();
  const entries = (await diary.rows('homework')).filter(({ dueOn }) => dueOn);
  expect(entries.map(({ text }) => text)).toEqual(['Held (Neri)']);
  expect((await diary.rows('communications')).map(({ title }) => title)).toContain('Ended');
});

test('a corrected mark is one changed mark, though the platform has no ids', async () => {
  const diary = await signedIn(PARENT);
  replay.diary.valutazioni.materie[0].valutazioni[2].voto = '5.50';
  await diary.refresh();
  const marks = await diary.rows('grades');
  expect(marks).toHaveLength(COUNTS.grades);
  expect(marks.filter(({ changedAt }) => changedAt)).toMatchObject([
    { valueText: '5½', previousValueText: '7-' },
  ]);
});

test('an empty reply from the platform fails the update, and everything stays', async () => {
  const diary = await signedIn(PARENT);
  replay.answers.mobile = { body: '' };
  await diary.refresh();
  expect(await countsOf(diary)).toEqual(COUNTS);
  expect((await diary.stateOf('grades')).errorCode).toBe('unreachable');
});
