import { eq } from 'drizzle-orm';
import { accounts } from '../src/db/schema/index.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { accentColors } from '../src/modules/appearance/accents.ts';
import { upsertAccount } from '../src/modules/accounts/service.ts';
import { saveBio } from '../src/modules/bio/service.ts';
import type { ProfileCreation, ProfileUpdate } from '../src/modules/profiles/schemas.ts';
import { createProfile, updateProfile } from '../src/modules/profiles/service.ts';

export const DEMO_EMAIL = 'demo@awning.example';

interface DemoProfile {
  creation: ProfileCreation;
  update: ProfileUpdate;
  bioVersions: string[];
}

const demoProfiles: DemoProfile[] = [
  {
    creation: { handle: 'rye-and-ember', type: 'business', categoryId: 'bakery' },
    update: {
      displayName: 'Rye & Ember',
      tagline: 'Neighbourhood bakery · Porto',
      accent: accentColors.terracotta,
      status: 'live',
    },
    bioVersions: [
      'A small bakery in Porto. Opening soon!',
      'Sourdough and cardamom buns.\nWed–Sun from 8.',
      'Slow-fermented sourdough and cardamom buns, baked before sunrise 🥐\nTue–Sun, 7 till sold out.',
    ],
  },
  {
    creation: { handle: 'north-light', type: 'freelancer', categoryId: 'photography' },
    update: {
      displayName: 'North Light Studio',
      tagline: 'Photographer',
      theme: 'dark',
      accent: accentColors.teal,
      buttonShape: 'square',
      status: 'live',
    },
    bioVersions: [
      'Portrait and product photography.\nتصوير احترافي للمنتجات!\nPrints at example.com/north.',
    ],
  },
  {
    creation: { handle: 'clay-club', type: 'creator', categoryId: 'ceramics-pottery' },
    update: {
      displayName: 'Clay Club',
      tagline: 'Pottery evenings for beginners',
      theme: 'brand',
      accent: accentColors.violet,
      buttonShape: 'pill',
    },
    bioVersions: [],
  },
];

/** Creates the demo account on the first run; later runs keep what was edited. */
export async function seedDemoAccount(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  if ((await database.$count(accounts, eq(accounts.email, DEMO_EMAIL))) > 0) return;

  const accountId = await upsertAccount(database, DEMO_EMAIL, clock.now());
  for (const { creation, update, bioVersions } of demoProfiles) {
    const profile = await createProfile(dependencies, accountId, creation);
    const key = { accountId, profileId: profile.id };
    await updateProfile(dependencies, key, update);
    for (const [baseVersion, bio] of bioVersions.entries()) {
      await saveBio(dependencies, key, { bio, baseVersion, deviceName: 'Pixel 9' });
    }
  }
}
