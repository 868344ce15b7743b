export const companions = {
  title: 'Shortcuts, widget and watch',
};
