export const passes = {
  title: 'Passes',
};
