import { LOGO_PATH } from '../constants/logo';
import type { IconId, TintId } from '../models/settings';
import { FIXED_COLORS } from './palette';
import { TINTS } from './tints';

export interface AppIconDesign {
  backgroundColor: string;
  markColor: string;
  /** An even-odd path in a 64 by 64 view box. */
  markPath: string;
}

/** The share of an icon's width that the mark's view box takes. */
export const APP_ICON_MARK_SCALE = 0.68;

function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

const KEY_CENTERS = [12, 32, 52];
const KEYPAD_PATH = KEY_CENTERS.flatMap(x =>
  KEY_CENTERS.map(y => buildCirclePath(x, y, 8) + buildCirclePath(x, y, 3.5)),
).join('');

function buildLogoIcon(
  backgroundColor: string,
  markColor: string = FIXED_COLORS.black,
): AppIconDesign {
  return { backgroundColor, markColor, markPath: LOGO_PATH };
}

function buildTintIcon(tintId: TintId): AppIconDesign {
  return buildLogoIcon(TINTS[tintId].fill);
}

/** The source of both the icon picker and the generated native assets. */
export const APP_ICONS: Record<IconId, AppIconDesign> = {
  1: buildTintIcon(1),
  2: buildTintIcon(2),
  3: buildTintIcon(3),
  4: buildTintIcon(4),
  5: buildTintIcon(5),
  6: buildTintIcon(6),
  7: buildTintIcon(7),
  8: buildTintIcon(8),
  9: buildTintIcon(9),
  10: buildLogoIcon(FIXED_COLORS.black, TINTS[1].fill),
  11: buildLogoIcon(FIXED_COLORS.white),
  12: {
    backgroundColor: '#2E3238',
    markColor: FIXED_COLORS.white,
    markPath: KEYPAD_PATH,
  },
};
