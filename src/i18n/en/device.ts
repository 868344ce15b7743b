export const device = {
  reminderChannel: 'Arrival reminders',
  mapUnavailable: 'The map isn’t available on this phone.',
  change: {
    date: 'Change date, {{value}}',
    time: 'Change time, {{value}}',
  },
};
