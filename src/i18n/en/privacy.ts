export const privacy = {
  title: 'Privacy',
  heading: 'Your codes are yours',
  message:
    'Doorpin has no account, no ads and no tracking. We can’t read your codes, and neither can Apple or Google.',
  sections: {
    onPhone: 'On your phone',
    optional: 'Only if you choose',
    others: 'What others can see',
  },
  topics: {
    encryption: {
      title: 'Everything is encrypted',
      text: 'Codes, names, notes, pins and photos. Your face, fingerprint or passcode unlocks them.',
    },
    location: {
      title: 'Arrival is detected here',
      text: 'Doorpin never sends your location. Your phone holds up to 20 nearby pins, unencrypted and without names, to tell when you arrive.',
    },
    reminders: {
      title: 'Reminders show the code',
      text: 'Anyone who sees your lock screen at the door can read it. You can turn that off for each place.',
    },
    passes: {
      title: 'Guest passes',
      text: 'The codes you share are uploaded encrypted, with no location. Only someone with the link can open them.',
    },
    sync: {
      title: 'Sync and backups',
      text: 'Both are encrypted before they leave your phone. Our server sees only their size, the time and your internet address.',
    },
    shortcuts: {
      title: 'Voice shortcuts',
      text: 'Your phone’s assistant gets your place names, and never a code.',
    },
    maps: {
      title: 'Maps and addresses',
      text: 'Apple or Google draws the map, so they can see which area you view, and any contact address you look up.',
    },
    purchases: {
      title: 'Buying Plus',
      text: 'Your app store handles the payment. We never see your card.',
    },
  },
};
