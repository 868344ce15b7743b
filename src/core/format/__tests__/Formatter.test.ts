import { FakeLocale } from '../../../../dev/fakes/FakeLocale';
import { Formatter } from '../Formatter';

function createFormatter(languageTag = 'en-GB') {
  const locale = Object.assign(new FakeLocale(), { languageTag });
  return new Formatter({
    locale,
    clock: { getTime: () => Date.parse('2027-01-08T09:41:00Z') },
  });
}

it.each([
  ['en-GB', 31, '30 m'],
  ['en-GB', 999, '1 km'],
  ['en-GB', 12_600, '13 km'],
  ['en-US', 100, '330 ft'],
  ['en-US', 2400, '1.5 mi'],
])(
  'formats a distance for %s: %d m is %s',
  (languageTag, distanceM, expected) => {
    expect(createFormatter(languageTag).formatDistance(distanceM)).toBe(
      expected,
    );
  },
);

it.each([
  [10_000, '1 minute'],
  [3_590_000, '1 hour'],
  [82_800_000, '23 hours'],
  [86_390_000, '1 day'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(createFormatter().formatDuration(durationMs)).toBe(expected);
});

it('names the next day', () => {
  expect(
    createFormatter().formatDateTime(Date.parse('2027-01-09T11:00:00Z')),
  ).toBe('tomorrow at 11:00');
});

it('shows the last valid day of an expiry at midnight', () => {
  expect(
    createFormatter().formatExpiry(Date.parse('2027-01-16T00:00:00Z')),
  ).toBe('Fri 15 Jan');
});
