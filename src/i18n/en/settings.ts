export const settings = {
  title: 'Settings',
  sections: {
    reminders: 'Arrival reminders',
    data: 'Your data',
    personalize: 'Make it yours',
    about: 'About',
  },
  plus: 'Doorpin Plus',
  plusOffer: 'Unlimited codes and private sync',
  plusOwned: 'Owned',
  privacySubtitle: 'No account, no tracking',
  importCodes: 'Import codes',
  importSubtitle: 'From your notes or a CSV file',
  restoreFailures: {
    nothingToRestore: 'This store account hasn’t bought Plus.',
    unavailable: 'Can’t reach the store. Try again later.',
  },
  version: 'Doorpin {{version}}',
};
