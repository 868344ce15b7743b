import { selectQuickAddPin } from '../quickAdd';

const NOW = 1_800_000_000_000;

it.each([
  [119_999, 50, { lat: 51.5, lng: -0.1 }],
  [120_000, 50, null],
  [0, 51, null],
])(
  'maps a fix of age %i ms and accuracy %i m to %j',
  (ageMs, accuracyM, expected) => {
    const fix = { lat: 51.5, lng: -0.1, accuracyM, timestamp: NOW - ageMs };

    expect(selectQuickAddPin(fix, NOW)).toEqual(expected);
  },
);
