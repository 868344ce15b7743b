import { parseNotes } from '../parseNotes';
import { buildResult } from './buildResult';

// The notes are invented and model-labelled.

describe('parseNotes, for one line', () => {
  it.each([
    ['Mum: 4821', 'Mum||4821'],
    ['Cedar Ridge gate #0482', 'Cedar Ridge|gate|#0482'],
    [
      '4120 Alder Dr Apt #214 - gate *7391',
      '4120 Alder Dr Apt #214|gate|*7391',
    ],
    ['gym locker 36-24-12', 'gym|locker|36-24-12'],
    ['Léa digicode 12A34', 'Léa|digicode|12A34'],
    ['Elsa portkod 0719 (till kl 21), lgh 1203', 'Elsa|portkod|0719'],
    [
      'Mrs T, 14 Mill Lane, keysafe C2079X, tel 07700 900123',
      'Mrs T, 14 Mill Lane|keysafe|C2079X',
    ],
    ['Nan, 01632 960123, Elm Road gate 2277', 'Nan, Elm Road|gate|2277'],
    ['1234 Maple Park - Gate: 4821', '1234 Maple Park|Gate|4821'],
    ['Bike lock 0070', 'Bike lock||0070'],
    ['Elm Court street door 4821#', 'Elm Court|street door|4821#'],
    ['Elm Street door 4821#', 'Elm Street|door|4821#'],
    ['Mum 4821 (back door)', 'Mum|back door|4821'],
    ['Mum: 4821, ring twice', 'Mum||4821'],
    ['4821 - Mum', 'Mum||4821'],
    ['2. Uncle Joe – #1122', 'Uncle Joe||#1122'],
    ['- [x] 🏠 **Home** 1357', 'Home||1357'],
    ['Lake house\tgate\t7781', 'Lake house|gate|7781'],
    ['Lake\u00A0house\u00A0:\u00A07781', 'Lake house||7781'],
    ['Gym locker 112: 36 24 12', 'Gym|locker 112|36 24 12'],
    ['Unit 1204: 5580', 'Unit 1204||5580'],
    [
      'Storgatan 112, 113 59 Stockholm, port 3846',
      'Storgatan 112, 113 59 Stockholm|port|3846',
    ],
    ['Sarah (555) 013-0142 gate 8841', 'Sarah|gate|8841'],
    ['The gate code for Maple Court is 4821.', 'Maple Court|gate|4821'],
    ['[12/03/2026, 14:02] Anna: the door code is 4821', 'Anna|door|4821'],
    ['東京ビル\u3000暗証番号：１２３４', '東京ビル||1234'],
    ['البيت: ٤٨٢١', 'البيت||4821'],
    ['दादी ४८२१', 'दादी||4821'],
    ['Mum 4️⃣8️⃣2️⃣1️⃣', 'Mum||4821'],
    ['Мама домофон 45К1290', 'Мама|домофон|45К1290'],
    ['7.15 Betty keysafe no. 5028', 'Betty|keysafe|5028'],
    ['Rosa\t14 Kings Rd\t8316', 'Rosa, 14 Kings Rd||8316'],
    ['Mrs T C2079X', 'Mrs T||C2079X'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseNotes(text)).toStrictEqual(buildResult(expected));
  });

  it('reads several labelled codes', () => {
    expect(parseNotes('Björkvägen 5 port 3846 gård 9051')).toStrictEqual(
      buildResult('Björkvägen 5|port|3846', 'Björkvägen 5|gård|9051'),
    );
  });

  it.each([
    ['Willow Park 2048 7315', ['2048', '7315', '2048 7315']],
    ['Storage 214 5580', ['5580', '214 5580']],
    [
      'The door code is the last 4 digits of your phone. Booking 884213.',
      ['884213'],
    ],
    ['Hi Sam! Your door code is 482913.', ['482913']],
    ['The door code is 4821', ['4821']],
    ['Office 5678 (was 1234)', ['5678', '1234']],
    ['Office: 1234 then press #', ['1234']],
    ['4821 gate, 0070 Mum', ['4821', '0070']],
    ['Gate 4821, door 0070', ['4821', '0070']],
    ['Mum 4821?', ['4821']],
    ['Mum 4821, Dad 5555', ['4821', '5555']],
    ['Plumber 07700 900123', ['07700 900123']],
    ['Sarah - 555-0142', ['555-0142']],
    ['Wifi: sunshine99', ['sunshine99']],
    ['Meeting room 1204', ['1204']],
    ['Summer 2026', ['2026']],
    ['Paid Tom £1250', ['1250']],
    ['11359 Stockholm', ['11359']],
    ['Mum: blue heron', []],
    ['1234 Front Door - Gate: 4821', ['1234', '4821']],
    ['Shed: HERON', ['HERON']],
    ['Dentist buzzer 12', ['12']],
    ['Théo 14 A 78', ['14 A 78']],
    ['Eagle Point # 3344', ['3344', '# 3344']],
    ['Mum: gate4821', ['gate4821']],
    ['Mum gate 4821 (no longer works)', ['4821']],
    ['Gym door 4821, locker 567', ['4821', '567']],
    ['Gym door 4821, padlock HERON', ['4821', 'HERON']],
    ['The gate code is four eight two one', []],
    [`${'A'.repeat(61)}: 4821`, ['4821']],
  ])('offers %j for review with %j', (text, values) => {
    expect(parseNotes(text)).toMatchObject({
      entries: [],
      ambiguousLines: [{ text, candidates: values.map(value => ({ value })) }],
    });
  });

  it('offers a bare number in a chat message for review', () => {
    expect(parseNotes('[12/03/2026, 14:02] Anna: 1930')).toMatchObject({
      entries: [],
      ambiguousLines: [{ text: 'Anna: 1930' }],
    });
  });

  it.each([
    'Buy 2 eggs',
    'Check-in 15:00',
    'Door codes',
    '-----',
    'Pedro tel. 612 345 678',
    'https://maps.example.com/?q=48.8566,2.3522',
    '3/4/26, 9:01 PM - Lou: thanks',
  ])('ignores %j', text => {
    expect(parseNotes(text)).toStrictEqual(buildResult());
  });
});

it.each([
  'Oak Hills key key 2468',
  'Oak Hills gate key key 2468',
  'Oak Hills pound 2468',
])(
  'offers %j for review, because its spelled-out keys belong to the code',
  line => {
    expect(parseNotes(line)).toMatchObject({
      entries: [],
      ambiguousLines: [{ text: line }],
    });
  },
);
