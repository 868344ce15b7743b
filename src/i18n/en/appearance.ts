const tintNames = {
  id1: 'Amber',
  id2: 'Tangerine',
  id3: 'Coral',
  id4: 'Rose',
  id5: 'Lilac',
  id6: 'Sky',
  id7: 'Teal',
  id8: 'Mint',
  id9: 'Lime',
};

export const appearance = {
  title: 'Icon and tint',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  tint: 'Tint',
  selectedTint: 'Tint · {{name}}',
  tintLabel: '{{name}} tint',
  tintNames,
  icon: 'App icon',
  iconLabel: '{{name}} icon',
  iconNames: { ...tintNames, id10: 'Night', id11: 'Paper', id12: 'Keypad' },
  iconFailed: 'Couldn’t change the icon. Try again.',
  iconChange: {
    title: 'Change the icon?',
    message:
      'Doorpin closes while Android switches it. You may need to add it to your home screen again.',
    confirm: 'Change and close',
  },
};
