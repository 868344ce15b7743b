import type { TintId } from '../models/settings';
import { TINTS } from './tints';

/** The same in both themes. Text on a tint is always `black`. */
export const FIXED_COLORS = {
  black: '#0D0D0D',
  white: '#FFFFFF',
  'danger-solid': '#C5281F',
};

const LIGHT_COLORS = {
  background: '#F5F6F7',
  surface: '#FFFFFF',
  /** An input or tile on `surface`. */
  field: '#F5F6F7',
  fill: '#EBEDF0',
  border: '#DFE2E6',
  foreground: '#0D0D0D',
  muted: '#5D6B82',
  danger: '#B3261E',
  'danger-soft': '#FBE4E2',
  warning: '#8A4B00',
  'warning-soft': '#FFEFD6',
  success: '#166B3A',
  'success-soft': '#E0F7E8',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0D0D0D',
  surface: '#1A1A1C',
  field: '#27292D',
  fill: '#27292D',
  border: '#2E3238',
  foreground: '#FFFFFF',
  muted: '#A6AEBB',
  danger: '#FF8F87',
  'danger-soft': '#3A1412',
  warning: '#FFC078',
  'warning-soft': '#38250C',
  success: '#7ADB9F',
  'success-soft': '#15301F',
};

export type ColorName =
  | keyof typeof FIXED_COLORS
  | keyof typeof LIGHT_COLORS
  | 'tint'
  | 'tint-soft'
  | 'tint-text';

export type Palette = Record<ColorName, string>;

export function buildPalette(tintId: TintId, isDark: boolean): Palette {
  const tint = TINTS[tintId];
  return {
    ...FIXED_COLORS,
    ...(isDark ? DARK_COLORS : LIGHT_COLORS),
    tint: tint.fill,
    'tint-soft': isDark ? tint.softDark : tint.softLight,
    'tint-text': isDark ? tint.fill : tint.text,
  };
}
