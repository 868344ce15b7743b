export const placeDetail = {
  codePosition_one: 'Your code',
  codePosition_other: 'Code {{position}} of {{count}}',
  guestPass: 'Guest pass',
  directions: 'Directions',
  directionsFailed: 'Couldn’t open a maps app on this phone.',
  editPin: 'Map. Edit the pin',
  editDetails: 'Add tags, notes or photos',
  addPin: 'Add a pin',
  addPinMessage: 'Get the code when you arrive',
  reminder: 'Arrival reminder',
  reminderRadius: 'Within {{distance}}',
  showCodeOnArrival: 'Show code in the reminder',
  showCodeOnArrivalOn: 'Readable on your lock screen',
  showCodeOnArrivalOff: 'You unlock Doorpin to see it',
  noCodes: { title: 'No codes yet', action: 'Add a code' },
  allExpired: {
    title: 'No current code',
    message: 'Reminders are paused until you update a code or add one.',
    action: 'Update codes',
  },
  expiredCode: {
    options: 'Options for {{label}}',
    message: 'This code has expired. Deleting it can’t be undone.',
    edit: 'Update code',
    delete: 'Delete code',
  },
  pinMoved: {
    title: 'Pin moved',
    message: 'It’s {{distance}} from the spot you saved.',
    moveBack: 'Move back',
    keep: 'Keep new spot',
  },
  missing: {
    title: 'This place was deleted',
    message:
      'It’s no longer on this phone. You can remove any shortcut that points to it.',
  },
};
