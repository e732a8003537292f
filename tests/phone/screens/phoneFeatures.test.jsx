import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { Image, Platform, RefreshControl } from 'react-native';
import { PATHS } from '../../../constants/routes';
import { find, go, labelled, press, see, seeNo, startSynced } from '../harness/app';
import { bytesAt } from '../harness/fileSystem';
import { filesUnder, phone, setConnected } from '../harness/phone';
import {
  controls,
  fillRegisters,
  grade,
  communication,
  serve,
  STUDENT,
  topic,
} from '../harness/register';
import { eventually } from '../harness/waiting';

const lastShared = () =>
  eventually(() => expect(phone.shared).toHaveLength(1) ?? phone.shared.pop());

beforeEach(fillRegisters);

test('pull to refresh syncs and spins until it is done, and offline only says so', async () => {
  const control = () => screen.UNSAFE_getAllByType(RefreshControl)[0].props;
  await startSynced(STUDENT);
  await see('Subject of Giulia');
  await controls.addRecord('s-1', 'grades', grade(2, { subject: 'Physics' }));
  await controls.hold('notes');
  act(() => control().onRefresh());
  await see('Physics');
  expect(control().refreshing).toBe(true);
  await controls.release();
  await eventually(() => expect(control().refreshing).toBe(false));

  act(() => setConnected(false));
  phone.requests.length = 0;
  act(() => control().onRefresh());
  await see('You are offline');
  await eventually(() => expect(control().refreshing).toBe(false));
  expect(phone.requests).toEqual([]);
});

test('the share sheet gets a document offline', async () => {
  await startSynced(STUDENT);
  act(() => setConnected(false));
  go(PATHS.reportCards);
  await press('Share');
  const { uri, mimeType, bytes } = await lastShared();
  expect(uri).toMatch(/^file:.*\/Term%20of%20Giulia\.pdf$/);
  expect([mimeType, `${bytes.subarray(0, 4)}`]).toEqual(['application/pdf', '%PDF']);
});

const pickDay = Platform.select({
  async ios(label, date) {
    const picker = await labelled(label);
    act(() => picker.props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
  },
  async android(label, date) {
    await press(label);
    await eventually(() => expect(phone.dialogs).toHaveLength(1));
    phone.dialogs
      .pop()
      .answer({ action: 'dateSetAction', timestamp: date.getTime(), utcOffset: 0 });
  },
});

test('the date picker sets the range to revise, and the share sheet gets its list', async () => {
  const topics = [2, 3, 4].map((day) =>
    topic(day, { date: `2020-03-0${day}`, topic: `Day ${day}` }),
  );
  await serve('s-1', { topics });
  await startSynced(STUDENT);
  go(PATHS.revise('maths'));
  await press('Change what to revise');
  await press('Between two dates', 'radio');
  await see('No topics in this range');
  await pickDay('From', new Date(2020, 2, 3, 0, 10));
  await see('Day 4');
  await pickDay('To', new Date(2020, 2, 3, 23, 50));
  await seeNo('Day 4');
  await press('Share');
  expect((await lastShared()).message.match(/Day \d/g)).toEqual(['Day 3']);
});

test('the platform’s picker changes the average at once', async () => {
  await serve('s-1', {
    grades: [grade(1, { valueText: '4', weight: 3 }), grade(2, { valueText: '8' })],
  });
  await startSynced(STUDENT);
  await see('5.00');
  go(PATHS.settings);
  fireEvent(await labelled('Average method'), 'valueChange', 'simple');
  await press('Back');
  await see('6.00');
  expect(JSON.parse(phone.storage.get('settings')).averageMethod).toBe('simple');
});

test('a picked photo shows, and neither it nor the picker’s copy outlives its removal', async () => {
  await serve('s-1', { reportCards: [] });
  await startSynced(STUDENT);
  phone.photoToPick = 'A photo';
  go(PATHS.profile);
  await press('Personalise');
  await press('Choose photo');
  const [{ props }] = await eventually(() => screen.UNSAFE_getAllByType(Image));
  expect(`${bytesAt(props.source.uri)}`).toBe('A photo');
  await press('Remove photo');
  await eventually(() => expect(filesUnder('documents').size + filesUnder('cache').size).toBe(0));
});

test('a communication whose attachment answers 500 opens and is marked read', async () => {
  const attachments = [{ name: 'Form.pdf', url: await controls.putDocument('s-1', 'form') }];
  await serve('s-1', { communications: [communication(1, { body: 'Bring boots', attachments })] });
  await startSynced(STUDENT);
  await controls.fail('documents');
  go(PATHS.communications);
  await see('1 unread');
  await press('Trip');
  await press('Open, Form.pdf');
  await see('The register is not answering.');
  await see('Bring boots');
  await find('button', 'Retry, Form.pdf');
  await press('Back');
  await see('Trip');
  await seeNo('1 unread');
});

if (Platform.OS === 'android') {
  test('a phone without a viewer says so, and a double tap does not', async () => {
    await startSynced(STUDENT);
    go(PATHS.reportCards);
    phone.hasViewer = false;
    await press('Open document');
    await see(/^No app on this device opens/);
    phone.hasViewer = true;
    await press('Open document');
    await eventually(() => expect(phone.intents).toHaveLength(1));
    await press('Open document');
    await find('button', 'Open document', { busy: false });
    await press('Share');
    await lastShared();
    expect(phone.intents).toHaveLength(1);
    expect(screen.queryByText(/^No app on this device opens/)).toBeNull();
  });
}
