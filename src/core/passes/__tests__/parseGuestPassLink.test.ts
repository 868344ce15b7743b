import fc from 'fast-check';

import { buildGuestPassLink } from '../buildGuestPassLink';
import { parseGuestPassLink } from '../parseGuestPassLink';

const LINK = {
  recordName: '0123456789abcdef0123456789abcdef.Ab_9-zAb_9-zAb_9-zAb_',
  passKey: 'Kk-_0Kk-_0Kk-_0Kk-_0Kk-_0Kk-_0Kk-_0Kk-_0KkA',
};
const FRAGMENT = `${LINK.recordName}.${LINK.passKey}`;
const PASS_URL = `https://pass.doorpin.example/pass#${FRAGMENT}`;
const PROPERTY_OPTIONS = { seed: 4821, numRuns: 2000 };

function insertLineBreak(lineBreak: string) {
  return PASS_URL.slice(0, 72) + lineBreak + PASS_URL.slice(72);
}

it('builds a link with the record name and the key in its fragment', () => {
  expect(buildGuestPassLink('https://pass.doorpin.example', LINK)).toBe(
    PASS_URL,
  );
});

it.each([
  ['a link', PASS_URL],
  ['a link with the app’s scheme', `doorpin://pass#${FRAGMENT}`],
  ['a percent-encoded #', PASS_URL.replace('#', '%23')],
  ['an added query', PASS_URL.replace('#', '?source=chat#')],
  ['a link inside a sentence', `Use flat #4 and this (${PASS_URL}). See you!`],
  ['a link between underscores', `_${PASS_URL}_`],
  [
    'a complete link after a truncated one',
    `${PASS_URL.slice(0, 80)}… ${PASS_URL}`,
  ],
  [
    'a link inside a redirect',
    `https://safelinks.example/?url=${encodeURIComponent(PASS_URL)}&data=05`,
  ],
  [
    'a link inside two redirects',
    encodeURIComponent(encodeURIComponent(PASS_URL)),
  ],
  [
    'a mail filter’s * for #',
    `https://filter.example/v3/__${PASS_URL.replace('#', '*')}__;Iw!!`,
  ],
  [
    'percent-encoded punctuation',
    PASS_URL.replace(/\./g, '%2E').replace(/-/g, '%2d').replace(/_/g, '%5F'),
  ],
  ['Markdown escapes', PASS_URL.replace(/[#._-]/g, '\\$&')],
  ['zero-width spaces', PASS_URL.replace(/.{30}/g, '$&\u200B')],
  ['soft hyphens', PASS_URL.replace(/.{30}/g, '$&\u00AD')],
  ['a wrapped line', `${insertLineBreak('\r\n')}\r\nSee you`],
  ['a wrapped line in a quoted reply', `> > ${insertLineBreak('\n> > ')}`],
  ['a quoted-printable line break', insertLineBreak('=\r\n')],
  ['a wrapped line pasted into a one-line field', insertLineBreak(' ')],
])('parses %s', (_, text) => {
  expect(parseGuestPassLink(text)).toEqual(LINK);
});

it.each([
  '',
  '…',
  ' see you at six',
  '\nThanks Ann',
  ' 4821 is the old code',
  '\nPS bring milk',
])('returns null for every truncation of a link, followed by %j', suffix => {
  const results = Array.from(PASS_URL, (_, length) =>
    parseGuestPassLink(PASS_URL.slice(0, length) + suffix),
  );

  expect(new Set(results)).toEqual(new Set([null]));
});

it('does not throw for any text', () => {
  const textPart = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('#', '%', '%23', '.', '\ud800', LINK.recordName, PASS_URL),
  );

  fc.assert(
    fc.property(fc.array(textPart), parts => {
      expect(() => parseGuestPassLink(parts.join(''))).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

it('finds a link between any two texts', () => {
  const text = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(text, text, (prefix, suffix) => {
      expect(parseGuestPassLink(prefix + PASS_URL + suffix)).toEqual(LINK);
    }),
    PROPERTY_OPTIONS,
  );
});
