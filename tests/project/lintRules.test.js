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

test('a component holds no words of its own', async () => {
  const inComponent = (jsx) =>
    findings(
      'components/A.jsx',
      `export const A = ({ a, B, metaLine }) => metaLine(a, B, (${jsx}));`,
    );
  const worded = [
    '<B>no marks</B>',
    '<B title="saved" />',
    '<B aria-label={`${a} left`} />',
    "<B>{a ? a + ' days' : null}</B>",
    "<B hint={a ?? 'none'} />",
    "metaLine(a, 'late')",
    "{ done: 'All done' }",
  ];
  for (const jsx of worded) assert.match(await inComponent(jsx), /^Words belong in/, jsx);
  const wordless = [
    '<B icon="menu-book" variant="plain" key={`usual ${a}`} />',
    "<B title={a === 'Enter' ? a.one : `${a.two} · 6`} />",
    "new Error('Say which one')",
  ];
  for (const jsx of wordless) assert.equal(await inComponent(jsx), '', jsx);
});

test('a component imports no single language', async () => {
  const code = "export { COMMON } from '../constants/labels/en/common';";
  assert.match(await findings('components/a.js', code), /useWording/);
});
