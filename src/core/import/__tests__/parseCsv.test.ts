import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseCsv } from '../parseCsv';

const CLEAN_RESULT = {
  entries: [
    { placeName: 'Mum', label: '', value: '0070' },
    { placeName: 'Gym', label: '', value: '4821#' },
  ],
  ambiguousLines: [],
};

describe('parseCsv', () => {
  it.each([
    ['commas', 'name,code\nMum,0070\nGym,4821#\n'],
    ['semicolons', 'name;code\nMum;0070\nGym;4821#'],
    ['tabs', 'name\tcode\nMum\t0070\nGym\t4821#'],
    ['a byte-order mark', '\uFEFF"name","code"\nMum,0070\nGym,4821#'],
    ['mixed line endings', 'name,code\r\nMum,0070\nGym,4821#\r'],
    ['another header case and order', ' CODE , Name\n0070 , Mum\n4821#,Gym'],
    ['a title row', 'Door codes, 2027\n\nname;code\nMum;0070\nGym;4821#'],
    ['empty rows', '\n,\nname,code\n\nMum,0070\n , \nGym,4821#\n\n'],
    ['a row sorted above the header', 'Mum,0070\nname,code\nGym,4821#'],
    ['full-width digits', 'name,code\nMum,００７０\nGym,４８２１＃'],
    ['a repeated header', 'name,code\nMum,0070\nname,code\nGym,4821#'],
    ['an unknown column', 'name,zip code,code\nMum,90210,0070\nGym,,4821#'],
    ['a text formula', 'name,code\nMum,="0070"\nGym,4821#'],
    ['other titles', 'Client,Key safe\nMum,0070\nGym,4821#'],
    ['Spanish titles', 'Nombre;Código\nMum;0070\nGym;4821#'],
    [
      'the columns of a password manager',
      'Title,Url,Username,Password\nMum,,,0070\nGym,,,4821#',
    ],
  ])('reads a file with %s', (_description, text) => {
    expect(parseCsv(text)).toStrictEqual(CLEAN_RESULT);
  });

  it('reads the optional columns', () => {
    const text = readFileSync(join(__dirname, 'fixtures', 'codes.csv'), 'utf8');

    expect(parseCsv(text).entries[0]).toStrictEqual({
      placeName: 'Björkvägen 5',
      label: 'Gate',
      value: '0070',
      category: 'home',
      tags: ['family', 'deliveries'],
      notes: 'Third floor',
      lat: 59.3326,
      lng: 18.0649,
    });
  });

  it('reads coordinates with decimal commas', () => {
    const { entries } = parseCsv(
      'name;code;latitude;longitude\nMum;0070;38,7;-9,1',
    );

    expect(entries).toMatchObject([{ lat: 38.7, lng: -9.1 }]);
  });

  it('keeps an unknown category as a tag', () => {
    const { entries } = parseCsv('name,code,category\nMum,0070,Clients');

    expect(entries).toMatchObject([{ tags: ['Clients'] }]);
  });

  it.each([
    ['code', 'name,label\nMum,Gate'],
    ['code', 'name,Post code\nMum,LS1 4AB'],
    ['name', 'label;code\nGate;0070'],
  ])('names the missing column %s', (column, text) => {
    expect(parseCsv(text).error).toEqual({ reason: 'missingColumn', column });
  });

  it('names the row of an unclosed quote', () => {
    expect(parseCsv('name,code\nMum,0070\n"Gym,4821\nDad,1111').error).toEqual({
      reason: 'invalidQuotes',
      rowNumber: 3,
    });
  });

  it.each([
    [',0070,,', 'name'],
    ['Mum,,,', 'code'],
    ['Mum,4.82E+11,,', 'code'],
    ['Mum,12/24/2036,,', 'code'],
    ['Mum,n/a,,', 'code'],
    ['Mum,0070,91,18', 'latitude'],
    ['Mum,0070,59,', 'longitude'],
  ])('offers the row %j for review and names its %s', (row, invalidColumn) => {
    expect(parseCsv(`name,code,latitude,longitude\n${row}`)).toMatchObject({
      entries: [],
      ambiguousLines: [{ invalidColumn }],
    });
  });

  it('removes an invalid pin from the candidate', () => {
    const { ambiguousLines } = parseCsv(
      'name,code,latitude,longitude\nMum,0070,91,18',
    );

    expect(ambiguousLines[0].candidates).toStrictEqual([
      { placeName: 'Mum', label: '', value: '0070' },
    ]);
  });

  it('offers a row with an unquoted delimiter for review', () => {
    expect(parseCsv('name,code\nMrs T, Mill Lane,0070')).toMatchObject({
      entries: [],
      ambiguousLines: [
        { candidates: [{ value: 'Mill Lane' }, { value: '0070' }] },
      ],
    });
  });

  it('labels the codes of several columns with their titles', () => {
    const { entries } = parseCsv(
      'name,Gate code,Alarm code\nMum,0070,9911\nGym,,4821',
    );

    expect(entries).toStrictEqual([
      { placeName: 'Mum', label: 'Gate code', value: '0070' },
      { placeName: 'Mum', label: 'Alarm code', value: '9911' },
      { placeName: 'Gym', label: 'Alarm code', value: '4821' },
    ]);
  });

  it('offers a number in a column such as Locker for review', () => {
    expect(parseCsv('name,code,Locker\nGym,0070,911')).toMatchObject({
      entries: [{ value: '0070' }],
      ambiguousLines: [{ candidates: [{ label: 'Locker', value: '911' }] }],
    });
  });

  it('offers each code within a cell of text for review', () => {
    expect(parseCsv('name;code\nMum;gate 1111, door 2222')).toMatchObject({
      entries: [],
      ambiguousLines: [
        {
          candidates: [
            { label: 'gate', value: '1111' },
            { label: 'door', value: '2222' },
            { value: 'gate 1111, door 2222' },
          ],
        },
      ],
    });
  });

  it('offers a website password for review', () => {
    expect(parseCsv('name,password\nexample.com,Tr0ub4dor&3')).toMatchObject({
      entries: [],
      ambiguousLines: [{ candidates: [{ value: 'Tr0ub4dor&3' }] }],
    });
  });
});

it.each(['ask Tom', 'n/a'])('offers the code cell %j for review', cell => {
  expect(parseCsv(`name,code\nMum,${cell}`)).toMatchObject({
    entries: [],
    ambiguousLines: [{ text: `Mum, ${cell}` }],
  });
});
