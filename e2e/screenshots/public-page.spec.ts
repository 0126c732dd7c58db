import { createOwner, getDemoOwner } from '../support/accounts';
import { test } from '../support/app';
import { createOwnerWithContent, themeSamples } from '../support/publicPage';

const viewports = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

async function captureViewports(page, name, { fullPage = true } = {}) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: `screenshots/public-page/${name}.${viewport.width}.png`,
      fullPage,
    });
  }
}

async function capturePage(page, url, name) {
  await page.goto(url);
  await captureViewports(page, name);
}

/** Fills every text field to its limit with repetitions of `text`. */
async function createOwnerWithLongestText(text) {
  const repeatText = (length) => ''.padEnd(length, text);
  const owner = await createOwner({
    displayName: repeatText(60),
    tagline: repeatText(100),
    bio: repeatText(300),
  });
  const { api, profilePath } = owner;
  await api.post(`${profilePath}/links`, {
    title: repeatText(80),
    url: 'https://bakery.example',
    starred: true,
  });
  await api.post(`${profilePath}/items`, {
    kind: 'product',
    name: repeatText(80),
    description: repeatText(1000),
    priceMinor: 2500,
    currency: 'EUR',
  });
  return owner;
}

const textSamples = {
  'right-to-left': 'خبز طازج كل صباح من مخبز الحي ',
  'longest-text': 'Wolfeschlegelsteinhausenbergerdorff Bakery & Tea Rooms ',
};

for (const [name, text] of Object.entries(textSamples)) {
  test(`${name} with an open item description`, async ({ page }) => {
    const { profile } = await createOwnerWithLongestText(text);
    await page.goto(profile.publicUrl);
    await captureViewports(page, name);

    await page.getByRole('button', { name: /^Details/ }).click();
    await captureViewports(page, `${name}-item-open`, { fullPage: false });
  });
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
