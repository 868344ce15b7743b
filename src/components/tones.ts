import type { TextColor } from './Text';

/** A soft fill and the color of the content on it. */
export const TONES = {
  neutral: { className: 'bg-fill', color: 'muted' },
  tint: { className: 'bg-tint-soft', color: 'tint-text' },
  success: { className: 'bg-success-soft', color: 'success' },
  warning: { className: 'bg-warning-soft', color: 'warning' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
} satisfies Record<string, { className: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
