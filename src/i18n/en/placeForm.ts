export const placeForm = {
  title: 'New place',
};
