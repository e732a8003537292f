import { fireEvent } from '@testing-library/react-native/pure';
import { find, labelled, openTab, press, quit, see, start, startSynced } from '../harness/app';
import { STUDENT } from '../harness/register';

let mockLanguages;
jest.mock('expo-localization', () => ({
  useLocales: () => mockLanguages.map((languageCode) => ({ languageCode })),
}));

test('the app takes the first of the phone’s languages that it has', async () => {
  mockLanguages = ['ro', 'it', 'en'];
  start();
  await press('Aggiungi account');
  await find('radio', 'Genitore');
  await press('Aggiungi account');
  await see('Inserisci la password');
});

test('Language overrides the phone’s at once, and on the next launch', async () => {
  mockLanguages = ['en'];
  await startSynced(STUDENT);
  await openTab('More');
  await press('Settings');
  fireEvent(await labelled('Language'), 'valueChange', 'it');
  await press('Indietro');
  await openTab('Voti');
  await see('Media generale');
  await quit();
  start();
  await find('tab', 'Voti');
});
