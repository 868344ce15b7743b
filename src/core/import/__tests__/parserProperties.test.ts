import fc from 'fast-check';

import { isEntryValid } from '../../../models/importEntry';
import { parseCsv } from '../parseCsv';
import { parseNotes } from '../parseNotes';

const PARSERS = [
  ['parseNotes', parseNotes],
  ['parseCsv', (rows: string) => parseCsv(`name,code\n${rows}`)],
] as const;

const WORDS = [
  'Mum',
  'Dune Cottage',
  'gate',
  'code',
  'codes',
  'for',
  'is',
  'wifi',
  'old',
  '-',
  ':',
  ',',
  '(',
  ')',
  '\n',
  '\n\n',
  '\n-',
];

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...WORDS, ' ', '"', '\t', '#', '12', '4821', 'apt'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    { size: 'medium' },
  )
  .map(parts => parts.join(''));

describe.each(PARSERS)('%s', (_name, parseInput) => {
  it('returns only valid entries for any text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(parseInput(text).entries.every(isEntryValid)).toBe(true);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });

  it.each([
    'a',
    '1',
    '1 ',
    'a ',
    '#',
    '(',
    '.',
    ',',
    'a.',
    '\u0301\u0316',
    'code for ',
    'gate 1234 ',
  ])('terminates for 900,000 characters of %j', unit => {
    const result = parseInput(`a ${unit.repeat(900_000 / unit.length)} 4821`);

    expect(result.ambiguousLines.length + result.entries.length).toBe(1);
  });

  it('accepts 10,000 rows', () => {
    expect(parseInput('Mum, 4821\n'.repeat(10_000)).entries).toHaveLength(
      10_000,
    );
  });

  it('refuses 10,001 rows', () => {
    expect(parseInput('Mum, 4821\n'.repeat(10_001)).error).toEqual({
      reason: 'tooManyRows',
    });
  });

  it('refuses more than 2 MB of UTF-8', () => {
    expect(parseInput('é'.repeat(1_000_001)).error).toEqual({
      reason: 'tooLarge',
    });
  });
});

describe('parseNotes', () => {
  it('returns a code among any words as an entry or for review', () => {
    const wordsArbitrary = fc.array(fc.constantFrom(...WORDS));
    fc.assert(
      fc.property(
        wordsArbitrary,
        wordsArbitrary,
        wordsArbitrary,
        (first, second, third) => {
          const result = JSON.stringify(
            parseNotes(
              [...first, '4821', ...second, '0070', ...third].join(' '),
            ),
          );
          expect(result).toContain('4821');
          expect(result).toContain('0070');
        },
      ),
      { seed: 7, numRuns: 2000 },
    );
  });
});
