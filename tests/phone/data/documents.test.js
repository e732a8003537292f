import { MAX_AUTOMATIC_DOCUMENT_BYTES as LIMIT } from '../../../contract/limits';
import { transferKey } from '../../../data/documents/transfers';
import { failureCode } from '../../../data/Failure';
import { allReportCards, storedDocument } from '../../../data/reads/documents';
import { oneCommunication } from '../../../data/reads/messages';
import { passDays } from '../harness/clock';
import { launch, signedIn } from '../harness/diary';
import { filesUnder, phone, setConnected } from '../harness/phone';
import { keyOf } from '../harness/records';
import {
  controls,
  fillRegisters,
  communication,
  requestsTo,
  serve,
  STUDENT,
} from '../harness/register';
import { eventually } from '../harness/waiting';

let diary;
beforeEach(fillRegisters);

const putCard = (options) => controls.putDocument('s-1', 'card-of-Giulia', options);
const card = async () => (await diary.read(allReportCards))[0].document;
const storedCommunication = async () =>
  diary.read(oneCommunication, { key: await keyOf(diary, 'communications', 1) });
const errorOf = (document) =>
  diary.documents.transfers.states.get()[transferKey(diary.household.active().id, document)]
    ?.errorCode;
const open = (document) => diary.documents.obtain(diary.household.active().id, document);
const sizes = () => [...filesUnder('documents').values()].map(({ length }) => length);
const downloads = async () => (await requestsTo('documents', 'GET')).length;

describe.each([false, true])('with the size unknown: %s', (unknownLength) => {
  test('a document of exactly 20 MB is cached by a sync, once', async () => {
    await putCard({ size: LIMIT, unknownLength });
    diary = await signedIn(STUDENT);
    await diary.refresh();
    await open(await card());
    expect([sizes(), await downloads()]).toEqual([[LIMIT], 0]);
  });

  test('one byte more waits for a tap, and is then kept', async () => {
    await putCard({ size: LIMIT + 1, unknownLength });
    diary = await signedIn(STUDENT);
    const tries = phone.requests.filter(({ url, method }) => /card/.test(url) && method === 'GET');
    expect([sizes(), tries.length]).toEqual([[], unknownLength ? 1 : 0]);
    await diary.refresh();
    await controls.fail('documents', { times: 1 });
    await diary.refresh();
    expect(await downloads()).toBe(0);

    const progress = [];
    const key = transferKey(diary.household.active().id, await card());
    diary.documents.transfers.states.subscribe((all) => progress.push(all[key]?.received));
    await open(await card());
    expect(progress.slice(-2)).toEqual([LIMIT + 1, undefined]);
    await diary.refresh();
    expect((await diary.read(storedDocument, await card())).oversizedVersion).toBeNull();
    await open(await card());
    expect([sizes(), await downloads()]).toEqual([[LIMIT + 1], 1]);
  });
});

test('a changed document replaces the old one only when it is whole', async () => {
  await putCard({ size: 5000 });
  diary = await signedIn(STUDENT);
  const old = await open(await card());
  await putCard({ version: 2, size: 6000 });
  await controls.editRecord('s-1', 'reportCards', 1, { publishedOn: '2001-01-01' });
  await controls.cutOff('documents');
  await diary.refresh();
  expect(await open(await card())).toMatchObject({ path: old.path, isOutdated: true });
  expect(sizes()).toEqual([5000]);
  await controls.clearFaults();
  await diary.refresh();
  expect(sizes()).toEqual([6000]);
  await putCard({ version: 3, size: 7000 });
  await diary.refresh();
  expect(sizes()).toEqual([7000]);
});

test('after a cut download the old copy is marked as old, until Retry brings the new one', async () => {
  await putCard({ size: 5000 });
  diary = await signedIn(STUDENT);
  await putCard({ version: 2, size: 6000 });
  await controls.cutOff('documents');
  await diary.refresh();
  expect(errorOf(await card())).toBe('unreachable');
  await diary.close();
  diary = await launch();
  expect((await diary.read(storedDocument, await card())).isOutdated).toBe(true);
  expect([(await open(await card())).isOutdated, errorOf(await card())]).toEqual([
    true,
    'unreachable',
  ]);
  await controls.clearFaults();
  await diary.documents.download(diary.household.active().id, await card());
  expect([sizes(), errorOf(await card())]).toEqual([[6000], undefined]);
  expect((await diary.read(storedDocument, await card())).isOutdated).toBe(false);
});

test.each([
  ['{"error":"session"}', 'application/json'],
  ['{"error":"session"}', 'application/pdf'],
  ['Session expired', 'text/plain'],
  ['Session expired', 'application/octet-stream'],
])('the error %s as %s never replaces a good copy', async (body, contentType) => {
  await putCard({ size: 5000 });
  diary = await signedIn(STUDENT);
  await controls.answerRaw('documents', { body, contentType });
  await diary.refresh();
  await open(await card());
  expect([sizes(), errorOf(await card())]).toEqual([[5000], 'notADocument']);
  await controls.clearFaults();
  await diary.refresh();
  expect([(await open(await card())).isOutdated, errorOf(await card())]).toEqual([
    false,
    undefined,
  ]);
});

test('an erased record takes its file along, even one that is still arriving', async () => {
  const url = await controls.putDocument('s-1', 'form');
  await serve('s-1', {
    reportCards: [],
    communications: [communication(1, { attachments: [{ name: 'Form.pdf', url }] })],
  });
  diary = await signedIn(STUDENT);
  const { attachments } = await storedCommunication();
  await controls.hold('documents');
  const opening = open(attachments[0]).catch((error) => error.code);
  await eventually(async () => expect(await downloads()).toBe(1));
  await serve('s-1', { communications: [communication(2, { title: 'Other', sender: 'Office' })] });
  await diary.refresh();
  passDays(60);
  await diary.refresh();
  await controls.release();
  expect([await opening, sizes()]).toEqual(['missing', []]);
});

describe('attachments', () => {
  const NAMES = [
    "Circ. 12/2026 l'uscita.pdf",
    '../a.pdf',
    'Form.pdf',
    'Form.pdf',
    '50% è #1?',
    '',
    'Avviso prof.Rossi',
  ];
  let attachments;

  beforeEach(async () => {
    const listed = NAMES.map(async (name, index) => ({
      name,
      url: await controls.putDocument('s-1', `a${index}`, { size: 5000 + index }),
    }));
    const communications = [communication(1, { attachments: await Promise.all(listed) })];
    await serve('s-1', { communications, reportCards: [] });
    diary = await signedIn(STUDENT);
    ({ attachments } = await storedCommunication());
  });

  test('each opens under its own name, inside the profile’s folder, and then offline', async () => {
    expect(sizes()).toEqual([]);
    await Promise.all([...attachments, attachments[0]].map(open));
    expect(await downloads()).toBe(NAMES.length);
    setConnected(false);
    const files = filesUnder(`documents/files/${diary.household.active().id}`);
    const opened = (await Promise.all(attachments.map(open))).map(({ path }) => path.split('/'));
    expect(opened.map(([, ...rest]) => [rest[1], files.get(rest.join('/')).length])).toEqual([
      ["Circ. 12-2026 l'uscita.pdf", 5000],
      ['a.pdf', 5001],
      ['Form.pdf', 5002],
      ['Form.pdf', 5003],
      ['50- è -1-.pdf', 5004],
      ['file.pdf', 5005],
      ['Avviso prof.Rossi.pdf', 5006],
    ]);
  });

  test('one that is replaced at its address opens as the new file online, and as stored offline', async () => {
    await open(attachments[0]);
    await controls.putDocument('s-1', 'a0', { version: 2, size: 7000 });
    setConnected(false);
    await open(attachments[0]);
    expect(sizes()).toEqual([5000]);
    setConnected(true);
    await open(attachments[0]);
    await open(attachments[0]);
    expect([sizes(), await downloads()]).toEqual([[7000], 2]);
  });

  test('Clear cache removes one without asking for it, which a register may record', async () => {
    await open(attachments[0]);
    await controls.clearRequests();
    await diary.clearCache();
    expect([sizes(), await requestsTo('documents')]).toEqual([[], []]);
  });

  test('a stored one opens when the register hangs', async () => {
    const { path } = await open(attachments[0]);
    await controls.hold('documents');
    expect((await open(attachments[0])).path).toBe(path);
  });

  test('three taps make one download, which can be cancelled', async () => {
    await controls.hold('documents');
    const taps = [1, 2, 3].map(() => open(attachments[0]).catch(failureCode));
    await eventually(async () => expect(await downloads()).toBe(1));
    diary.documents.transfers.cancel(diary.household.active().id, attachments[0]);
    expect(await Promise.all(taps)).toEqual(Array(3).fill('cancelled'));
    expect([sizes(), errorOf(attachments[0]), await downloads()]).toEqual([[], undefined, 1]);
  });

  test.each([
    ['offlineDocument', () => setConnected(false)],
    ['notADocument', () => controls.showPortal('documents')],
    ['notADocument', () => controls.answerRaw('documents', { contentType: 'application/pdf' })],
    ['notADocument', () => controls.answerRaw('documents', { body: '<html>', contentType: 'x/y' })],
    ['diskFull', () => (phone.trouble = { kind: 'fullDisk', after: 3 })],
  ])('a download that fails as %s leaves no file, and a retry works', async (code, arrange) => {
    await arrange();
    expect(await open(attachments[0]).catch(failureCode)).toBe(code);
    expect(sizes()).toEqual([]);
    phone.trouble = null;
    setConnected(true);
    await controls.clearFaults();
    await open(attachments[0]);
    expect(sizes()).toEqual([5000]);
  });
});
