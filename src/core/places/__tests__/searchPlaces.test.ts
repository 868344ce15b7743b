import { searchPlaces } from '../searchPlaces';

const TAGGED_PLACES = [
  { name: 'Office', tags: ['work'] },
  { name: 'York Street', tags: ['family'] },
  { name: 'Oak Park', tags: ['family'] },
  { name: 'New Orkney', tags: [] },
];

function searchNames(places, query: string) {
  return searchPlaces(places, query).map(place => place.name);
}

it.each(['work', 'WORK', 'work ', 'Work.', '#work'])(
  'matches only the tagged place for %j',
  query => {
    expect(searchNames(TAGGED_PLACES, query)).toEqual(['Office']);
  },
);

it('keeps the input order', () => {
  expect(searchNames(TAGGED_PLACES, 'rk')).toEqual([
    'Office',
    'York Street',
    'Oak Park',
    'New Orkney',
  ]);
});

it('requires every word, in the name or a tag', () => {
  expect(searchNames(TAGGED_PLACES, 'family oak')).toEqual(['Oak Park']);
});

it('returns every place for a blank query', () => {
  expect(searchPlaces(TAGGED_PLACES, ' ')).toEqual(TAGGED_PLACES);
});

it.each(['cabin', '.*', '!cabin', '|', '^'])(
  'treats %j as text without a match',
  query => {
    expect(searchNames(TAGGED_PLACES, query)).toEqual([]);
  },
);

it.each([
  ['École', 'ecole'],
  ['École', '\u00e9cole'],
  ['École', 'e\u0301cole'],
  ['東京ビル', '京'],
  ['東京ビル', 'びる'],
  ['東京ビル', 'ﾋﾞﾙ'],
  ['Studio 4B', '４ｂ'],
  ['Mum’s flat', "mum's"],
  ["Mum's flat", 'Mum’s'],
  ['Mum’s flat', 'mums'],
  ['St. Mary', 'st mary'],
  ['Saint Denis', 'saint-denis'],
  ['Saint-Denis', 'saint – denis'],
  ['Co-op', 'coop'],
  ['The “Barn”', '"barn"'],
  ['Hauptstraße', 'STRASSE'],
  ['İstiklal', 'istiklal'],
  ['Kadıköy', 'KADIKOY'],
  ['Łódź', 'lodz'],
  ['Nørrebro', 'norrebro'],
  ['Οδός Ερμού', 'ΟΔΟΣ'],
  ['Ёлка', 'елка'],
  ['בַּיִת', 'בית'],
  ['بيت أحمد', 'احمد'],
  ['우리집', '우리지'],
  ['Nhà Đức', 'nha duc'],
  ['Cabin 🏠', '🏠'],
])('finds %j for %j', (name, query) => {
  const places = [
    { name, tags: [] },
    { name: 'Gym', tags: [] },
  ];

  expect(searchNames(places, query)).toEqual([name]);
});
