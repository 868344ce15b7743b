export const contacts = {
  title: 'From contact',
  permission: {
    title: 'Fill in from a contact',
    message:
      'Doorpin reads your contacts to fill in a name and a pin, and looks up the address you pick through your phone’s map service.',
    confirm: 'Continue',
  },
  search: 'Search contacts',
  loading: 'Loading your contacts',
  geocoding: 'Looking up the address',
  geocodingNotice: 'Your phone’s map service looks up the address you pick.',
  addressCount_zero: 'No address',
  addressCount_other: '{{count}} addresses',
  chooseAddress: 'Which address?',
  empty: {
    title: 'No contacts to show',
    message:
      'There are none on this phone, or none are shared with Doorpin. Go back and type a name.',
  },
  noResults: {
    title: 'No contacts match',
    message: 'Try another name or street.',
  },
  failed: {
    title: 'Couldn’t open your contacts',
    message: 'Try again, or go back and type a name.',
  },
  result: {
    pinned: 'Pin set at their address',
    noAddress: 'This contact has no address',
    notFound: 'Couldn’t find that address',
    dropPin: 'Only the name is filled in. Drop the pin on the map yourself.',
    checkPin: 'Only the name is filled in. Check the pin on the map.',
  },
};
