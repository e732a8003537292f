// The tabs behind the chosen one are drawn before their first visit.
import { screen } from '@testing-library/react-native/pure';
import { AccessibilityInfo } from 'react-native';
import { find, openTab, press, see, startSynced } from '../harness/app';
import { phone } from '../harness/phone';
import { controls, fillRegisters, note, PARENT, STUDENT } from '../harness/register';
import { eventually, pause } from '../harness/waiting';

const LONGER_THAN_SETTLING_MS = 400;

const drawn = (text) => screen.queryAllByText(text, { includeHiddenElements: true });
const isDrawn = (text) => eventually(() => expect(drawn(text)).not.toHaveLength(0));

beforeEach(fillRegisters);

test('what a tab drew ahead is hidden, and is seen only once the user goes there', async () => {
  const seenCount = () => phone.database.prepare('SELECT count(*) FROM flags').pluck().get();
  await startSynced(STUDENT);
  await controls.addRecord('s-1', 'notes', note(2, { text: 'Late again' }));
  await press('Refresh');
  await isDrawn('Late again');
  await pause(LONGER_THAN_SETTLING_MS);
  expect(screen.queryByText('Late again')).toBeNull();
  expect(seenCount()).toBe(0);

  await openTab('Notes');
  await see('Late again');
  await eventually(() => expect(seenCount()).toBe(2));
});

test('a screen reader hears of a tab’s failure when the user goes there', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const heard = () => announce.mock.calls.filter(([message]) => /not updated/.test(message));
  await startSynced(STUDENT);
  await controls.fail('notes', { status: 404 });
  await press('Refresh');
  await isDrawn(/not updated/);
  await pause(LONGER_THAN_SETTLING_MS);
  expect(heard()).toEqual([]);

  await openTab('Notes');
  await eventually(() => expect(heard()).toHaveLength(1));
});

test('after a switch, no tab holds anything of the other child', async () => {
  await startSynced(PARENT);
  await isDrawn('Note of Giulia');
  await press('Switch profile');
  await press('Marco Conti');
  await find('button', 'Switch profile, Marco Conti');
  expect(drawn(/of Giulia/)).toHaveLength(0);
  await isDrawn('Note of Marco');
});
