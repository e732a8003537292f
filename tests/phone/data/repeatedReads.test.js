import { sectionStates } from '../../../data/reads/status';
import { signedIn } from '../harness/diary';
import { phone } from '../harness/phone';
import { fillRegisters, STUDENT } from '../harness/register';

const RELEASED = 'Cannot use shared object that was already released';

beforeEach(fillRegisters);

test('opening, signing in and syncing succeed when each read first fails as on Android', async () => {
  const failed = new Set();
  phone.beforeRead = (source) => {
    if (failed.has(source)) return;
    failed.add(source);
    throw new Error(RELEASED);
  };
  const diary = await signedIn(STUDENT);
  const states = await diary.read(sectionStates);
  expect(states.filter(({ errorCode }) => errorCode)).toEqual([]);
  expect(await diary.rows('grades')).toHaveLength(1);
  expect(failed.size).toBeGreaterThan(5);
});

test.each([
  [RELEASED, 2],
  ['disk I/O error', 1],
])('a read that keeps failing with "%s" gives up after %i in all', async (message, tries) => {
  const diary = await signedIn(STUDENT);
  phone.beforeRead = jest.fn(() => {
    throw new Error(message);
  });
  await expect(diary.read(sectionStates)).rejects.toThrow(message);
  expect(phone.beforeRead).toHaveBeenCalledTimes(tries);
});
