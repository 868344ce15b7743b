export const reminders = {
  title: 'Arrival reminders',
  notification: {
    title: 'You’ve arrived',
    namedTitle: 'You’ve arrived at {{name}}',
    lockedBody: 'Unlock to view the code',
    testTitle: 'Test reminder',
    testBody: 'Example place: 1234',
  },
};
