import { Buffer } from 'node:buffer';

import { FakeFiles } from '../../../../dev/fakes/FakeFiles';
import { pickImportFile } from '../pickImportFile';

const ENTRIES = [{ placeName: 'Léa', label: '', value: '0070' }];

function pickFile(name: string, bytes: Uint8Array) {
  const files = new FakeFiles();
  files.fileToPick = { name, bytes };
  return pickImportFile(files);
}

describe('pickImportFile', () => {
  it.each([
    ['codes.csv', '\uFEFFname,code\nLéa,0070'],
    ['codes.txt', 'Léa: 0070'],
  ])('reads %s', async (name, text) => {
    expect(await pickFile(name, Buffer.from(text))).toMatchObject({
      entries: ENTRIES,
    });
  });

  it.each(['latin1', 'utf16le'] as const)('refuses %s text', async encoding => {
    const result = await pickFile(
      'codes.csv',
      Buffer.from('name,code\nLéa,0070', encoding),
    );

    expect(result?.error).toEqual({ reason: 'notUtf8' });
  });

  it('refuses a file over 2 MB', async () => {
    const result = await pickFile('codes.csv', new Uint8Array(2_000_001));

    expect(result?.error).toEqual({ reason: 'tooLarge' });
  });
});
