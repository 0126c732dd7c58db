// The states that every route has. The other files add the states particular to a feature.
import { appRoutes, fillRoutePattern } from '../../src/test/routes';
import { getDemoOwner } from '../support/accounts';
import { failRequests, goOffline, openApp, stallRequests, test } from '../support/app';
import { captureScreen } from '../support/capture';

async function openRoute(page, { pattern, isSignedOut }) {
  if (isSignedOut) return page.goto(pattern);
  const owner = await getDemoOwner();
  const getFirstId = async (listName) =>
    (await owner.api.get(`${owner.profilePath}/${listName}`)).data[0].id;
  const params = {
    profileId: owner.profile.id,
    linkId: await getFirstId('links'),
    itemId: await getFirstId('items'),
    pageId: await getFirstId('pages'),
    policyId: 'privacy',
  };
  await openApp(page, owner, fillRoutePattern(pattern, params));
}

// Code entry needs a requested code; auth.spec.ts captures its states.
for (const route of appRoutes.filter(({ pattern }) => pattern !== '/code')) {
  test(`${route.name}: with data, then offline`, async ({ page }) => {
    await openRoute(page, route);
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `${route.name}/default`);

    await goOffline(page);
    await captureScreen(page, `${route.name}/offline-cached`);
  });

  if (route.isSignedOut) continue;

  test(`${route.name}: loading, then offline with nothing cached`, async ({ page }) => {
    await stallRequests(page);
    await openRoute(page, route);
    await page.locator('[role=button], [role=tab]').filter({ visible: true }).first().waitFor();
    await captureScreen(page, `${route.name}/loading`);

    await goOffline(page);
    await captureScreen(page, `${route.name}/offline-empty`);
  });

  test(`${route.name}: failing`, async ({ page }) => {
    await failRequests(page);
    await openRoute(page, route);
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `${route.name}/error`);
  });
}
