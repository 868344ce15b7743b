export const lock = {
  tagline: 'Your codes, right at the door.',
  promptTitle: 'Unlock Doorpin',
  unlock: 'Unlock',
  unlockWithPasscode: 'Unlock with passcode',
  getStarted: 'Get started',
  encrypted: 'Encrypted on this phone',
  notices: {
    firstRun: {
      title: 'No account, no tracking',
      message:
        'Your codes are encrypted on this phone, and only you can unlock them.',
    },
    passcodeOnly: {
      title: 'Using your passcode',
      message:
        'No face or fingerprint is set up for Doorpin, so it asks for your phone’s passcode.',
    },
    noScreenLock: {
      title: 'Set a screen lock first',
      message:
        'Doorpin protects your codes with your phone’s lock. Add a passcode in Settings, then come back.',
    },
    notRecognized: {
      title: 'That didn’t match',
      message: 'Your codes are still locked. Try again.',
    },
    lockedOut: {
      title: 'Too many tries',
      message:
        'Lock your phone, unlock it with your passcode, then try again here.',
    },
    newerDatabase: {
      title: 'Update Doorpin',
      message:
        'Your codes were saved by a newer version. They’re safe, and open once you update.',
    },
    storage: {
      title: 'Couldn’t open your codes',
      message:
        'Nothing has been deleted. Check your free storage and try again.',
    },
  },
  promptErrors: {
    notRecognized: 'That didn’t match. Try again.',
    lockedOut: 'Too many tries. Unlock your phone with its passcode first.',
    unavailable: 'Couldn’t confirm it’s you. Check your screen lock.',
  },
  recovery: {
    title: 'Can’t open your codes',
    messages: {
      unavailable:
        'This phone’s key isn’t available. That can happen after the screen lock is removed. Nothing has been deleted.',
      corruptDatabase:
        'The data saved on this phone is damaged. Restore a backup, or start over and turn on sync if you use it.',
    },
    restoreBackup: 'Restore a backup',
    startOver: 'Start over',
    startOverTitle: 'Start over with no codes?',
    startOverMessage:
      'You lose access to every place, code and photo on this phone, and the guest passes you shared stop working.',
    startOverFailed: 'Couldn’t start over. Try again.',
  },
};
