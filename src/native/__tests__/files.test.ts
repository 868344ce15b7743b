import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import fs from 'node:fs';

import { files } from '../files/files';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeFileSystem'));
jest.mock('react-native-quick-base64', () => require('./nodeBase64'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const pickMock = pick as jest.Mock;
const saveMock = saveDocuments as jest.Mock;

const SMALL_FILE = { name: 'a.doorpin', bytes: Uint8Array.of(1, 2, 3) };
/** Spans three chunks, whose boundaries fall inside the repeated pattern. */
const LARGE_CONTENT = Buffer.alloc(4_500_001, 'pattern');

/** Imports a file as iOS does, into the temporary directory. */
function mockPickedFile(content: Uint8Array, size: number | null) {
  const inboxPath = `${TemporaryDirectoryPath}/app.doorpin-Inbox`;
  fs.mkdirSync(inboxPath);
  fs.writeFileSync(`${inboxPath}/Léa #1.csv`, content);
  const uri = `file://${inboxPath}/L%C3%A9a%20%231.csv`;
  pickMock.mockResolvedValue([{ uri, name: 'Léa #1.csv', size }]);
}

it('reads a picked file whose URI is percent-encoded', async () => {
  mockPickedFile(SMALL_FILE.bytes, 3);

  expect(await files.pickFile(3)).toEqual({
    name: 'Léa #1.csv',
    bytes: Uint8Array.of(1, 2, 3),
  });
});

it('reads a file of several chunks', async () => {
  mockPickedFile(LARGE_CONTENT, null);

  const file = await files.pickFile(5_000_000);

  expect(LARGE_CONTENT.equals(file!.bytes)).toBe(true);
});

it.each([3, null])('refuses an oversized file with size=%s', async size => {
  mockPickedFile(SMALL_FILE.bytes, size);

  await expect(files.pickFile(2)).rejects.toThrow(
    'File too large: expected at most 2 bytes, got 3',
  );
});

it('deletes the copies of a picked file', async () => {
  mockPickedFile(SMALL_FILE.bytes, 3);

  await files.pickFile(3);

  expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual([]);
});

it('resolves null when picking is cancelled', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickFile(3)).toBeNull();
});

it('hands a file of several chunks to the save dialog', async () => {
  let savedContent = Buffer.alloc(0);
  saveMock.mockImplementation(async ({ sourceUris: [uri] }) => {
    savedContent = fs.readFileSync(decodeURI(uri.replace('file://', '')));
    return [{ error: null }];
  });

  await files.saveFile({ name: 'a b.doorpin', bytes: LARGE_CONTENT });

  expect(savedContent.equals(LARGE_CONTENT)).toBe(true);
});

it('deletes the temporary file when saving is cancelled', async () => {
  saveMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.saveFile(SMALL_FILE)).toBe('cancelled');
  expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual([]);
});

it('rejects when the save dialog resolves with an error', async () => {
  saveMock.mockResolvedValue([{ error: 'No data was copied' }]);

  await expect(files.saveFile(SMALL_FILE)).rejects.toThrow(
    'No data was copied',
  );
});
