// expo-sqlite's native module on better-sqlite3, after its Swift source. Its JavaScript is real.
import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { hasSetIn, nativeCall, phone } from './phone';

const MAY_WRITE = /^\s*(COMMIT|VACUUM|CREATE)/i;

/** SQLite answers a full disk by undoing either the statement or the whole transaction. */
function beforeStatement(connection, writes) {
  try {
    nativeCall({ writes });
  } catch (error) {
    if (connection.inTransaction && hasSetIn('fullDisk') && phone.trouble.after % 2) {
      connection.exec('ROLLBACK');
    }
    throw error;
  }
}

class NativeStatement {
  unread = null;

  async runAsync(database, values) {
    const { statement, names } = this.usableOn(database);
    beforeStatement(database.connection, !statement.readonly);
    if (statement.readonly) phone.beforeRead(statement.source);
    // A parameter that is not given, or is given without its `$`, is null.
    const bound = Object.fromEntries(names.map((name) => [name.slice(1), values[name] ?? null]));
    if (!statement.reader) {
      const { changes, lastInsertRowid } = statement.run(bound);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    const [first, ...rest] = statement.raw().all(bound);
    this.unread = first ? rest : null;
    return { changes: 0, lastInsertRowId: 0, firstRowValues: first ?? [] };
  }

  async stepAsync(database) {
    const row = this.usableOn(database).unread?.shift();
    if (!row) this.unread = null;
    return row ?? null;
  }

  async getAllAsync(database) {
    const rows = this.usableOn(database).unread ?? [];
    this.unread = null;
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  }

  async resetAsync(database) {
    this.usableOn(database).unread = null;
  }

  async finalizeAsync(database) {
    database.statements.delete(this.usableOn(database));
  }

  usableOn(database) {
    if (!database.connection.open || !database.statements.has(this)) {
      throw new Error('Access to closed resource');
    }
    return this;
  }
}

class NativeDatabase {
  statements = new Set();

  constructor(path) {
    if (phone.database?.open) throw new Error('The app opened a second connection');
    this.connection = phone.database = new globalThis.host.Database(path);
  }

  async initAsync() {
    // better-sqlite3 turns foreign keys on, and a phone does not. No test cuts the power.
    this.connection.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF;');
    try {
      this.connection.exec('PRAGMA synchronous = OFF');
    } catch {
      // A damaged file shows at the app's first statement, as on a phone.
    }
  }

  async execAsync(source) {
    beforeStatement(this.connection, MAY_WRITE.test(source));
    if (/VACUUM/i.test(source) && [...this.statements].some((each) => each.unread)) {
      throw new Error('cannot VACUUM - SQL statements in progress');
    }
    this.connection.exec(source);
  }

  async prepareAsync(target, source) {
    target.statement = this.connection.prepare(source);
    target.names = source.match(/\$\w+/g) ?? [];
    this.statements.add(target);
  }

  async isInTransactionAsync() {
    return this.connection.inTransaction;
  }

  async closeAsync() {
    this.connection.close();
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return dirname(phone.databasePath);
  },
  async ensureDatabasePathExistsAsync() {},
  async deleteDatabaseAsync(path) {
    if (phone.database?.open) throw new Error('Unable to delete a database that is open');
    rmSync(path);
  },
};
