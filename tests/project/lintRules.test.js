import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from '../../scripts/lib/commands.js';

const eslint = new ESLint({ cwd: ROOT });
const findings = async (filePath, code) =>
  (await eslint.lintText(code, { filePath }))[0].messages.map(({ message }) => message).join('\n');

test('imports run one way', async () => {
  const cases = [
    ['data/db/a.js', '../../hooks/a', 'data/ may not import from hooks/.'],
    ['hooks/a.js', '../components/a', 'hooks/ may not import from components/.'],
    ['server/a.js', '../config/a.js', 'server/ may not import from config/.'],
    ['components/a.jsx', '../server/a.js', 'components/ may not import from server/.'],
    ['utils/a.js', '../theme/a.js', 'utils/ may not import from theme/.'],
    ['data/db/a.js', '../../config/a', ''],
  ];
  for (const [file, source, finding] of cases) {
    assert.equal(await findings(file, `export * from '${source}';`), finding);
  }
});

test('code that runs on phones may not use what Hermes lacks', async () => {
  const missing = [
    '[].toSorted()',
    'Map.groupBy([], String)',
    'new Map().values().map(String)',
    'crypto.randomUUID()',
    'new Intl.ListFormat()',
  ];
  for (const code of missing) {
    assert.match(await findings('utils/a.js', code), /Hermes/, code);
    assert.equal(await findings('server/a.js', code), '');
  }
  assert.equal(await findings('utils/a.js', 'Object.values({}).map(String)'), '');
});
