import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickImages } from '../images/pickImages';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeFileSystem'));
jest.mock('react-native-quick-base64', () => require('./nodeBase64'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchMock = jest.mocked(launchImageLibrary);

it('resolves the bytes of at most maxCount images', async () => {
  launchMock.mockResolvedValue({
    assets: [{ base64: 'AQ==' }, { base64: 'Ag==' }, { base64: 'Aw==' }],
  });

  expect(await pickImages(2)).toEqual([Uint8Array.of(1), Uint8Array.of(2)]);
});

it('resolves no image on cancel', async () => {
  launchMock.mockResolvedValue({ didCancel: true });

  expect(await pickImages(2)).toEqual([]);
});

it('rejects when the picker reports an error', async () => {
  launchMock.mockResolvedValue({ errorCode: 'others' });

  await expect(pickImages(2)).rejects.toThrow('errorCode=others');
});

it.each([{ assets: [] }, { errorCode: 'others' as const }])(
  'deletes only the picker’s temporary files after %j',
  async response => {
    for (const name of [
      'rn_image_picker_lib_temp_1.heic',
      'A1B2.jpg',
      'http-cache',
    ]) {
      fs.writeFileSync(`${TemporaryDirectoryPath}/${name}`, '');
    }
    launchMock.mockResolvedValue(response);

    await Promise.allSettled([pickImages(2)]);

    expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual(['http-cache']);
  },
);
