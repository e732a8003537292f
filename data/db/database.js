import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createQueue } from '../../utils/queue';
import { createStore } from '../../utils/store';
import { Failure, isDiskFull, logUnexpected } from '../Failure';
import { readAgain } from '../records/readAgain';
import { MIGRATIONS } from './migrations';

const FILE_NAME = 'diary.db';
// Deleted text is overwritten, and no copy of it goes to a temporary file.
const PRAGMAS = `PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;
const RELEASED_TOO_SOON = /shared object that was already released/;
const BOOLEAN_COLUMN = /^(is|has)[A-Z]|^justified$/;

// A parameter without its `$` would silently be null. A list goes in as JSON, for `json_each`.
const bindings = (parameters = {}) =>
  Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      `$${name}`,
      Array.isArray(value) ? JSON.stringify(value) : value,
    ]),
  );

function withBooleans(rows) {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => BOOLEAN_COLUMN.test(column));
  for (const row of rows) {
    for (const column of columns) if (row[column] !== null) row[column] = Boolean(row[column]);
  }
  return rows;
}

// Finalizing a statement that failed fails too. In a browser that would hide the cause, such as a
// full disk, so `runAsync` is not used.
const discard = (statement) => statement.finalizeAsync().catch(() => {});

function statementsOn(connection) {
  // Each call crosses to another thread, so a query is prepared once and kept while it is idle.
  const idle = new Map();

  async function query(source, parameters) {
    const kept = idle.get(source);
    idle.delete(source);
    const statement = kept ?? (await connection.prepareAsync(source));
    try {
      const rows = await (await statement.executeAsync(bindings(parameters))).getAllAsync();
      if (!idle.has(source)) idle.set(source, statement);
      return withBooleans(rows);
    } finally {
      if (idle.get(source) !== statement) await discard(statement);
    }
  }

  // On Android a call can fail once for no reason (expo/expo#48995). A read is safe to repeat.
  const all = (source, parameters) =>
    query(source, parameters).catch((error) => {
      if (!RELEASED_TOO_SOON.test(error.message) || /\bRETURNING\b/.test(source)) throw error;
      return query(source, parameters);
    });

  /** Gives the number of rows changed. */
  async function run(source, parameters) {
    const statement = await connection.prepareAsync(source);
    try {
      return (await statement.executeAsync(bindings(parameters))).changes;
    } finally {
      await discard(statement);
    }
  }

  return {
    all,
    first: async (source, parameters) => (await all(source, parameters))[0] ?? null,
    column: async (source, parameters) =>
      (await all(source, parameters)).map((row) => Object.values(row)[0]),
    run,
    release: () => Promise.all([...idle.values()].map((statement) => statement.finalizeAsync())),
  };
}

async function inTransaction(connection, work) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, a full disk among them.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/** One transaction, so a failure leaves the database as it was. */
async function upgrade(connection, statements, version) {
  const sql = { ...statements, exec: (source) => connection.execAsync(source), changed() {} };
  // Otherwise rebuilding a table would delete the rows that refer to it.
  await sql.exec('PRAGMA foreign_keys = OFF');
  await inTransaction(connection, async () => {
    for (const migrate of MIGRATIONS.slice(version)) await migrate(sql);
    if (version > 0) await readAgain(sql);
    await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  }).catch((error) => {
    if (!version || isDiskFull(error)) throw error;
    logUnexpected(error);
    throw new Failure('upgradeFailed');
  });
  await sql.exec('PRAGMA foreign_keys = ON');
}

/** One connection behind one queue: expo-sqlite's own transaction helpers do not wait their turn. */
export async function openDatabase() {
  const connection = await openDatabaseAsync(FILE_NAME);
  const { release, ...sql } = statementsOn(connection);
  const close = () => release().then(() => connection.closeAsync());
  try {
    await connection.execAsync(PRAGMAS);
    const { user_version: version } = await sql.first('PRAGMA user_version');
    if (version > MIGRATIONS.length) throw new Failure('newerDatabase');
    if (version < MIGRATIONS.length) await upgrade(connection, sql, version);
  } catch (error) {
    await close();
    throw error;
  }
  const enqueue = createQueue();
  const changes = createStore(null);

  /** A transaction. Its work calls `sql.changed(profileId, ...tables)` to have screens read anew. */
  const write = (work, options) =>
    enqueue(async () => {
      const touched = [];
      const changed = (profileId, ...tables) => touched.push({ profileId, tables });
      const result = await inTransaction(connection, () => work({ ...sql, changed }));
      touched.forEach(changes.set);
      return result;
    }, options);

  return {
    read: (work, options) => enqueue(() => work(sql), { ...options, isShared: true }),
    write,
    onChange: changes.subscribe,
    /** Gives the free pages back. They hold no text already, so a lack of room for this is no harm. */
    compact: () => enqueue(() => connection.execAsync('VACUUM')).catch(() => {}),
    close: () => enqueue(close, { isBackground: true }),
  };
}

export const eraseDatabase = () => deleteDatabaseAsync(FILE_NAME);
