// What the screens say of a section's state and its news, and how documents behave under taps.
import { fireEvent, screen } from '@testing-library/react-native/pure';
import { range } from '../../../utils/lists';
import {
  find,
  go,
  openTab,
  press,
  quit,
  see,
  seeNo,
  start,
  startSynced,
  type,
} from '../harness/app';
import { filesUnder, phone } from '../harness/phone';
import {
  controls,
  fillRegisters,
  grade,
  note,
  communication,
  reportCard,
} from '../harness/register';
import { requestsTo, serve, STUDENT } from '../harness/register';
import { eventually, pause } from '../harness/waiting';

beforeEach(fillRegisters);

async function refreshed(sections) {
  await serve('s-1', sections);
  await press('Refresh');
}

test('a section that the school does not use says so, with no error', async () => {
  await controls.leaveUnused('notes');
  await startSynced(STUDENT);
  await openTab('Notes');
  await press('Refresh');
  await see('This school does not share notes here');
  await find('button', 'Refresh', { busy: false });
  await seeNo(/Retry|not updated|Could not update|No notes/);
});

test('dates that cannot be read are named as the cause, and the stored marks stay', async () => {
  const marks = [grade(1, { valueText: '4' }), grade(2, { valueText: '9' })];
  const spoilt = (mark) => ({ ...mark, date: '12/11/2026' });
  await serve('s-1', { grades: marks });
  await startSynced(STUDENT);
  await refreshed({ grades: marks.map(spoilt) });
  await see('The register’s dates could not be read.');
  await seeNo(/Wi-Fi/);
  await refreshed({ grades: [spoilt(marks[0]), marks[1]] });
  await see('Grades: 1 record could not be read, because of its date. Averages may be incomplete.');
  await see('6.50');
});

test('an emptied section says what went and when, and can show it', async () => {
  await startSynced(STUDENT);
  await openTab('Notes');
  await refreshed({ notes: [] });
  await see(/^The register removed 1 note on \w+ \d+ \w+\.$/);
  await seeNo('Note of Giulia');
  await press('Show');
  await see('Note of Giulia');
});

test('a note in view is read even if the app closes there, and an edit says "Changed"', async () => {
  await startSynced(STUDENT);
  await openTab('Notes, 1 unread');
  await eventually(() => expect(screen.getByRole('tab', { name: 'Notes' })).toBeTruthy());
  await quit();
  start();
  await find('tab', 'More, 2 unread');
  expect(screen.getByRole('tab', { name: 'Notes' })).toBeTruthy();
  await refreshed({ notes: [note(1, { text: 'Suspended' })] });
  await openTab('Notes, 1 unread');
  await see('Changed');
});

test('a report card shows its marks as chips, and is new until it has been in view', async () => {
  const marks = [{ subject: 'FISICA', mark: '5' }];
  await serve('s-1', { reportCards: [reportCard(1, { marks })], communications: [] });
  await startSynced(STUDENT);
  await openTab('More, 1 unread');
  await press('Report cards');
  await Promise.all([see('New'), see('Fisica')]);
  expect(screen.getByLabelText(/^5, below/)).toBeTruthy();
  await pause(200);
  await press('Back');
  await eventually(() => expect(screen.getByRole('tab', { name: 'More' })).toBeTruthy());
});

test('communications are found by any of their words, whatever the accents', async () => {
  const others = range(2, 60).map((id) => communication(id, { title: `Menu ${id}` }));
  const trip = communication(1, { date: '2001-01-01', body: 'Gita a Forlì', sender: 'Preside' });
  await serve('s-1', { communications: [trip, ...others] });
  await startSynced(STUDENT);
  go('/communications');
  await type('Search communications', ' "FORLI", preside');
  await see('Trip');
  await seeNo(/Menu/);
  await type('Search communications', '%');
  await see('No communication matches');
});

describe('a document that is slow to download', () => {
  const downloads = () => requestsTo('documents/form', 'GET');

  beforeEach(async () => {
    const attachments = [{ name: 'Form.pdf', url: await controls.putDocument('s-1', 'form') }];
    await serve('s-1', { communications: [communication(1, { attachments })], reportCards: [] });
    await startSynced(STUDENT);
    go('/communications');
    await press('Trip');
    await controls.hold('documents');
    const share = await find('button', 'Share');
    range(1, 3).forEach(() => fireEvent.press(share));
    await eventually(async () => expect(await downloads()).toHaveLength(1));
  });

  test('is handed over once, after three taps', async () => {
    await controls.release();
    await see('Available offline');
    await pause(100);
    expect([phone.shared.length, (await downloads()).length]).toEqual([1, 1]);
  });

  test('opens nothing once the user has left', async () => {
    await press('Back');
    await controls.release();
    await eventually(() => expect(filesUnder('documents').size).toBe(1));
    await pause(100);
    expect(phone.shared).toEqual([]);
  });

  test('can be cancelled, which is no error', async () => {
    await press('Cancel download');
    await see('Downloads when you open it');
    await seeNo(/Retry/);
  });
});
