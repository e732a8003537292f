import fc from 'fast-check';
import { SECTION_NAMES } from '../../../contract/sections';
import { signedIn } from '../harness/diary';
import { controls, eachSection, fillRegister, grade, serve, STUDENT } from '../harness/register';

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud83d',
    'a\udc00',
    '#0',
    '´',
    1e21,
    -0,
    '0000-01-01',
    '9999-12-31',
  ),
);

test('whatever a field holds, its section is stored, and stored the same a second time', async () => {
  await fillRegister('s-1', 'Giulia');
  await serve('s-1', { grades: [grade(1, { weight: 1, valueNumeric: 7, comment: 'Good' })] });
  await controls.editRecord('s-1', 'reportCards', 1, { documentUrl: null });
  const diary = await signedIn(STUDENT);
  const originals = await eachSection(async (name) => (await controls.listRecords('s-1', name))[0]);
  const changed = new Set();
  diary.db.onChange(({ tables }) => tables.forEach((table) => changed.add(table)));

  for (const [seed, section] of SECTION_NAMES.entries()) {
    const original = originals[section];
    const fields = Object.keys(original).filter((name) => name !== 'documentUrl');
    const oddRecord = fc
      .tuple(fc.constantFrom(...fields), oddValue)
      .map(([field, value]) => ({ ...original, [field]: value }));
    const records = [original, ...fc.sample(oddRecord, { seed, numRuns: 600 })];
    await controls.answerRaw(section, { body: JSON.stringify(records) });
    await diary.refresh();
    expect(await diary.stateOf(section)).toMatchObject({ errorCode: null });
    const rows = await diary.rows(section);
    expect(rows.length).toBeGreaterThan(20);
    changed.clear();
    await controls.answerRaw(section, { body: JSON.stringify(records.reverse()) });
    await diary.refresh();
    expect(await diary.rows(section)).toEqual(rows);
    expect([...changed]).toEqual(['syncStates']);
    // What the screens get back must name the row again, or its tick would never hold.
    const [found] = await diary.db.read((sql) =>
      sql.column(
        `SELECT count(*) FROM ${section} WHERE key IN (SELECT value FROM json_each($keys))`,
        {
          keys: rows.map(({ key }) => key),
        },
      ),
    );
    expect(found).toBe(rows.length);
  }
});
