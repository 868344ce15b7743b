export const reminders = {
  title: 'Arrival reminders',
};
