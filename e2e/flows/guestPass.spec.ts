import { expect, test } from '../fixtures';

test('a guest opens a pass until its owner revokes it', async ({
  preview: owner,
  openPhone,
}) => {
  await owner.openPlace('Maple Court');
  await owner.pressButton('Guest pass');
  await owner.getControl('checkbox', 'Inner gate').click();
  await owner.typeText('Label', 'Weekend visit');
  await owner.pressButton('Create and share');
  await expect(owner.phone.getByText('Active passes')).toBeVisible();

  const guest = await openPhone();
  await guest.pressPanelButton('Open shared link');
  await guest.pressButton('Get started');
  await expect(guest.getControl('heading', 'Weekend visit')).toBeVisible();
  await guest.pressButton('Reveal');
  await expect(guest.phone.getByLabel('0 7 B 1 5')).toBeVisible();
  await guest.pressButton('Close');

  await owner.pressButton('Revoke Weekend visit');
  await owner.pressButton('Revoke pass');
  await expect(owner.phone.getByText('Active passes')).toBeHidden();

  await guest.openTab('Passes');
  await guest.pressButton(/^Weekend visit,/);
  await expect(
    guest.getControl('heading', 'This pass is no longer available'),
  ).toBeVisible();
});
