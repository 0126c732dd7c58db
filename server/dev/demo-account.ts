import { eq } from 'drizzle-orm';
import { accounts } from '../src/db/schema/index.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { addSeconds, SECONDS_PER_DAY } from '../src/lib/clock.ts';
import { upsertAccount } from '../src/modules/accounts/service.ts';
import { saveBio } from '../src/modules/bio/service.ts';
import { createItem, replaceItemImage } from '../src/modules/items/service.ts';
import { createLink, deleteLink } from '../src/modules/links/service.ts';
import { updateLocation } from '../src/modules/locations/service.ts';
import { replaceLogo } from '../src/modules/media/logo.ts';
import { createPage } from '../src/modules/pages/service.ts';
import type { OwnedProfileKey } from '../src/modules/profiles/ownership.ts';
import { createProfile, updateProfile } from '../src/modules/profiles/service.ts';
import { insertDemoEvents, type WeightedLink } from './demo-events.ts';
import { renderDrawing } from './demo-images.ts';
import { demoProfiles, type DemoLink, type DemoProfile } from './demo-profiles.ts';

export const DEMO_EMAIL = 'demo@awning.example';

const SCHEDULE_HOUR = 9;

function getScheduleInstant(now: Date, dayOffset: number | undefined): Date | null {
  if (dayOffset === undefined) return null;
  const instant = addSeconds(now, dayOffset * SECONDS_PER_DAY);
  instant.setHours(SCHEDULE_HOUR, 0, 0, 0);
  return instant;
}

async function seedLinks(dependencies: Dependencies, key: OwnedProfileKey, demoLinks: DemoLink[]) {
  const now = dependencies.clock.now();
  const links: WeightedLink[] = [];
  for (const { startsInDays, endsInDays, deleted, clickWeight, ...fields } of demoLinks) {
    const schedule = {
      startsAt: getScheduleInstant(now, startsInDays),
      endsAt: getScheduleInstant(now, endsInDays),
    };
    const { id } = await createLink(dependencies, key, { ...fields, ...schedule });
    if (deleted) await deleteLink(dependencies, { accountId: key.accountId, id });
    links.push({ id, weight: clickWeight, ...schedule });
  }
  return links;
}

async function seedItems(dependencies: Dependencies, key: OwnedProfileKey, { items }: DemoProfile) {
  for (const { image, ...fields } of items) {
    const { id } = await createItem(dependencies, key, fields);
    const itemKey = { accountId: key.accountId, id };
    if (image) await replaceItemImage(dependencies, itemKey, await renderDrawing(image));
  }
}

async function seedProfile(dependencies: Dependencies, accountId: string, demo: DemoProfile) {
  const { database, clock } = dependencies;
  const { id: profileId } = await createProfile(dependencies, accountId, demo.creation);
  const key = { accountId, profileId };
  await updateProfile(dependencies, key, demo.update);
  for (const [baseVersion, bio] of demo.bioVersions.entries()) {
    await saveBio(dependencies, key, { bio, baseVersion, deviceName: 'Pixel 9' });
  }
  if (demo.logo) await replaceLogo(dependencies, key, await renderDrawing(demo.logo));
  if (demo.location) await updateLocation(dependencies, key, demo.location);
  for (const page of demo.pages) await createPage(dependencies, key, page);
  await seedItems(dependencies, key, demo);
  const links = await seedLinks(dependencies, key, demo.links);
  if (demo.audience) {
    await insertDemoEvents(database, { profileId, audience: demo.audience, links }, clock.now());
  }
}

/** Creates the demo account on the first run; later runs keep what was edited. */
export async function seedDemoAccount(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  if ((await database.$count(accounts, eq(accounts.email, DEMO_EMAIL))) > 0) return;

  const accountId = await upsertAccount(database, DEMO_EMAIL, clock.now());
  for (const demo of demoProfiles) await seedProfile(dependencies, accountId, demo);
}
