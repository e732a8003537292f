import { inspect } from 'node:util';
import { allReportCards } from '../../../data/reads/documents';
import { afterThisTest } from '../harness/cleanups';
import { launch, settle, signedIn } from '../harness/diary';
import { everythingStored, phone } from '../harness/phone';
import {
  backendUrl,
  controls,
  fillRegisters,
  reportCard,
  serve,
  STUDENT,
} from '../harness/register';

beforeEach(fillRegisters);

test('the password is in the keychain and the sign-in’s body, and nowhere else', async () => {
  const password = 'MARKER-7f3a';
  const credentials = { ...STUDENT, password };
  const diary = await launch();
  const errors = [];
  const attempt = (change) => diary.add({ ...credentials, ...change }).catch((e) => errors.push(e));
  await attempt();
  await attempt({ schoolCode: 'NOWHERE' });
  await controls.answerRaw('signIn', { body: `Cannot read ${password}`, times: 1 });
  await attempt();
  await controls.changePassword('student', password);
  phone.trouble = { kind: 'fullDisk', after: 4 };
  await attempt();
  phone.trouble = null;
  await diary.add(credentials);
  await controls.expireTokens();
  await diary.refresh();
  await controls.changePassword('student', 'another');
  await diary.refresh();

  expect(errors).toHaveLength(4);
  const [token] = [...phone.keychain]
    .filter(([key]) => key.endsWith('token'))
    .map(([, value]) => value);
  expect([...phone.keychain.values()]).toContain(password);
  const seen = [errors, phone.consoleLines, diary.household.state.get()];
  const sent = phone.requests.map((each) => (/login$/.test(each.url) ? each.headers : each));
  expect(
    everythingStored() + inspect([seen, sent], { depth: 9, maxArrayLength: null }),
  ).not.toContain(password);
  expect(everythingStored()).not.toContain(token);
});

async function startOtherHost() {
  const received = [];
  const server = globalThis.host.createServer(({ url, headers }, response) => {
    received.push({ url, headers });
    if (url === '/moved') response.writeHead(302, { location: '/card.pdf' }).end();
    else if (url === '/locked') response.writeHead(401).end();
    else response.writeHead(200, { 'content-type': 'application/pdf' }).end('%PDF-1.7 elsewhere');
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  afterThisTest(() => server.close().closeAllConnections());
  return { received, origin: `http://127.0.0.1:${server.address().port}` };
}

test('only the backend and the documents’ addresses are called, and the token goes to the backend alone', async () => {
  const { origin, received } = await startOtherHost();
  const ours = await controls.putDocument('s-1', 'ours');
  const addresses = {
    [ours]: 'opened',
    [backendUrl + ours]: 'opened',
    [`${origin}/card.pdf`]: 'opened',
    [`${origin.slice('http:'.length)}/card.pdf`]: 'opened',
    [`${origin}/moved`]: 'opened',
    [`${origin}/locked`]: 'forbidden',
    [`file://${phone.databasePath}`]: 'missing',
    'data:application/pdf,text': 'missing',
  };
  const reportCards = Object.keys(addresses).map((documentUrl, id) =>
    reportCard(id, { documentUrl }),
  );
  await serve('s-1', { reportCards });
  const diary = await signedIn(STUDENT);
  await diary.start();
  await settle(diary);
  for (const { document } of await diary.read(allReportCards)) {
    const opening = diary.documents.obtain(diary.household.active().id, document);
    expect(
      await opening.then(
        () => 'opened',
        ({ code }) => code,
      ),
    ).toBe(addresses[document.url]);
  }

  const origins = phone.requests.map(({ url }) => url.split('/', 3).join('/'));
  expect(new Set(origins)).toEqual(new Set([backendUrl, origin]));
  expect(new Set(received.map(({ url }) => url))).toEqual(
    new Set(['/card.pdf', '/moved', '/locked']),
  );
  expect(JSON.stringify(received)).not.toMatch(/authorization|cookie|referer/i);
  expect(phone.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  for (const { url, credentials, redirect, headers } of phone.requests) {
    expect([credentials, headers['Cache-Control']]).toEqual(['omit', 'no-store']);
    // A redirect would carry the token or the password on.
    if (url.startsWith(backendUrl)) expect(redirect).toBe('error');
  }
});

test('a release build sends nothing to an address that is not https', async () => {
  const diary = await launch();
  globalThis.__DEV__ = false;
  afterThisTest(() => (globalThis.__DEV__ = true));
  await expect(diary.add(STUDENT)).rejects.toMatchObject({ code: 'noBackend' });
  expect(phone.requests).toEqual([]);
});
