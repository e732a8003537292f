// On both platforms: Android reports a body that was cut off as a success, and iOS does not.
import { signedIn } from '../harness/diary';
import { filesUnder } from '../harness/phone';
import { controls, eachSection, fillRegister, STUDENT } from '../harness/register';

describe.each(['showPortal', 'cutOff'])('%s', (fault) => {
  test.each(['sections', 'documents'])('on %s leaves the old rows and files', async (target) => {
    await fillRegister('s-1', 'Giulia');
    const diary = await signedIn(STUDENT);
    const content = async () => [await eachSection(diary.rows), filesUnder('documents')];
    const before = await content();
    await controls.putDocument('s-1', 'card-of-Giulia', { version: 2 });
    await controls[fault](target);
    await diary.refresh();
    expect(await content()).toEqual(before);
    const failures = (await diary.rows('syncStates')).filter(({ errorCode }) => errorCode);
    const failedFiles = Object.values(diary.documents.transfers.states.get()).filter(Boolean);
    expect([failures.length, failedFiles.length]).toEqual(target === 'sections' ? [7, 0] : [0, 1]);
  });
});
