export const photos = {
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
};
