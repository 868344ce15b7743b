import { screen } from '@testing-library/react-native';

import { buildPlace } from '../support/buildPlace';
import { renderUnlockedApp } from '../support/renderApp';
import { typeText } from '../support/userActions';

it('Search by tag', async () => {
  await renderUnlockedApp({
    places: [
      buildPlace({ name: 'Studio 4B', tags: ['work'] }),
      buildPlace({ name: 'York Street', tags: ['family'] }),
    ],
  });
  expect(screen.queryByText('York Street')).toBeOnTheScreen();

  await typeText('Search name or tag', 'work');

  expect(screen.queryByText('Studio 4B')).toBeOnTheScreen();
  expect(screen.queryByText('York Street')).not.toBeOnTheScreen();
});
