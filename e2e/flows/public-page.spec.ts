import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/app';
import { createOwnerWithContent, themeSamples } from '../support/publicPage';

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
}

for (const { theme, accent } of themeSamples) {
  test.describe(`${theme} theme`, () => {
    test('the profile page has no accessibility violation', async ({ page }) => {
      const { profile } = await createOwnerWithContent({ theme, accent });

      await page.goto(profile.publicUrl);

      await expect(page.getByRole('heading', { name: 'Rye & Ember' })).toBeVisible();
      expect(await listViolations(page)).toEqual([]);
    });

    test("an item's details have no accessibility violation", async ({ page }) => {
      const { profile } = await createOwnerWithContent({ theme, accent });
      await page.goto(profile.publicUrl);

      await page.getByRole('button', { name: 'Details: Baking class' }).click();

      await expect(page.getByRole('dialog')).toBeVisible();
      expect(await listViolations(page)).toEqual([]);
    });

    test('a custom page has no accessibility violation', async ({ page }) => {
      const { profile } = await createOwnerWithContent({ theme, accent });

      await page.goto(`${profile.publicUrl}/our-story`);

      await expect(page.getByRole('heading', { name: 'Our story' })).toBeVisible();
      expect(await listViolations(page)).toEqual([]);
    });
  });
}

for (const pathname of ['/', '/policies/privacy', '/no-such-handle']) {
  test(`${pathname} has no accessibility violation`, async ({ page }) => {
    await page.goto(`${process.env.E2E_SITE_URL}${pathname}`);

    expect(await listViolations(page)).toEqual([]);
  });
}

test('the longest unbroken text does not scroll sideways at 320 px', async ({ page }) => {
  const { profile } = await createOwnerWithContent({
    displayName: 'W'.repeat(60),
    tagline: 'W'.repeat(100),
    bio: 'W'.repeat(300),
  });
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto(profile.publicUrl);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
