import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import sharp, { type Sharp } from 'sharp';

import { encodeJpeg } from '../images/encodeJpeg';
import { readExifOrientation } from '../images/readExifOrientation';

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromEncodedImageDataAsync: jest.fn() },
}));

const decodeMock = Images.loadFromEncodedImageDataAsync as jest.Mock;

/** Implements nitro-image's `Image` on sharp. It encodes losslessly. */
async function createImage(pipeline: Sharp): Promise<unknown> {
  const { data, info } = await pipeline
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    mirrorHorizontallyAsync: () => createImage(sharp(data).flop()),
    resizeAsync: (width: number, height: number) =>
      createImage(sharp(data).resize(width, height, { fit: 'fill' })),
    rotateAsync: (degrees: number) => createImage(sharp(data).rotate(degrees)),
    toEncodedImageDataAsync: async () => ({ buffer: data }),
  };
}

/** Every pixel of a small image has its own brightness. */
function createJpeg(width: number, height: number, orientation = 1) {
  const pixels = Uint8Array.from(
    { length: width * height },
    (_, index) => index * 40,
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .withMetadata({ orientation })
    .jpeg({ quality: 100 })
    .toBuffer();
}

describe.each([
  ['android', false],
  ['ios', true],
] as const)(
  'on %s, whose decoder has autoOrient=%s',
  (platform, autoOrient) => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', platform);
      decodeMock.mockImplementation(({ buffer }) =>
        createImage(sharp(Buffer.from(buffer), { autoOrient })),
      );
    });

    it.each([1, 2, 3, 4, 5, 6, 7, 8])(
      'makes orientation %i upright',
      async orientation => {
        const file = await createJpeg(3, 2, orientation);

        const output = await encodeJpeg(file, {
          maxDimension: 10,
          quality: 80,
        });

        expect(await sharp(output).raw().toBuffer()).toEqual(
          await sharp(file).autoOrient().raw().toBuffer(),
        );
      },
    );

    it.each([
      [40, 30, { width: 20, height: 15 }],
      [8, 6, { width: 8, height: 6 }],
      [1, 100, { width: 1, height: 20 }],
    ])(
      'fits %i by %i within 20 pixels',
      async (width, height, expectedSize) => {
        const file = await createJpeg(width, height);

        const output = await encodeJpeg(file, {
          maxDimension: 20,
          quality: 80,
        });

        expect(await sharp(output).metadata()).toMatchObject(expectedSize);
      },
    );
  },
);

it.each([
  [
    'big-endian Exif after another segment',
    'ffd8 ffe0 0004 0000 ffe1 001e 457869660000 4d4d002a00000008 0001 011200030000000100060000',
    6,
  ],
  ['truncated Exif', 'ffd8 ffe1 001e 457869660000 4d4d002a', 1],
  ['a JPEG without Exif', 'ffd8 ffe0 0004 0000 ffda', 1],
  ['a PNG', '89504e47', 1],
])('reads the orientation of %s', (_title, fileHex, expected) => {
  const file = new Uint8Array(Buffer.from(fileHex.replace(/ /g, ''), 'hex'));

  expect(readExifOrientation(file.buffer)).toBe(expected);
});
