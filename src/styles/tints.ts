import type { TintId } from '../models/settings';

interface Tint {
  fill: string;
  softLight: string;
  softDark: string;
  /** Tinted text on a light background. */
  text: string;
}

export const TINTS: Record<TintId, Tint> = {
  1: {
    fill: '#F7C645',
    softLight: '#FDF3D8',
    softDark: '#33290C',
    text: '#7A5800',
  },
  2: {
    fill: '#FF9F5A',
    softLight: '#FFEBDC',
    softDark: '#38220F',
    text: '#9A4300',
  },
  3: {
    fill: '#FF8A80',
    softLight: '#FFE7E4',
    softDark: '#3A1D1B',
    text: '#A8322A',
  },
  4: {
    fill: '#F79AC8',
    softLight: '#FDE8F3',
    softDark: '#381E2C',
    text: '#A02A68',
  },
  5: {
    fill: '#BFA6FF',
    softLight: '#F0EAFF',
    softDark: '#2A2342',
    text: '#5F3DC4',
  },
  6: {
    fill: '#7DBBFF',
    softLight: '#E3F0FF',
    softDark: '#172A40',
    text: '#0B5CAD',
  },
  7: {
    fill: '#5ED3D0',
    softLight: '#DCF6F5',
    softDark: '#10302F',
    text: '#086A68',
  },
  8: {
    fill: '#7ADB9F',
    softLight: '#E0F7E8',
    softDark: '#15301F',
    text: '#166B3A',
  },
  9: {
    fill: '#C6E35B',
    softLight: '#F1F8D5',
    softDark: '#28300F',
    text: '#526600',
  },
};
