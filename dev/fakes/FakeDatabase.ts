import type { Database as SqlJsDatabase, SqlJsStatic, Statement } from 'sql.js';

import { Emitter } from '../../src/core/events/Emitter';
import { ValueStore } from '../../src/core/events/ValueStore';
import type { Database, SqlValue } from '../../src/services/Database';
import type { FakeDisk } from './FakeDisk';

const WRITE_STATEMENT_PATTERN = /^\s*(CREATE|INSERT|REPLACE|UPDATE|DELETE)\b/;

/** `getAsObject` would decode the column names again for every row. */
function readRows(statement: Statement): Record<string, SqlValue>[] {
  const columnNames = statement.getColumnNames();
  const rows: Record<string, SqlValue>[] = [];
  while (statement.step()) {
    const values = statement.get();
    const row: Record<string, SqlValue> = {};
    for (let index = 0; index < values.length; index++) {
      row[columnNames[index]] = values[index];
    }
    rows.push(row);
  }
  return rows;
}

/** Real SQLite through sql.js. */
export class FakeDatabase implements Database {
  /** Makes every write statement fail. */
  readonly isDiskFull = new ValueStore(false);
  readonly writes = new Emitter();
  readonly archivedFiles: ValueStore<Uint8Array[]>;
  private readonly file: ValueStore<Uint8Array | null>;
  private connection: SqlJsDatabase | null = null;

  constructor(
    disk: FakeDisk,
    private readonly sqlJs: SqlJsStatic,
  ) {
    this.file = disk.createStore<Uint8Array | null>('database.file', null);
    this.archivedFiles = disk.createStore<Uint8Array[]>('database.archive', []);
  }

  execute<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      if (this.isDiskFull.getValue()) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      this.writes.emit();
    }
    const statement = this.getConnection().prepare(sql, parameters);
    try {
      return readRows(statement) as Row[];
    } finally {
      statement.free();
    }
  }

  async archiveFile(): Promise<void> {
    const bytes = this.flushFile();
    this.archivedFiles.setValue([...this.archivedFiles.getValue(), bytes]);
    this.replaceFile(null);
  }

  async countArchivedFiles(): Promise<number> {
    return this.archivedFiles.getValue().length;
  }

  async deleteFiles(): Promise<void> {
    this.replaceFile(null);
    this.archivedFiles.setValue([]);
  }

  /** Writes the database file to the disk and returns its bytes. */
  flushFile(): Uint8Array {
    // `export` reopens the connection, which resets its pragmas.
    const [pragma] = this.execute<{ secure_delete: number }>(
      'PRAGMA secure_delete',
    );
    const bytes = this.getConnection().export();
    this.execute(`PRAGMA secure_delete = ${pragma.secure_delete}`);
    this.file.setValue(bytes);
    return bytes;
  }

  /** Closes the connection; the next statement opens `bytes`. */
  replaceFile(bytes: Uint8Array | null): void {
    this.connection?.close();
    this.connection = null;
    this.file.setValue(bytes);
  }

  private getConnection(): SqlJsDatabase {
    this.connection ??= new this.sqlJs.Database(
      new Uint8Array(this.file.getValue() ?? []),
    );
    return this.connection;
  }
}
