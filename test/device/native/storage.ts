// After SQLiteModule.kt and .swift, and SecureStoreModule.kt and .swift.
import fs from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { folders, nativeBytes, phone } from './phone';

class NativeStatement {
  /** Like `sqlite3_step`, one step past the end runs the statement again. */
  step() {
    this.rows ??= [...this.statement.all(...this.values)];
    const row = this.rows.shift();
    if (!row) this.rows = null;
    return (
      row &&
      Array.from(row, value =>
        ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value
      )
    );
  }
  async runAsync(_, values, blobs) {
    Object.values(blobs).forEach(nativeBytes);
    this.values = Object.values({ ...values, ...blobs });
    try {
      return { firstRowValues: this.step() ?? [] };
    } catch (error) {
      throw (this.error = error);
    }
  }
  async getAllAsync() {
    const rows = [];
    for (let row = this.step(); row; row = this.step()) rows.push(row);
    return rows;
  }
  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }
  /** `sqlite3_finalize` repeats the error of a failed step. */
  async finalizeAsync() {
    if (this.error) throw this.error;
  }
}

class NativeDatabase {
  constructor(path) {
    this.database = new DatabaseSync(path, {
      returnArrays: true,
      enableForeignKeyConstraints: false
    });
  }
  async initAsync() {}
  async prepareAsync(native, source) {
    native.statement = this.database.prepare(source);
  }
  async closeAsync() {
    this.database.close();
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: `${folders.documents}/SQLite`,
  ensureDatabasePathExistsAsync: async path =>
    fs.mkdirSync(dirname(path), { recursive: true })
};

function keychain() {
  if (phone.keychainLocked) throw new Error('User interaction is not allowed');
  return phone.keychain;
}

export const ExpoSecureStore = {
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async key => keychain().get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) =>
    void keychain().set(key, { value, options })
};
