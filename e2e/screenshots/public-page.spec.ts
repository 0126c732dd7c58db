import { getDemoOwner } from '../support/accounts';
import { test } from '../support/app';
import { createOwnerWithContent, themeSamples } from '../support/publicPage';

const viewports = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

async function capturePage(page, url, name) {
  await page.goto(url);
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: `screenshots/public-page/${name}.${viewport.width}.png`,
      fullPage: true,
    });
  }
}

for (const { theme, accent } of themeSamples) {
  test(`${theme} theme`, async ({ page }) => {
    const { api, profile, profilePath } = await createOwnerWithContent({ theme, accent });
    for (const buttonShape of ['rounded', 'square', 'pill']) {
      await api.patch(profilePath, { buttonShape });
      await capturePage(page, profile.publicUrl, `${theme}-${buttonShape}`);
    }
    await capturePage(page, `${profile.publicUrl}/our-story`, `${theme}-custom-page`);
  });
}

test('logo and item pictures', async ({ page }) => {
  await capturePage(page, (await getDemoOwner()).profile.publicUrl, 'demo');
});

test('site pages', async ({ page }) => {
  await capturePage(page, `${process.env.E2E_SITE_URL}/`, 'home');
  await capturePage(page, `${process.env.E2E_SITE_URL}/no-such-handle`, 'not-found');
  await capturePage(page, `${process.env.E2E_SITE_URL}/policies/privacy`, 'policy');
});
