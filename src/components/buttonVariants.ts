import type { TextColor } from './Text';

export const BUTTON_VARIANTS = {
  primary: { className: 'bg-tint', color: 'black' },
  secondary: { className: 'bg-fill', color: 'foreground' },
  surface: { className: 'bg-surface', color: 'foreground' },
  inverse: { className: 'bg-foreground', color: 'background' },
  plain: { className: 'bg-transparent', color: 'foreground' },
  danger: { className: 'bg-danger-solid', color: 'white' },
  dangerSoft: { className: 'bg-danger-soft', color: 'danger' },
  dangerPlain: { className: 'bg-transparent', color: 'danger' },
  primaryOnTint: { className: 'bg-black', color: 'white' },
  secondaryOnTint: { className: 'bg-white/55', color: 'black' },
  plainOnTint: { className: 'bg-transparent', color: 'black' },
  secondaryOnBlack: { className: 'bg-white/20', color: 'white' },
} satisfies Record<string, { className: string; color: TextColor }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
