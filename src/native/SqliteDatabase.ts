import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import type { Database, SqlValue } from '../services/Database';
import { copyToArrayBuffer } from './copyToArrayBuffer';

/** SQLite names a journal by adding a suffix to this name. */
const FILE_NAME = 'vault.sqlite';
const ARCHIVE_PREFIX = 'archived-';

/** On iOS this must match `RNNitroSQLite_DatabaseLocation` in Info.plist. */
function getDirectoryPath(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support`
    : DocumentDirectoryPath;
}

async function listPaths(namePrefix: string): Promise<string[]> {
  const directoryPath = getDirectoryPath();
  const names = await readdir(directoryPath);
  return names
    .filter(name => name.startsWith(namePrefix))
    .map(name => `${directoryPath}/${name}`);
}

/** Replaces each BLOB column of `row`, an `ArrayBuffer`, with a view of it. */
function convertBlobColumns(row: Record<string, unknown>): unknown {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof ArrayBuffer) {
      row[column] = new Uint8Array(value);
    }
  }
  return row;
}

export class SqliteDatabase implements Database {
  private connection: NitroSQLiteConnection | null = null;
  private isFileChanging = false;

  execute<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const { rows } = this.getConnection().execute(
      sql,
      parameters.map(value =>
        value instanceof Uint8Array ? copyToArrayBuffer(value) : value,
      ),
    );
    return rows._array.map(convertBlobColumns) as Row[];
  }

  archiveFile(): Promise<void> {
    const directoryPath = getDirectoryPath();
    return this.runWhileClosed(() =>
      moveFile(
        `${directoryPath}/${FILE_NAME}`,
        `${directoryPath}/${ARCHIVE_PREFIX}${Date.now()}.sqlite`,
      ),
    );
  }

  async countArchivedFiles(): Promise<number> {
    return (await listPaths(ARCHIVE_PREFIX)).length;
  }

  deleteFiles(): Promise<void> {
    return this.runWhileClosed(async () => {
      const currentPaths = await listPaths(FILE_NAME);
      const archivedPaths = await listPaths(ARCHIVE_PREFIX);
      for (const path of [...currentPaths, ...archivedPaths]) {
        await unlink(path);
      }
    });
  }

  private getConnection(): NitroSQLiteConnection {
    // A connection opened now would keep writing to the removed file.
    if (this.isFileChanging) {
      throw new Error('Database unavailable: isFileChanging=true');
    }
    this.connection ??= open({ name: FILE_NAME });
    return this.connection;
  }

  private async runWhileClosed(changeFile: () => Promise<void>): Promise<void> {
    this.connection?.close();
    this.connection = null;
    this.isFileChanging = true;
    try {
      await changeFile();
    } finally {
      this.isFileChanging = false;
    }
  }
}
