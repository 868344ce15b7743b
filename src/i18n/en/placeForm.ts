export const placeForm = {
  title: 'New place',
  keys: {
    insert: 'Type {{character}}',
    fullKeyboard: 'Use the full keyboard',
    numberPad: 'Use the number pad',
  },
  expiry: {
    untilDay: 'Works until the end of {{expiry}}.',
    untilTime: 'Works until {{expiry}}.',
    setTime: 'Set a time',
    clear: 'Never expires',
    inPast: 'That time has passed. Choose a later one.',
  },
};
