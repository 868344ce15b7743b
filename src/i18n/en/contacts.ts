export const contacts = {
  title: 'From contact',
};
