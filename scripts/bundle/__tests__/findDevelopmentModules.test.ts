import { findDevelopmentModules } from '../findDevelopmentModules';

it.each([
  'dev/fakes/FakeBilling.ts',
  'test/support/buildPlace.ts',
  'src/core/__tests__/fixtures.ts',
])('reports %s', relativePath => {
  expect(findDevelopmentModules([`/app/${relativePath}`], '/app')).toEqual([
    relativePath,
  ]);
});

it.each(['index.js', 'src/App.tsx', 'node_modules/library/dev/index.js'])(
  'accepts %s in a project under a dev directory',
  relativePath => {
    const modulePaths = [`/home/dev/app/${relativePath}`];

    expect(findDevelopmentModules(modulePaths, '/home/dev/app')).toEqual([]);
  },
);
