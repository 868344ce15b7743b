import type { Coordinates } from '../../src/models/coordinates';
import type { Contact } from '../../src/services/Contacts';
import { DEFAULT_POSITION } from '../fakes/FakeLocation';
import { offsetCoordinates } from '../fakes/offsetCoordinates';

const ALDER_ROW = '14 Alder Row, London N1 2QT';
const CANAL_WHARF = '3 Canal Wharf, London N1 7RU';
const MILL_LANE = '82 Mill Lane, London N5 1AB';

export const SAMPLE_CONTACTS: Contact[] = [
  {
    id: 'contact-1',
    name: 'Amara Okafor',
    addresses: [{ label: 'home', text: ALDER_ROW }],
  },
  {
    id: 'contact-2',
    name: 'Léa Moreau',
    addresses: [
      { label: 'home', text: MILL_LANE },
      { label: 'work', text: CANAL_WHARF },
    ],
  },
  {
    id: 'contact-3',
    name: 'Grandad',
    addresses: [{ label: 'home', text: 'The cottage past the bridge' }],
  },
  { id: 'contact-4', name: 'Tom Lindqvist', addresses: [] },
];

export const SAMPLE_GEOCODER_RESULTS: Record<string, Coordinates> = {
  [ALDER_ROW]: offsetCoordinates(DEFAULT_POSITION, { eastM: 640, northM: 410 }),
  [CANAL_WHARF]: offsetCoordinates(DEFAULT_POSITION, { northM: -1350 }),
  [MILL_LANE]: offsetCoordinates(DEFAULT_POSITION, { eastM: -880, northM: 90 }),
};
