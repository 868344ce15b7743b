import { hex } from '@scure/base';

import { TINT_IDS } from '../../models/settings';
import { buildPalette } from '../palette';

const NEUTRAL_FILLS = ['background', 'surface', 'field', 'fill'];

const FILLS_BY_TEXT_COLOR = {
  foreground: [...NEUTRAL_FILLS, 'tint-soft'],
  muted: [...NEUTRAL_FILLS, 'tint-soft'],
  'tint-text': [...NEUTRAL_FILLS, 'tint-soft'],
  danger: [...NEUTRAL_FILLS, 'danger-soft'],
  warning: [...NEUTRAL_FILLS, 'warning-soft'],
  success: [...NEUTRAL_FILLS, 'success-soft'],
  background: ['foreground'],
  black: ['tint', 'white'],
  white: ['black', 'danger-solid'],
  tint: ['black'],
};

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color: string) {
  const [red, green, blue] = Array.from(hex.decode(color.slice(1)), byte => {
    const channel = byte / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures #777777 on white just below 4.5:1', () => {
  expect(computeContrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(['light', 'dark'])('the %s theme', theme => {
  it.each(TINT_IDS)('has 4.5:1 in every token pair with tint %d', tintId => {
    const palette = buildPalette(tintId, theme === 'dark');

    const failingPairs = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(
      ([text, fills]) =>
        fills
          .filter(fill => computeContrast(palette[text], palette[fill]) < 4.5)
          .map(fill => `${text} on ${fill}`),
    );

    expect(failingPairs).toEqual([]);
  });
});
