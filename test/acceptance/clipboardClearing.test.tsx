import { renderPlaceDetail } from '../support/renderPlaceDetail';
import { advanceTime, pressButton } from '../support/userActions';

it('Clipboard clearing', async () => {
  const phone = await renderPlaceDetail({ codes: [{ value: '4821' }] });
  await pressButton('Copy');

  await advanceTime(59_000);
  expect(await phone.clipboard.readText()).toBe('4821');

  await advanceTime(1000);
  expect(await phone.clipboard.readText()).toBe('');
});
