export const reminders = {
  title: 'Arrival reminders',
  actionFailed: 'That didn’t work. You can change it in your phone’s settings.',
  notification: {
    title: 'You’ve arrived',
    namedTitle: 'You’ve arrived at {{name}}',
    lockedBody: 'Unlock to view the code',
    testTitle: 'Test reminder',
    testBody: 'Example place: your code shows here',
  },
  problems: {
    locationSwitch:
      'Switch on your phone’s location so that Doorpin can tell when you arrive.',
    location: 'Allow location so that Doorpin can tell when you arrive.',
    backgroundLocation:
      'Allow location “Always” so that codes show while Doorpin is closed.',
    preciseLocation:
      'Turn on precise location. An approximate one can’t tell which door you’re at.',
    notifications: 'Allow notifications so that codes can show on arrival.',
    registration:
      'Your phone didn’t start watching your places. If trying again doesn’t help, restart it.',
  },
  permissions: {
    continue: 'Continue',
    notifications: {
      title: 'Get the code on arrival',
      reason:
        'Doorpin uses a notification to put the code on your lock screen when you reach the door.',
      action: 'Allow notifications',
    },
    location: {
      title: 'Know when you arrive',
      reason:
        'Doorpin compares your location with your pins, on this phone only.',
      action: 'Allow location',
    },
    backgroundLocation: {
      title: 'Allow location “Always”',
      reason:
        'Doorpin uses your location to show the code on arrival, even when the app is closed or not in use.',
      action: 'Allow “Always”',
    },
  },
  warning: { title: 'Reminders aren’t working', action: 'Check reminders' },
  locationDenied: {
    title: 'Location is off for Doorpin',
    message:
      'Codes can’t show on arrival and the map can’t find you. You can still drag a pin into place.',
  },
  rows: {
    location: 'Location',
    locationStatus: {
      granted: 'Always',
      backgroundLocation: 'While using',
      location: 'Off',
      locationSwitch: 'Switched off',
    },
    preciseLocation: 'Precise location',
    notifications: 'Notifications',
    notificationsOff: 'Codes can’t show on arrival',
    on: 'On',
    off: 'Off',
  },
  statuses: {
    registered: 'Watching',
    unregistered: 'Not watching',
    distant: 'When closer',
    off: 'Reminder off',
    noPin: 'No pin',
    noCode: 'No code',
    expired: 'Expired',
  },
  check: {
    loading: 'Checking your reminders…',
    readyTitle: 'Nothing to fix',
    readyMessage: 'This phone is set up to show codes on arrival.',
    problemCount_one: 'One thing to fix',
    problemCount_other: '{{count}} things to fix',
    iosLockScreenNote:
      'iPhone hides the code on the lock screen until it recognizes you, unless Show Previews is “Always”. It clears an old reminder only when Doorpin next runs.',
    watchedCount_one: 'Watching {{watchedCount}} of {{count}} place',
    watchedCount_other: 'Watching {{watchedCount}} of {{count}} places',
    locationHint: 'No place is watched until you fix location above.',
    distantHint:
      'Your phone watches the nearest places and switches to others as you travel.',
    radiusHint:
      'Reminder late or missing? Widen that place’s radius to {{distance}} or more.',
    lastReminder: 'Last reminder {{time}}',
    noReminderYet: 'No reminder yet',
    emptyTitle: 'Add a place',
    emptyMessage: 'Give it a pin to get its code on arrival',
    errorTitle: 'Couldn’t check reminders',
    errorMessage: 'Your phone didn’t answer. Your places haven’t changed.',
  },
  test: {
    action: 'Send a test reminder',
    sent: 'Test reminder sent.',
    failed: 'The test reminder wasn’t sent. Try again.',
  },
};
