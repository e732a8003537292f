import { searchableText } from '../../utils/search';
import { FINGERPRINTS, updateRecords } from '../db/records';
import { storeRows } from '../db/rows';
import { SECTIONS } from '../sections';
import { readSent } from './readSent';

async function readSectionAgain(sql, profileId, section) {
  const stored = await sql.all(
    `SELECT * FROM records WHERE profileId = $profileId AND section = $section AND sent IS NOT NULL`,
    { profileId, section: section.name },
  );
  const records = stored
    .map((record) => ({ ...record, ...readSent(section, JSON.parse(record.sent)) }))
    .filter((record) => record.row);
  await updateRecords(sql, profileId, section.name, FINGERPRINTS, records);
  await storeRows(
    sql,
    profileId,
    section,
    records.filter((record) => record.isShown),
  );
}

async function foldNotesAgain(sql) {
  const notes = await sql.column('SELECT DISTINCT note FROM annotations');
  await sql.run(
    `WITH folded (note, search) AS MATERIALIZED (SELECT value ->> 0, value ->> 1 FROM json_each($notes))
     UPDATE annotations SET search = folded.search FROM folded WHERE annotations.note = folded.note`,
    { notes: notes.map((note) => [note, searchableText([note])]) },
  );
}

/**
 * Ends each upgrade. What the register sent is read anew, so a better reading reaches past years
 * too, and each section is fetched again, since the last reading may have left records out.
 */
export async function readAgain(sql) {
  for (const profileId of await sql.column('SELECT id FROM profiles')) {
    for (const section of SECTIONS) await readSectionAgain(sql, profileId, section);
  }
  await foldNotesAgain(sql);
  await sql.run('UPDATE syncStates SET etag = NULL, hash = NULL');
}
