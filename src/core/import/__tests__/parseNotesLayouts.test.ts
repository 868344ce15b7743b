import { parseNotes } from '../parseNotes';
import { buildResult } from './buildResult';

// The notes are invented and model-labelled.

describe('parseNotes, for several lines', () => {
  it.each([
    [
      'a list under a heading',
      'Dune Cottage\n- Gate: 2580#\n- Lockbox: 0913',
      ['Dune Cottage|Gate|2580#', 'Dune Cottage|Lockbox|0913'],
    ],
    [
      'headings without markers, with CRLF',
      'Cabin:\r\ngate 3344\r\nFlat:\r\ndoor 7788',
      ['Cabin|gate|3344', 'Flat|door|7788'],
    ],
    [
      'named fields',
      'Name: Cabin\nApartment code: 3344',
      ['Cabin|Apartment|3344'],
    ],
    ['Markdown', '## Cabin\n\n**Gate:** 3344', ['Cabin|Gate|3344']],
    [
      'details between a heading and its code',
      'Cabin\n12 Beach Road\nCheck-in 15:00\nGate: 3344',
      ['Cabin|Gate|3344'],
    ],
    [
      'an unknown label among known ones',
      'Work\n- Lobby 9035\n- Loading bay *2207',
      ['Work|Lobby|9035', 'Work|Loading bay|*2207'],
    ],
    [
      'a title',
      'Door codes\n- Mum: 4821\n- Garage: 5555',
      ['Mum||4821', 'Garage||5555'],
    ],
    [
      'a heading over named places',
      'Tuesday\n- Anna 1122\n- Cleo gate 5566',
      ['Anna||1122', 'Cleo|gate|5566'],
    ],
    [
      'a new paragraph',
      'Cabin\nGate 3344\n\nBike lock 0042',
      ['Cabin|Gate|3344', 'Bike lock||0042'],
    ],
    [
      'codes on their own lines',
      'Cabin\nGate:\n3344\n\nDad\n0070',
      ['Cabin|Gate|3344', 'Dad||0070'],
    ],
    [
      'an address of several lines',
      'Edna\n12 Orchard Way\nLeeds\nKeysafe: 4409',
      ['Edna|Keysafe|4409'],
    ],
    [
      'a client record',
      'Client: Ron\nAddress: 3 The Green\nKey safe: 5521',
      ['Ron|Key safe|5521'],
    ],
    [
      'a check-in message',
      'Welcome to Seaview Loft!\n\nCheck-in 3pm\n\nDoor code: 7712',
      ['Seaview Loft|Door|7712'],
    ],
    [
      'a room under a heading',
      'Office\nDoor: 1188\nServer room: 5678',
      ['Office|Door|1188', 'Office|Server room|5678'],
    ],
    [
      'labels with no place above them',
      'Front door: 1188\nAlarm: 5678',
      ['Front door||1188', 'Alarm||5678'],
    ],
    [
      'cells from a spreadsheet',
      'Keysafe\tUnit\tClient\n0070\t1205\tLéa',
      ['Léa||0070'],
    ],
    [
      'a Markdown table',
      '| Place | Code |\n|---|---|\n| Mum | 1961 |',
      ['Mum||1961'],
    ],
    [
      'a first line that resembles a header',
      'Place 12, code 4821\nMum 0070',
      ['Place 12||4821', 'Mum||0070'],
    ],
  ])('reads %s', (_description, text, expected) => {
    expect(parseNotes(text)).toStrictEqual(buildResult(...expected));
  });

  it.each([
    ['another line with a code', 'Mum gate 1111\nAlarm 2222'],
    ['an earlier paragraph', 'Mum\nGate 1111\n\nAlarm 2222'],
    ['a line above a remark', 'Mum\nRing twice\nAlarm 2222'],
  ])('offers the place of %s for review', (_description, text) => {
    expect(parseNotes(text).ambiguousLines).toEqual([
      {
        text: 'Alarm 2222',
        candidates: [{ placeName: 'Mum', label: 'Alarm', value: '2222' }],
      },
    ]);
  });

  it('offers an unknown word among labels for review as a label', () => {
    const { ambiguousLines } = parseNotes('Club\nGate: 3149\nShowers: 2706');

    expect(ambiguousLines[0].candidates).toEqual([
      { placeName: 'Club', label: 'Showers', value: '2706' },
    ]);
  });

  it('offers the paragraph under "Old codes" for review', () => {
    expect(parseNotes('Old codes\nMum 1111\n\nMum 2222')).toMatchObject({
      entries: [{ value: '2222' }],
      ambiguousLines: [{ text: 'Mum 1111' }],
    });
  });

  it('offers codes written above their names for review', () => {
    expect(parseNotes('4821\nMum\n9911\nDad')).toMatchObject({
      entries: [],
      ambiguousLines: [{ text: '4821' }, { text: '9911' }],
    });
  });

  it.each(['Hi Anna, welcome!', 'You’re all set for Friday.'])(
    'does not take %j as the name of the code under it',
    sentence => {
      expect(parseNotes(`${sentence}\nDoor code: 4821`)).toMatchObject({
        entries: [],
        ambiguousLines: [{ text: 'Door code: 4821' }],
      });
    },
  );
});
