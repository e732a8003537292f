// A screen reads again when a write changes one of its read's `tables`. One that is left out of
// them leaves the screen out of date.
import { readFiles } from '../../../data/readFiles';
import { nameOfRead } from '../../../data/readNames';
import { mondayOf } from '../../../utils/days';
import { searchWords } from '../../../utils/search';
import { signedIn } from '../harness/diary';
import { phone } from '../harness/phone';
import { OTHER_SCHOOL, PARENT } from '../harness/register';

const READS = readFiles
  .keys()
  .flatMap((file) => Object.values(readFiles(file)))
  .filter((exported) => exported?.load);

/** The tables that SQLite opens to run a statement, or whose indexes it does. */
function tablesOpenedBy(source) {
  const tableAt = phone.database.prepare('SELECT tbl_name FROM sqlite_master WHERE rootpage = ?');
  return phone.database
    .prepare(`EXPLAIN ${source.replace(/\$\w+/g, '?')}`)
    .all((source.match(/\$\w+/g) ?? []).map(() => null))
    .filter(({ opcode }) => ['OpenRead', 'ReopenIdx'].includes(opcode))
    .map(({ p2: page }) => tableAt.pluck().get(page));
}

/** Parameters for every read, from a lesson of the stored year. A read with a new one adds it. */
async function parametersFor(diary) {
  const lessons = (await diary.rows('topics')).filter(
    ({ topic, subjectKey }) => topic && subjectKey,
  );
  const { key, date, hour, subjectKey, topic } = lessons[Math.floor(lessons.length / 2)];
  const [homework] = await diary.rows('homework');
  const [communication] = await diary.rows('communications');
  const days = { date, today: date, from: date, to: date, day: date, monday: mondayOf(date) };
  const common = {
    ...days,
    hour,
    subjectKey,
    words: searchWords(topic),
    section: 'homework',
    limit: 50,
  };
  const keys = [key, homework?.key, communication?.key].filter(Boolean);
  return keys.map((each) => ({ ...common, key: each, keys }));
}

test.each([PARENT, OTHER_SCHOOL])(
  'every read lists the tables that its SQL opens, on the year of $schoolCode',
  async (credentials) => {
    const diary = await signedIn(credentials);
    const parameters = await parametersFor(diary);
    const tables = phone.database.prepare('SELECT tbl_name FROM sqlite_master').pluck().all();
    const faults = [];
    for (const read of READS) {
      const sources = new Set();
      phone.beforeRead = (source) => sources.add(source);
      const fault = (text) => faults.push(`${nameOfRead(read)} ${text}`);
      for (const each of parameters) {
        await diary.read(read, each).catch(({ message }) => fault(`fails: ${message}`));
      }
      if (!sources.size) fault('runs no SQL with these parameters');
      for (const table of new Set([...sources].flatMap(tablesOpenedBy))) {
        if (!read.tables.includes(table)) fault(`does not list ${table}`);
      }
      for (const table of read.tables) if (!tables.includes(table)) fault(`lists unknown ${table}`);
    }
    expect(READS.map(nameOfRead)).toContain('status/newsCounts');
    expect(faults).toEqual([]);
  },
);
