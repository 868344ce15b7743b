import { screen } from '@testing-library/react-native';

import { renderPlaceDetail } from '../../../../test/support/renderPlaceDetail';
import { advanceTime, pressButton } from '../../../../test/support/userActions';
import { computeLargeCodeLayout } from '../computeLargeCodeLayout';

async function renderLargeCode({ delayAfterRevealMs = 0 } = {}) {
  const phone = await renderPlaceDetail({
    codes: [
      { label: 'Street door', value: '4821' },
      { label: 'Inner gate', value: '07B15' },
    ],
  });
  await pressButton('Reveal');
  await advanceTime(delayAfterRevealMs);
  await pressButton('Large code');
  return phone;
}

it('steps to the next code', async () => {
  await renderLargeCode();

  await pressButton('Next: Inner gate');

  expect(screen.getByLabelText('0 7 B 1 5')).toBeOnTheScreen();
});

it('keeps the screen awake', async () => {
  const phone = await renderLargeCode();

  expect(phone.display.isKeptAwake).toBe(true);
});

it('lets the screen sleep after it closes', async () => {
  const phone = await renderLargeCode();

  await pressButton('Close');

  expect(phone.display.isKeptAwake).toBe(false);
});

it('closes at the end of the countdown that Reveal started', async () => {
  await renderLargeCode({ delayAfterRevealMs: 40_000 });

  await advanceTime(20_000);

  expect(screen.getByLabelText('Code hidden')).toBeOnTheScreen();
});

it('splits a long code into lines that fit the width', () => {
  expect(computeLargeCodeLayout('#0101*482190#', 264)).toEqual({
    lines: ['#0101*4', '82190#'],
    fontSize: 62,
  });
});

it('fits a code of 64 characters in 5 lines', () => {
  const { lines } = computeLargeCodeLayout('7'.repeat(64), 264);

  expect(lines.map(line => line.length)).toEqual([13, 13, 13, 13, 12]);
});
