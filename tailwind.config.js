const COLOR_NAMES = [
  'background',
  'surface',
  'field',
  'fill',
  'border',
  'foreground',
  'muted',
  'danger',
  'danger-soft',
  'danger-solid',
  'warning',
  'warning-soft',
  'success',
  'success-soft',
  'tint',
  'tint-soft',
  'tint-text',
  'black',
  'white',
];

const SPACING_UNIT_PX = 4;
const MAX_SPACING_STEP = 100;

// Only font sizes use rem, so that text scales independently of the layout.
const spacingSteps = Array.from(
  { length: MAX_SPACING_STEP * 2 + 1 },
  (_, index) => index / 2,
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Tailwind would read a regular expression in src/core as a class name.
  content: [
    './src/**/*.tsx',
    './src/{components,containers}/**/*.ts',
    './dev/fakes/views/*.tsx',
    '!./src/**/__tests__/**',
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        COLOR_NAMES.map(name => [
          name,
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
      ),
    },
    spacing: {
      px: '1px',
      ...Object.fromEntries(
        spacingSteps.map(step => [step, `${step * SPACING_UNIT_PX}px`]),
      ),
    },
    borderRadius: {
      none: '0px',
      small: '7px',
      tile: '12px',
      card: '16px',
      'code-card': '22px',
      sheet: '24px',
      full: '9999px',
    },
    fontWeight: {},
    fontFamily: {
      medium: ['Manrope-Medium'],
      bold: ['Manrope-Bold'],
      extrabold: ['Manrope-ExtraBold'],
      'mono-bold': ['JetBrainsMono-Bold'],
    },
    fontSize: {
      brand: ['2.5rem', { lineHeight: '3rem', letterSpacing: '-1.2px' }],
      display: ['2rem', { lineHeight: '2.5rem', letterSpacing: '-1px' }],
      heading: ['1.625rem', { lineHeight: '2rem', letterSpacing: '-0.8px' }],
      'card-title': [
        '1.375rem',
        { lineHeight: '1.75rem', letterSpacing: '-0.7px' },
      ],
      title: ['1.125rem', { lineHeight: '1.5rem', letterSpacing: '-0.5px' }],
      'row-title': [
        '1rem',
        { lineHeight: '1.375rem', letterSpacing: '-0.2px' },
      ],
      body: ['0.9375rem', { lineHeight: '1.3125rem' }],
      control: ['0.875rem', { lineHeight: '1.25rem' }],
      caption: ['0.8125rem', { lineHeight: '1.125rem' }],
      badge: ['0.75rem', { lineHeight: '1rem' }],
      overline: ['0.75rem', { lineHeight: '1rem', letterSpacing: '0.7px' }],
      input: '1rem',
      code: '1.25rem',
      'code-large': '2rem',
    },
  },
};
