import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECTION_NAMES } from '../../contract/sections.js';
import { createConnector } from '../../server/connectors/lampschool/index.js';
import { checkRecords } from '../../server/records.js';
import { markValue } from '../../utils/marks.js';
import { backend } from './client.js';
import { PASSWORD, PDF, RECORDED, startReplay } from './lampschoolReplay.js';

const PARENT = { schoolCode: 'LAMP01', userCode: 'gen1', password: PASSWORD, role: 'parent' };
const STUDENT = { ...PARENT, userCode: 'al1', role: 'student' };
const GRADES = '/students/1/grades';
const CIRCULAR = '/students/1/documents/1';

const connectorFor = (...schools) =>
  createConnector({ LAMPSCHOOL_SCHOOLS: JSON.stringify(schools) });

async function school(t, { settings, keepReplyMs = 0, ...options } = {}) {
  const replay = await startReplay();
  t.after(replay.close);
  const env = { LAMPSCHOOL_SCHOOLS: JSON.stringify([{ ...replay.school, ...settings }]) };
  const api = await backend(t, { methods: createConnector(env, { keepReplyMs }), ...options });
  // A new copy of the backend remembers no reply.
  const afresh = async ({ token }) =>
    (await backend(t, { methods: createConnector(env), ...options })).readerFor(token);
  const read = async (section) => (await api.signIn(PARENT)).json(`/students/1/${section}`);
  return { replay, api, afresh, read };
}

const withoutIds = (records) =>
  records.map((record) =>
    Object.fromEntries(Object.entries(record).filter(([name]) => name !== 'id')),
  );

const outcome = async (pending) => {
  const response = await pending;
  return [response.status, (await response.json()).error];
};

test('a parent and a student sign in to the same child, with no birth date or platform token', async (t) => {
  const { api } = await school(t);
  assert.deepEqual(await (await api.call('/about')).json(), { platform: 'LAMPSchool' });
  for (const account of [PARENT, STUDENT]) {
    const reply = await (await api.login(account)).text();
    assert.deepEqual(JSON.parse(reply).students, [
      {
        remoteStudentId: '1',
        name: 'Nicolò D’Amico',
        class: '3B Scientifico',
        school: 'Liceo Galilei',
        year: '2026/27',
      },
    ]);
    assert.doesNotMatch(reply, /token-1|2010-03-02/);
  }
});

test('a wrong password, a wrong role and staff are rejected, and an unlisted school is not asked', async (t) => {
  const { api, replay } = await school(t);
  const rejected = [
    { password: 'no' },
    { role: 'student' },
    { userCode: 'al1' },
    { userCode: 'doc1' },
  ];
  for (const changes of rejected) {
    assert.deepEqual(await outcome(api.login({ ...PARENT, ...changes })), [
      401,
      'wrong_credentials',
    ]);
  }
  assert.deepEqual(await outcome(api.login({ ...PARENT, schoolCode: 'DEMO1' })), [
    404,
    'unknown_school',
  ]);
  assert.equal(replay.calls.length, rejected.length);
});

test('every recorded row becomes a readable record with an id of its own', async (t) => {
  const parent = await (await school(t)).api.signIn(PARENT);
  const counts = {};
  for (const section of SECTION_NAMES.filter((name) => name !== 'reportCards')) {
    const records = await parent.json(`/students/1/${section}`);
    assert.deepEqual(checkRecords(section, records), { leftOut: [], dropped: [] });
    counts[section] = new Set(records.map(({ id }) => id)).size;
  }
  assert.deepEqual(counts, {
    grades: 38,
    homework: 75,
    topics: 224,
    attendance: 5,
    notes: 2,
    communications: 1,
  });
  assert.deepEqual(await outcome(parent.get('/students/1/reportCards')), [404, 'not_found']);
});

test("the marks as written give the platform's own average of each subject and term", async (t) => {
  const marks = await (await school(t)).read('grades');
  const average = (subject, periods) => {
    const values = marks
      .filter((mark) => mark.subject === subject && periods.includes(mark.period))
      .filter(({ counts }) => counts !== false)
      .map(({ valueText }) => markValue(valueText));
    return Math.round((100 * values.reduce((a, b) => a + b, 0)) / values.length) / 100 || 0;
  };
  for (const each of RECORDED.diary.valutazioni.materie) {
    assert.deepEqual(
      [['T1', 'T2'], ['T1'], ['T2']].map((periods) => average(each.materia, periods)),
      [each.mediaGlobale, each.mediaPrimoQuadrimestre, each.mediaSecondoQuadrimestre],
    );
  }
});

test('marks are written as teachers write them, and a judgement is never averaged', async (t) => {
  const { replay, read } = await school(t);
  const rows = [
    ['2026-12-22', 'S', '7.25', ''],
    ['2026-12-23', 'O', 7.5, 'a &lt; 0'],
    ['2026-12-23', 'P', '7.75', null],
    ['2026-12-23', 'U', '6.33', ''],
    ['2026-12-23', 'O', '0.00', ''],
    ['2026-12-23', 'O', '99.00', '8/10'],
    ['2026-12-23', 'O', null, 'Assente'],
    ['2026-12-23', 'O', '99.00', ''],
    ['2026-12-23', 'O', '99.00', 'Non ha svolto i compiti assegnati'],
  ];
  const valutazioni = rows.map(([data, tipo, voto, giudizio]) => ({ data, tipo, voto, giudizio }));
  replay.diary.valutazioni.materie = [{ materia: 'FISICA', valutazioni }];
  const marks = await read('grades');
  assert.deepEqual(
    marks.map(({ valueText, period, kind, counts = true }) => [valueText, period, kind, counts]),
    [
      ['7+', 'T1', 'written', true],
      ['7½', 'T2', 'oral', true],
      ['8-', 'T2', 'practical', true],
      ['6.33', 'T2', 'other', true],
      ['0', 'T2', 'oral', true],
      ['8/10', 'T2', 'oral', false],
      ['Assente', 'T2', 'oral', false],
      ['—', 'T2', 'oral', false],
    ],
  );
  assert.equal(marks[1].comment, 'a < 0');
  assert.equal(marks.at(-1).comment, 'Non ha svolto i compiti assegnati');
});

test('activities are homework set on a day, and entries for coming days are due and expire', async (t) => {
  const { replay, read } = await school(t);
  const lesson = { data: '2026-10-01', argomenti: '', attivita: 'x <b> 3 &lt; 4\r\nEs. 2' };
  replay.diary.lezioni = [{ denominazione: 'FISICA', lezioni: [lesson] }];
  assert.deepEqual(withoutIds(await read('homework')), [
    { subject: 'FISICA', assignedOn: '2026-10-01', text: 'x <b> 3 &lt; 4\nEs. 2' },
    {
      dueOn: '2027-01-12',
      text: 'Verifica di matematica sulla parabola (Neri Anna)',
      expires: true,
    },
  ]);
  assert.deepEqual(withoutIds(await read('topics')), [
    { subject: 'FISICA', date: '2026-10-01', topic: null },
  ]);
});

test('an early exit has no status, and a note has its measures and its text as typed', async (t) => {
  const { replay, read } = await school(t);
  replay.diary.usciteAnticipate[0].testoAutorizzazione = 'Visita medica';
  replay.diary.noteDisciplinari.classe[0].testo = 'Scrive &lt;b&gt;  & <i>\r\n\r\nsul banco';
  assert.deepEqual(withoutIds(await read('attendance')).slice(2), [
    { type: 'absence', date: '2026-10-12', justified: true },
    { type: 'late', date: '2026-11-10', justified: false },
    {
      type: 'earlyExit',
      date: '2026-12-01',
      justification: { id: '2026-12-01', reason: 'Visita medica' },
    },
  ]);
  assert.deepEqual(
    (await read('notes')).map(({ kind, text }) => [kind, text]),
    [
      [
        'individual',
        'Usa il telefono durante l’interrogazione.\n\nProvvedimenti: Ammonizione scritta',
      ],
      ['class', 'Scrive <b>  & <i>\n\nsul banco'],
    ],
  );
});

test('general notices come only when asked for, as plain text that outlasts their listing', async (t) => {
  const [, notice] = withoutIds(
    await (await school(t, { settings: { notices: true } })).read('communications'),
  );
  assert.deepEqual(notice, {
    title: 'Chiusura della segreteria',
    date: '2027-01-02',
    body: 'La segreteria è chiusa\nil 7 gennaio.',
    expires: true,
  });
});

test('a withheld section is one that the school does not use, and so are its documents', async (t) => {
  const { api, replay } = await school(t, { settings: { withhold: ['grades', 'communications'] } });
  const parent = await api.signIn(PARENT);
  for (const path of [GRADES, '/students/1/communications', CIRCULAR]) {
    assert.deepEqual(await outcome(parent.get(path)), [404, 'not_found']);
  }
  assert.equal(await parent.status('/students/1/notes'), 200);
  assert.deepEqual(replay.callsTo('mobilecirc'), []);
});

test('a sync asks the platform once and opens no circular, and a later one asks again', async (t) => {
  const { api, replay } = await school(t, { keepReplyMs: 600_000 });
  const parent = await api.signIn(PARENT);
  await Promise.all(SECTION_NAMES.map((section) => parent.json(`/students/1/${section}`)));
  assert.deepEqual(
    replay.calls.map(({ name }) => name),
    ['mobiletoken', 'mobile'],
  );

  const later = await school(t);
  assert.equal((await later.read('notes')).length, 2);
  later.replay.diary.noteDisciplinari.classe = [];
  assert.equal((await later.read('notes')).length, 1);
});

test('a parent, the child and a family of another school never share a reply', async (t) => {
  const [first, second] = [await startReplay(), await startReplay()];
  t.after(() => [first, second].forEach(({ close }) => close()));
  second.diary.circolari[0].descrizione = 'Another school';
  first.answers.mobile = ({ idutente }) => ({
    body: { ...first.diary, circolari: idutente === '1' ? first.diary.circolari : [] },
  });
  const api = await backend(t, {
    methods: connectorFor(first.school, { ...second.school, code: 'lamp02' }),
  });
  const titles = [];
  for (const account of [PARENT, STUDENT, { ...PARENT, schoolCode: 'LAMP02' }]) {
    const records = await (await api.signIn(account)).json('/students/1/communications');
    titles.push(records.map(({ title }) => title));
  }
  assert.deepEqual(titles, [['Circ. 12 - Uscita didattica'], [], ['Another school']]);
  assert.equal(await (await api.signIn(STUDENT)).status(CIRCULAR), 404);
  assert.deepEqual(first.callsTo('mobilecirc'), []);
});

test("a circular opens from the user's own list, and an error page is never its PDF", async (t) => {
  const { api, replay } = await school(t);
  const parent = await api.signIn(PARENT);
  const [{ attachments }] = await parent.json('/students/1/communications');
  assert.deepEqual(attachments, [{ name: 'Circ. 12 - Uscita didattica.pdf', url: CIRCULAR }]);
  assert.equal(await parent.status('/students/1/documents/2'), 404);
  assert.deepEqual(replay.callsTo('mobilecirc'), []);
  assert.equal(String(await parent.bytes(CIRCULAR)), PDF);

  const etag = async () => (await parent.get(CIRCULAR, { method: 'HEAD' })).headers.get('etag');
  const before = await etag();
  replay.answers.mobilecirc = { body: `${PDF} corrected` };
  assert.notEqual(await etag(), before);
  replay.answers.mobilecirc = { status: 404, body: { error: 'File non trovato' } };
  assert.deepEqual(await outcome(parent.get(CIRCULAR)), [404, 'not_found']);
  replay.answers.mobilecirc = { body: '<b>Attenzione! Errore di sistema.</b>' };
  assert.deepEqual(await outcome(parent.get(CIRCULAR)), [502, 'register_failed']);
});

const FAILED = [502, 'register_failed'];
const BROKEN_ANSWERS = [
  { body: '' },
  { body: 'null' },
  { body: {} },
  { body: '<b>Attenzione! Errore di sistema.</b>' },
  { body: JSON.stringify(RECORDED.diary).slice(0, 900) },
  { status: 500, body: '' },
  { status: 401, body: '<h1>Authorization Required</h1>' },
  { status: 404, body: '<h1>Not Found</h1>' },
  { status: 307, headers: { location: '/elsewhere.php' }, body: '' },
];

test('a broken reply is a failure, never an empty diary, and is not remembered', async (t) => {
  const { api, replay, afresh } = await school(t);
  const parent = await afresh(await api.signIn(PARENT));
  const cases = [
    ...BROKEN_ANSWERS.map((answer) => [answer, FAILED]),
    [{ body: { ...RECORDED.diary, assenze: null } }, FAILED],
    [{ body: { ...RECORDED.diary, alunno: '2' } }, FAILED],
    [{ status: 401, body: { error: 'Token non valido' } }, [401, 'session_expired']],
    [{ status: 429, body: '' }, [429, 'too_many_requests']],
  ];
  for (const [answer, expected] of cases) {
    replay.answers.mobile = answer;
    assert.deepEqual(await outcome(parent.get(GRADES)), expected);
  }
  delete replay.answers.mobile;
  assert.equal(await parent.status(GRADES), 200);
  assert.deepEqual(replay.callsTo('elsewhere'), []);
});

test('a broken platform is never a wrong password or an unknown school, and the log says why', async (t) => {
  const codes = [];
  const write = (line) => codes.push(JSON.parse(line).err.code);
  const { api, replay } = await school(t, { logger: { level: 'error', stream: { write } } });
  for (const answer of BROKEN_ANSWERS) {
    replay.answers.mobiletoken = answer;
    assert.deepEqual(await outcome(api.login(PARENT)), FAILED);
  }
  assert.deepEqual(
    [...new Set(codes)],
    ['EMPTY_REPLY', 'MALFORMED_REPLY', 'STATUS_500', 'STATUS_401', 'STATUS_404', 'STATUS_307'],
  );
});

test('a platform that hangs is a time-out', async (t) => {
  const { api, replay } = await school(t, { limits: { connectorMs: 50 } });
  replay.answers.mobiletoken = () => new Promise(() => {});
  assert.deepEqual(await outcome(api.login(PARENT)), [504, 'register_timeout']);
});

test('a student who is gone is no longer listed, and a new year ends the token', async (t) => {
  const { api, replay, afresh } = await school(t);
  const parent = await api.signIn(PARENT);
  replay.diary.finePrimoQuadrimestre = '2028-01-31';
  assert.deepEqual(await outcome((await afresh(parent)).get(GRADES)), [401, 'year_changed']);
  assert.equal((await api.signIn(STUDENT)).students[0].year, '2027/28');

  const gone = { status: 404, body: { error: 'Alunno non trovato' } };
  replay.answers = { mobile: gone, mobiletoken: gone };
  assert.deepEqual(await outcome((await afresh(parent)).get(GRADES)), [403, 'not_your_student']);
  assert.deepEqual((await api.signIn(PARENT)).students, []);
});

test('a bad list of schools stops the start, and says what is wrong', () => {
  const good = { code: 'LAMP01', name: 'Liceo', url: 'https://registro.example.org', suffix: '' };
  const settings = [
    [undefined, /is not set/],
    ['[{code: 1}]', /not valid JSON/],
    ['[]', /at least one school/],
    [JSON.stringify(good), /Expected array/],
  ];
  for (const [LAMPSCHOOL_SCHOOLS, reason] of settings) {
    assert.throws(() => createConnector({ LAMPSCHOOL_SCHOOLS }), reason);
  }
  const changes = [
    [{ code: 'lamp01' }, /LAMP01 twice/],
    [{ code: 'x' }, /school 2, "code"/],
    [{ url: 'http://registro.example.org' }, /"url": Give an https/],
    [{ url: 'http://127.0.0.1.example.org' }, /"url"/],
    [{ url: 'https://me:secret@registro.example.org' }, /"url"/],
    [{ suffix: '/../x' }, /"suffix"/],
    [{ suffix: undefined }, /"suffix"/],
    [{ withhold: ['marks'] }, /"withhold"/],
    [{ withold: ['grades'] }, /withold/],
  ];
  for (const [change, reason] of changes) {
    assert.throws(() => connectorFor(good, { ...good, code: 'LAMP02', ...change }), reason);
  }
});
