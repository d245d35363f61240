import Sqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit';

/** One in-memory database for each path, which outlasts its connections as a file does. */
const getDatabase = memoize((_path: string) => new Sqlite(':memory:'));

class NativeStatement {
  statement;
  remainingRows = [];

  async runAsync(_database, parametersByIndex) {
    const parameters = Object.values(parametersByIndex);
    if (!this.statement.reader) return { ...this.statement.run(parameters), firstRowValues: [] };

    const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(parameters);
    this.remainingRows = remainingRows;
    return { changes: 0, firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

class NativeDatabase {
  constructor(private readonly path: string) {}

  async initAsync() {}

  async execAsync(sql: string) {
    getDatabase(this.path).exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = getDatabase(this.path).prepare(sql);
  }
}

/** Replaces the native module under expo-sqlite's JavaScript. */
export const sqliteModuleMock = {
  defaultDatabaseDirectory: '/files/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
