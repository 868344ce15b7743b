import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { clsx } from 'clsx';

const VARIANT_CLASSES = {
  brand: 'font-extrabold text-brand',
  display: 'font-extrabold text-display',
  heading: 'font-extrabold text-heading',
  cardTitle: 'font-extrabold text-card-title',
  title: 'font-bold text-title',
  rowTitle: 'font-bold text-row-title',
  body: 'font-medium text-body',
  control: 'font-bold text-control',
  label: 'font-bold text-caption',
  caption: 'font-medium text-caption',
  badge: 'font-bold text-badge',
  overline: 'font-bold text-overline uppercase',
  code: 'font-mono-bold text-code',
  codeLarge: 'font-mono-bold text-code-large',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  tint: 'text-tint',
  'tint-text': 'text-tint-text',
  black: 'text-black',
  white: 'text-white',
};

export const MAX_FONT_SCALE = 2;

/** Headings are already large, and would break within a word on a small phone. */
const MAX_HEADING_FONT_SCALE = 1.4;
const HEADING_VARIANTS: TextVariant[] = [
  'brand',
  'display',
  'heading',
  'cardTitle',
  'title',
];

type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

export interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: StyledTextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant)
          ? MAX_HEADING_FONT_SCALE
          : MAX_FONT_SCALE
      }
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}
