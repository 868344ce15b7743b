const tintNames = {
  1: 'Amber',
  2: 'Tangerine',
  3: 'Coral',
  4: 'Rose',
  5: 'Lilac',
  6: 'Sky',
  7: 'Teal',
  8: 'Mint',
  9: 'Lime',
};

export const appearance = {
  title: 'Icon and tint',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  tint: 'Tint · {{name}}',
  tintLabel: '{{name}} tint',
  tintNames,
  icon: 'App icon',
  iconLabel: '{{name}} icon',
  iconNames: { ...tintNames, 10: 'Night', 11: 'Paper', 12: 'Keypad' },
  iconFailed: 'Couldn’t change the icon. Try again.',
  iconChange: {
    title: 'Change the icon?',
    message:
      'Doorpin closes while Android switches it. You may need to add it to your home screen again.',
    confirm: 'Change and close',
  },
};
