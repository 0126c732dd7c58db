import { expect, getButton, openApp, test } from '../support/app';
import { createOwnerWithContent } from '../support/publicPage';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

test('a saved appearance shows on the public page', async ({ page }) => {
  const owner = await createOwnerWithContent();
  await openApp(page, owner, `${owner.profilePath}/appearance`);

  await getRadio(page, 'Teal').click();
  await getRadio(page, 'Pill').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.goto(owner.profile.publicUrl);
  const starredLink = page.getByRole('link', { name: 'Order for pick-up' });
  await expect(starredLink).toHaveCSS('background-color', 'rgb(15, 118, 110)');
  await expect(starredLink).toHaveCSS('border-radius', '28px');
});

test('the preview and every control fit a 390×844 phone with the longest text', async ({
  page,
}) => {
  const owner = await createOwnerWithContent({
    displayName: 'Name '.repeat(12),
    tagline: 'Tagline '.repeat(12),
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });

  await openApp(page, owner, `${owner.profilePath}/appearance`);

  await expect(page.getByText('Gift cards')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Preview/ })).toBeInViewport({ ratio: 1 });
  await expect(getRadio(page, 'Pill')).toBeInViewport({ ratio: 1 });
});
