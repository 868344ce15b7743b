import { screen } from '@testing-library/react-native';

import { renderPlaceDetail } from '../../../test/support/renderPlaceDetail';
import { advanceTime, pressButton } from '../../../test/support/userActions';

it('re-renders only itself on a tick', async () => {
  await renderPlaceDetail();
  await pressButton('Reveal');
  const timerProps = screen.getByRole('timer').props;
  const codeProps = screen.getByLabelText('4 8 2 1').props;

  await advanceTime(2000);

  expect(screen.getByRole('timer').props).not.toBe(timerProps);
  expect(screen.getByLabelText('4 8 2 1').props).toBe(codeProps);
});
