export const deleteAll = {
  title: 'Delete all data',
};
