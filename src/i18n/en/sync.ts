export const sync = {
  title: 'Sync',
  devices: 'Devices and sync key',
  getPlus: 'Get Plus to sync',
  syncNow: 'Sync now',
  retry: 'Retry',
  retryLabel: 'Retry sync',
  enableFailed: 'Couldn’t turn on sync. Try again.',
  privacy:
    'Places, codes and photos are encrypted before they leave this phone. Only your devices can read them. Turning sync off keeps everything here.',
  intro: {
    title: 'Your codes on every device',
    message:
      'Add a place on one and it appears on the others. Everything is encrypted first, so only your devices can read it.',
  },
  status: {
    off: 'Off',
    syncing: 'Syncing…',
    progress: 'Syncing… {{percent}}%',
    pending: 'Sync pending',
    pendingChanges_one: 'Sync pending · {{count}} change',
    pendingChanges_other: 'Sync pending · {{count}} changes',
    failed: 'Sync failed',
    synced: 'Last synced {{time}}',
  },
  unavailable: {
    plus: 'Included in Doorpin Plus',
    ios: 'Sign in to iCloud and turn on iCloud Drive',
    android: 'Turn on Google backup to sync',
  },
  failures: {
    offline: {
      title: 'You’re offline',
      message: 'Your changes are safe here and sync when you reconnect.',
    },
    unreachable: {
      title: 'Can’t reach sync right now',
      message: 'Your changes are safe here. Doorpin keeps trying.',
    },
    refused: {
      title: 'Sync wasn’t allowed',
      message:
        'Your changes are safe here. Try another network, or update Doorpin.',
    },
    signedOut: {
      title: 'This phone is signed out',
      message: 'Sign in to your cloud account in the phone’s settings.',
    },
    missingKey: {
      title: 'The sync key isn’t on this phone',
      message:
        'Enter the key from another device, or turn sync off and on to make a new one.',
    },
    changedKey: {
      title: 'The sync key changed',
      message:
        'Another device set a new key, or this phone is in a different cloud account. If you continue, that account’s devices get your codes.',
      action: 'Sync with the new key',
    },
    storage: {
      title: 'Couldn’t save incoming changes',
      message: 'Free up some storage and try again.',
    },
  },
  unreadable: {
    title_one: '{{count}} synced item couldn’t be read',
    title_other: '{{count}} synced items couldn’t be read',
    message:
      'Everything else is synced. Update Doorpin, then open it on your other devices so they can send a fresh copy.',
  },
  damagedPhotos: {
    title_one: '{{count}} photo on this phone is damaged',
    title_other: '{{count}} photos on this phone are damaged',
    message: 'Everything else is synced. Remove any photo that won’t open.',
  },
  setup: {
    title: 'Set up sync',
    message:
      'This phone has no sync key yet. If you already sync on another device, enter its key, or give your cloud account a few minutes to bring it over.',
    start: 'This is my first device',
  },
  key: {
    section: 'Add another device',
    title: 'Sync key',
    overline: 'Keep it private',
    hidden: 'Sync key hidden',
    show: 'Show sync key',
    hide: 'Hide sync key',
    promptTitle: 'Show your sync key',
    readFailed: 'Couldn’t read the sync key on this phone.',
    help: {
      ios: 'On an iPhone with the same iCloud Keychain, just turn on sync. On any other phone, enter this key. Anyone who has it can read your codes.',
      android:
        'On your other phone, turn on sync and enter this key. Anyone who has it can read your codes.',
    },
  },
  join: {
    title: 'Enter a sync key',
    subtitle: 'Link this phone to another device',
    message:
      'On your other device, open Settings, then Devices and sync key. Both devices keep the places they have.',
    replaceTitle: 'This replaces your current key',
    replaceMessage:
      'If another device stops syncing, enter the new key there too.',
    label: 'Sync key',
    placeholder: '9 groups of 4 characters',
    submit: 'Link this phone',
    done: 'Sync key accepted.',
    errors: {
      character: 'A sync key has only digits and letters, and never a U.',
      tooShort: 'That key is too short. It has 9 groups of 4 characters.',
      tooLong: 'That key is too long. It has 9 groups of 4 characters.',
      checksum: 'That key has a typo. Compare it with your other device.',
    },
  },
};
