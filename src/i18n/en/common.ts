export const common = {
  appName: 'Doorpin',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  keepIt: 'Keep it',
  notNow: 'Not now',
  openSettings: 'Open Settings',
  openSettingsFailed: 'Couldn’t open Settings. Open it from your home screen.',
  save: 'Save',
  saveFailed: 'That wasn’t saved. Check your free storage and try again.',
  tryAgain: 'Try again',
  tabs: { Places: 'Places', Passes: 'Passes', Settings: 'Settings' },
};

export const categories = {
  home: 'Home',
  friend: 'Friend',
  rental: 'Rental',
  gym: 'Gym',
  garage: 'Garage',
  office: 'Office',
  other: 'Other',
};

export const validation = {
  nameRequired: 'Give this place a name.',
  codeRequired: 'Enter the code.',
  tagRequired: 'Enter a tag.',
  tooLong: 'Use {{maxLength}} characters or fewer.',
  tooManyTags: 'A place can have up to {{maxCount}} tags.',
};

export const format = {
  meters: '{{value}} m',
  kilometers: '{{value}} km',
  feet: '{{value}} ft',
  miles: '{{value}} mi',
  dateTime: '{{date}} at {{time}}',
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
