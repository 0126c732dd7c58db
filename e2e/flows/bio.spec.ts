import { createOwner, createSession } from '../support/accounts';
import {
  expect,
  getButton,
  getField,
  goOffline,
  goOnline,
  openApp,
  test,
  waitForCachedText,
} from '../support/app';

async function openEditor(page, owner, session = owner) {
  await openApp(page, session, `${owner.profilePath}/bio`);
  await expect(getField(page, 'Bio')).toHaveValue(owner.profile.bio);
}

async function saveBio(page, text) {
  await getField(page, 'Bio').fill(text);
  await getButton(page, 'Save').click();
}

const listSavedBios = async ({ api, profilePath }) =>
  (await api.get(`${profilePath}/bio/revisions`)).data.map(({ bio }) => bio);

/** The server commits the next save, but the app never receives the response. */
function dropNextSaveResponse(page) {
  return page.route(
    '**/api/v1/profiles/*/bio',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
}

test('a draft typed offline survives a restart and is saved after reconnecting', async ({
  page,
}) => {
  const owner = await createOwner({ bio: 'Fresh bread.' });
  await openEditor(page, owner);
  await waitForCachedText(page, 'Fresh bread.');
  await getField(page, 'Bio').fill('Fresh bread.\nClosed');

  await goOffline(page);
  await getField(page, 'Bio').pressSequentially(' this Friday.');
  await page.reload();

  await expect(getField(page, 'Bio')).toHaveValue('Fresh bread.\nClosed this Friday.');
  await expect(page.getByText('Draft kept on this phone')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await goOnline(page);
  await expect(getButton(page, 'Save')).toBeEnabled();
  expect(await listSavedBios(owner)).toEqual(['Fresh bread.']);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved and live')).toBeVisible();

  await page.goto(owner.profile.publicUrl);
  await expect(page.locator('.bio p')).toHaveText(['Fresh bread.', 'Closed this Friday.']);
});

test.describe('two devices in conflict', () => {
  async function createConflict(page, browser) {
    const owner = await createOwner({ bio: 'Fresh bread.' });
    const secondPage = await browser.newPage();
    await openEditor(page, owner);
    await openEditor(secondPage, owner, await createSession(owner.email, 'iPad Air'));
    await saveBio(secondPage, 'Open Mondays too.');
    await secondPage.getByText('Saved and live').waitFor();
    await secondPage.close();

    await saveBio(page, 'Closed this Friday.');
    await expect(page.getByRole('dialog')).toContainText(
      /Saved from iPad Air.*Open Mondays too.*Closed this Friday/s,
    );
    return owner;
  }

  test('"Save my draft" saves on top, and the other text stays in History', async ({
    page,
    browser,
  }) => {
    const owner = await createConflict(page, browser);

    await getButton(page, 'Save my draft').click();

    await expect(page.getByText('Saved and live')).toBeVisible();
    expect(await listSavedBios(owner)).toEqual([
      'Closed this Friday.',
      'Open Mondays too.',
      'Fresh bread.',
    ]);
  });

  test('"Keep the saved one" shows the other text and saves nothing', async ({ page, browser }) => {
    const owner = await createConflict(page, browser);

    await getButton(page, 'Keep the saved one').click();

    await expect(getField(page, 'Bio')).toHaveValue('Open Mondays too.');
    expect(await listSavedBios(owner)).toEqual(['Open Mondays too.', 'Fresh bread.']);
  });
});

test.describe('a save whose response is lost', () => {
  test('succeeds on Retry with one revision', async ({ page }) => {
    const owner = await createOwner();
    await openEditor(page, owner);
    await dropNextSaveResponse(page);
    await saveBio(page, 'Fresh bread.');

    await getButton(page, 'Retry').click();

    await expect(page.getByText('Saved and live')).toBeVisible();
    expect(await listSavedBios(owner)).toEqual(['Fresh bread.']);
  });

  test('does not conflict with further typing', async ({ page }) => {
    const owner = await createOwner();
    await openEditor(page, owner);
    await dropNextSaveResponse(page);
    await saveBio(page, 'Fresh bread.');
    await getButton(page, 'Retry').waitFor();

    await saveBio(page, 'Fresh bread. Daily.');

    await expect(page.getByText('Saved and live')).toBeVisible();
    expect(await listSavedBios(owner)).toEqual(['Fresh bread. Daily.', 'Fresh bread.']);
  });
});

test.describe('the public bio at 320 px', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('each line has its own direction', async ({ page }) => {
    const { profile } = await createOwner({ bio: 'Fresh bread!\nخبز طازج!' });

    await page.goto(profile.publicUrl);

    await expect(page.locator('.bio p').nth(0)).toHaveCSS('direction', 'ltr');
    await expect(page.locator('.bio p').nth(1)).toHaveCSS('direction', 'rtl');
  });

  test('a long word wraps', async ({ page }) => {
    const { profile } = await createOwner({ bio: 'W'.repeat(300) });

    await page.goto(profile.publicUrl);

    expect(await page.locator('.bio p').evaluate((line) => line.scrollWidth)).toBeLessThanOrEqual(
      320,
    );
  });

  test('stacked combining marks do not change a pixel of the name above', async ({ page }) => {
    const captureHeading = async (bio) => {
      await page.goto((await createOwner({ bio })).profile.publicUrl);
      return page.getByRole('heading', { level: 1 }).screenshot();
    };

    expect(await captureHeading(`x${'\u030d'.repeat(200)}`)).toEqual(await captureHeading('x'));
  });
});
