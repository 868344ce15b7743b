import { listClassNames } from './listClassNames';

it.each([
  ["<View className='flex-1 p-4' />", ['flex-1', 'p-4']],
  ["<ScrollView contentContainerClassName='gap-2' />", ['gap-2']],
  ["<View className={clsx('p-4', isOn && 'bg-tint')} />", ['p-4', 'bg-tint']],
  ["<View className={fill === 'field' ? 'p-1' : 'p-2'} />", ['p-1', 'p-2']],
  ["const TILE_CLASS_NAME = 'min-h-20';", ['min-h-20']],
  ["const FILL_CLASSES = { tint: 'bg-tint' } as const;", ['bg-tint']],
  ["const tone = { className: 'bg-fill', color: 'muted' };", ['bg-fill']],
  ["cssInterop(Input, { className: 'style' });", []],
  ["<Text variant='caption' />", []],
])('lists the classes in %s', (sourceText, expected) => {
  expect(listClassNames('Example.tsx', sourceText)).toEqual(expected);
});
