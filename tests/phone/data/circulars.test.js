import { setAllSeen, setSeen } from '../../../data/db/flags';
import { newsCounts } from '../../../data/reads/status';
import { signedIn } from '../harness/diary';
import { communication, controls, fillRegisters, serve } from '../harness/register';
import { OTHER_SCHOOL, PARENT, STUDENT } from '../harness/register';

const section = 'communications';
const copyFor = (student, fields) =>
  communication(`copy of ${student}`, {
    body: 'We leave at seven.',
    attachments: [{ name: 'Trip.pdf', url: `/students/${student}/documents/trip` }],
    ...fields,
  });
const send = (student, fields) =>
  serve(student, { communications: [copyFor(student.slice(-3), fields)] });

let diary;
const unread = () =>
  Promise.all(
    diary.profiles().map(async ({ id }) => (await diary.read(newsCounts, {}, id))[section]),
  );

async function open(place) {
  const { id } = diary.profiles()[place];
  await diary.write(setSeen, { section, records: await diary.rows(section, id) }, id);
}

beforeEach(async () => {
  await fillRegisters();
  await Promise.all(['s-1', 's-2', 'DEMO02/s-1'].map((student) => send(student)));
  diary = await signedIn(PARENT);
});

test('a circular is read for a sibling, but not for another school or a student’s own account', async () => {
  await diary.add(OTHER_SCHOOL);
  await diary.add(STUDENT);
  const refreshed = [];
  diary.db.onChange(({ profileId }) => refreshed.push(profileId));
  const who = diary.profiles().map(({ studentName, account }) => studentName[0] + account.role);
  expect(who).toEqual(['Gparent', 'Gstudent', 'Mparent', 'Sparent']);
  await open(2);
  expect(await unread()).toEqual([0, 1, 0, 1]);
  expect(refreshed).toContain(diary.profiles()[0].id);
});

test('what a student reads in her own account stays unread for the parent', async () => {
  await diary.add(STUDENT);
  await open(1);
  expect(await unread()).toEqual([1, 0, 1]);
});

test('“Mark all as read” reads the siblings’ copies, and nothing else of theirs', async () => {
  await controls.addRecord('s-2', section, copyFor('s-2', { id: 2, body: 'We leave at eight.' }));
  await diary.sync.syncEveryone();
  await diary.write(setAllSeen, { section });
  expect(await unread()).toEqual([0, 1]);
});

test('a copy that arrives after the first was read is read, until the school edits both', async () => {
  await send('s-1', { title: 'Strike' });
  await diary.sync.syncEveryone();
  await open(0);
  expect(await unread()).toEqual([0, 1]);
  await send('s-2', { title: 'Strike' });
  await diary.sync.syncEveryone();
  expect(await unread()).toEqual([0, 0]);

  await Promise.all(['s-1', 's-2'].map((student) => send(student, { title: 'No strike' })));
  await diary.sync.syncEveryone();
  expect(await unread()).toEqual([1, 1]);
});
