export const appearance = {
  title: 'Icon and tint',
};
