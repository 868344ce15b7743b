import fc from 'fast-check';

import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import { formatSyncKey, parseSyncKey } from '../syncKey';

const SECRET = Uint8Array.from({ length: 20 }, (_, index) => index);
const KEY = '000G 40R4 0M30 E209 185G R38E 1W81 24GK WYQB';

it('formats a secret as 8 groups and a checksum group', () => {
  expect(formatSyncKey(nodeCryptography, SECRET).join(' ')).toBe(KEY);
});

it('parses every key that it formats', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 20, maxLength: 20 }), secret => {
      const key = formatSyncKey(nodeCryptography, secret).join(' ');

      expect(parseSyncKey(nodeCryptography, key)).toEqual({ secret });
    }),
    { seed: 1 },
  );
});

it.each([
  ['lower case', KEY.toLowerCase()],
  ['no separators', KEY.replaceAll(' ', '')],
  ['hyphens', KEY.replaceAll(' ', '-')],
  ['en dashes', KEY.replaceAll(' ', '–')],
  ['line breaks', ` ${KEY.replaceAll(' ', '\n')}\n`],
  ['O for 0', KEY.replaceAll('0', 'O')],
  ['I for 1', KEY.replaceAll('1', 'I')],
  ['l for 1', KEY.replaceAll('1', 'l')],
  ['full-width digits', KEY.replaceAll('0', '０')],
])('accepts a key with %s', (_, text) => {
  expect(parseSyncKey(nodeCryptography, text)).toEqual({ secret: SECRET });
});

it.each([
  ['', 'tooShort'],
  [KEY.slice(0, -1), 'tooShort'],
  [`${KEY}0`, 'tooLong'],
  [KEY.replace('G', 'U'), 'character'],
  [`https://example.com/${KEY}`, 'character'],
  [KEY.replace('000G 40R4', '40R4 000G'), 'checksum'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseSyncKey(nodeCryptography, text)).toEqual({ error });
});

it('refuses every substitution of one character', () => {
  const key = KEY.replaceAll(' ', '');
  const acceptedKeys = Array.from(key)
    .flatMap((_, index) =>
      Array.from(
        '0123456789ABCDEFGHJKMNPQRSTVWXYZ',
        character => key.slice(0, index) + character + key.slice(index + 1),
      ),
    )
    .filter(text => 'secret' in parseSyncKey(nodeCryptography, text));

  expect(new Set(acceptedKeys)).toEqual(new Set([key]));
});
