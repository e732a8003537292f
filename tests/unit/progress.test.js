import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eveningOf } from '../../utils/evening.js';
import { descending, evenlyPicked, range } from '../../utils/lists.js';
import { overallCourse } from '../../utils/overall.js';
import { highlightsOf, termAverages, withProgress, withReportMarks } from '../../utils/progress.js';
import { summariseSubjects, WHOLE_YEAR } from '../../utils/subjects.js';

/** Marks from `{ subject: { term: values } }`, a day apart and newest first. */
function marksOf(bySubject) {
  let day = 0;
  return Object.entries(bySubject)
    .flatMap(([subject, terms]) =>
      Object.entries(terms).flatMap(([period, values]) =>
        values.map((value) => ({
          subject,
          subjectKey: subject.toLowerCase(),
          period: period === 'none' ? null : period,
          date: `2026-10-${`${++day}`.padStart(2, '0')}`,
          value,
          weight: 1,
        })),
      ),
    )
    .sort(descending((mark) => mark.date));
}

function progressOf(bySubject) {
  const [yearMarks, method] = [marksOf(bySubject), 'weighted'];
  const subjects = summariseSubjects(yearMarks, WHOLE_YEAR, method);
  return withProgress({ subjects, yearMarks, method });
}

const names = (subjects) => subjects.map(({ subject }) => subject);

test('each term with an average is set against the one before it', () => {
  const termsOf = (bySubject) => termAverages(marksOf(bySubject), 'weighted').map(Object.values);
  assert.deepEqual(termsOf({}), []);
  assert.deepEqual(termsOf({ Art: { T2: [7], none: [3] } }), [['T2', 7, null]]);
  assert.deepEqual(termsOf({ Art: { T1: [7.1], T2: [null], T3: [6] }, Latin: { T3: [8] } }), [
    ['T1', 7.1, null],
    ['T3', 7, -0.1],
  ]);
});

test('a subject is below 6 or slipping by its latest term, and strongest by its year', () => {
  const { belowSix, slipping, strongest } = highlightsOf(
    progressOf({
      Italian: { T1: [10, 10, 10], T2: [5.5] },
      Latin: { T1: [4], T2: [4] },
      Maths: { T1: [8], T2: [7.5] },
      Art: { T1: [8], T2: [7.51] },
      History: { T1: [3], T2: [6.5] },
      Physics: { T1: [9, 5] },
      Religion: { T1: [null] },
    }),
  );
  assert.deepEqual(names(belowSix), ['Latin', 'Italian']);
  assert.deepEqual(names(slipping), ['Physics', 'Maths']);
  assert.deepEqual(slipping[0].move, { since: '2026-10-13', change: -2 });
  assert.deepEqual(slipping[1].move, { fromPeriod: 'T1', change: -0.5 });
  assert.deepEqual(names(strongest), ['Art', 'Maths', 'Physics']);
});

test('an only subject is not called the strongest', () => {
  assert.deepEqual(highlightsOf(progressOf({ Art: { T1: [9] } })).strongest, []);
});

test('a report card’s subjects match however they are spelled, and none is dropped', () => {
  const subjects = [{ subjectKey: 'attivita motoria', subject: 'Attività motoria' }];
  const marks = [
    { subject: 'CONDOTTA', mark: '9' },
    { subject: " ATTIVITA'  MOTORIA", mark: '8' },
    { subject: 'Attività motoria', mark: '7' },
    { subject: 'Latin', mark: null },
  ];
  assert.deepEqual(
    withReportMarks(subjects, { marks }).map((each) => [each.subject, each.reportMark.mark]),
    [
      ['Attività motoria', '8'],
      ['Condotta', '9'],
      ['Attività motoria', '7'],
    ],
  );
});

test('a thinned course keeps its ends, and the values of the whole', () => {
  assert.deepEqual(evenlyPicked(range(0, 10), 3), [0, 5, 10]);
  const marks = marksOf({ Art: { T1: [4, 6, 8] }, Latin: { T1: [9, 7] } });
  const [first, , middle, , last] = overallCourse(marks, 'simple');
  assert.deepEqual(overallCourse(marks, 'simple', 3), [first, middle, last]);
});

const NOTHING = { marked: [], taught: [], askedAbout: [], notes: [] };

test('the evening goes from the weakest latest term to the subjects without an average', () => {
  const { briefs } = eveningOf({
    ...NOTHING,
    marked: progressOf({ Art: { T1: [6] }, Italian: { T1: [9], T2: [5] } }),
    taught: [{ subjectKey: 'civics', subject: 'Civics', teachers: [] }],
    askedAbout: ['greek', 'art'],
  });
  assert.deepEqual(names(briefs), ['Italian', 'Art', 'Civics', 'Greek']);
});

test('a note goes to its teacher’s subject, the student’s own first, or else stays apart', () => {
  const note = (text, teacher, kind = 'class') => ({ text, teacher, kind });
  const { briefs, otherNotes } = eveningOf({
    ...NOTHING,
    taught: [{ subjectKey: 'maths', subject: 'Maths', teachers: ['Paola Ferrari'] }],
    notes: [
      ...['a', 'b', 'c'].map((text) => note(text, 'Paola Ferrari')),
      note('own', 'FERRARI  PAOLA', 'individual'),
      note('namesake', 'Luca Ferrari'),
      note('unsigned', null),
    ],
  });
  const textsOf = ({ shown, moreCount }) => [...shown.map(({ text }) => text), moreCount];
  assert.deepEqual(textsOf(briefs[0].notes), ['own', 'a', 'b', 1]);
  assert.deepEqual(textsOf(otherNotes), ['namesake', 'unsigned', 0]);
});
