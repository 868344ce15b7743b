import { Platform } from 'react-native';
import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { open } from 'react-native-nitro-sqlite';

import { SqliteDatabase } from '../SqliteDatabase';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  LibraryDirectoryPath: '/Library',
  moveFile: jest.fn(),
  readdir: async () => [
    'archived-1.sqlite',
    'datastore',
    'vault.sqlite',
    'vault.sqlite-journal',
  ],
  unlink: jest.fn(),
}));

const connection = { close: jest.fn(), execute: jest.fn() };
let database: SqliteDatabase;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  (open as jest.Mock).mockReturnValue(connection);
  connection.execute.mockReturnValue({ rows: { _array: [] } });
  database = new SqliteDatabase();
});

it('shares one connection between statements', () => {
  database.execute('SELECT 1');
  database.execute('SELECT 2');

  expect(jest.mocked(open).mock.calls).toEqual([[{ name: 'vault.sqlite' }]]);
});

it('binds only the range of a view', () => {
  database.execute('SELECT ?', [Uint8Array.of(1, 2, 3, 4).subarray(1, 3)]);

  const [, [buffer]] = connection.execute.mock.lastCall;
  expect(new Uint8Array(buffer)).toEqual(Uint8Array.of(2, 3));
});

it('returns a BLOB column as bytes', () => {
  connection.execute.mockReturnValue({
    rows: { _array: [{ id: 'a', blob: Uint8Array.of(1, 2).buffer }] },
  });

  expect(database.execute('SELECT id, blob FROM records')).toEqual([
    { id: 'a', blob: Uint8Array.of(1, 2) },
  ]);
});

it.each([
  ['android', '/files'],
  ['ios', '/Library/Application Support'],
] as const)(
  'on %s archives the file within %s',
  async (platform, directory) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await database.archiveFile();

    expect(moveFile).toHaveBeenCalledWith(
      `${directory}/vault.sqlite`,
      `${directory}/archived-1799401260000.sqlite`,
    );
  },
);

it('counts only archived files', async () => {
  expect(await database.countArchivedFiles()).toBe(1);
});

it('deletes the file, its journal and the archives, and nothing else', async () => {
  await database.deleteFiles();

  expect(jest.mocked(unlink).mock.calls.flat()).toEqual([
    '/files/vault.sqlite',
    '/files/vault.sqlite-journal',
    '/files/archived-1.sqlite',
  ]);
});

it('refuses a statement while the file is being deleted', async () => {
  const deletion = database.deleteFiles();

  expect(() => database.execute('SELECT 1')).toThrow('isFileChanging=true');
  await deletion;
});

it('reopens the file after a failed archive', async () => {
  database.execute('SELECT 1');
  jest.mocked(moveFile).mockRejectedValueOnce(new Error('EIO'));
  await expect(database.archiveFile()).rejects.toThrow('EIO');

  database.execute('SELECT 1');

  expect(open).toHaveBeenCalledTimes(2);
});
