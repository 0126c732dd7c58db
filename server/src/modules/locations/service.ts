import { eq } from 'drizzle-orm';
import { runTransaction, type QueryExecutor } from '../../db/database.ts';
import { locations } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../http/problem.ts';
import { getOwnedProfile, lockOwnedProfile, type OwnedProfileKey } from '../profiles/ownership.ts';
import type { Location, LocationUpdate } from './schemas.ts';

const EMPTY_LOCATION = {
  line1: '',
  city: '',
  country: '',
  lat: null,
  lng: null,
  showPublic: false,
};

/** A profile has no row until its first update. */
async function readLocation(executor: QueryExecutor, profileId: string): Promise<Location> {
  const [row] = await executor.select().from(locations).where(eq(locations.profileId, profileId));
  return row ?? { profileId, ...EMPTY_LOCATION };
}

function assertCompleteCoordinates({ lat, lng }: Location): void {
  if ((lat === null) === (lng === null)) return;
  throw createFieldError(
    { field: lat === null ? 'lat' : 'lng', code: 'required' },
    'lat and lng must both be numbers or both be null',
  );
}

export async function getLocation({ database }: Dependencies, key: OwnedProfileKey) {
  const profile = await getOwnedProfile(database, key);
  return readLocation(database, profile.id);
}

export function updateLocation(
  { database }: Dependencies,
  key: OwnedProfileKey,
  update: LocationUpdate,
): Promise<Location> {
  return runTransaction(database, async (transaction) => {
    const profile = await lockOwnedProfile(transaction, key);
    const location = { ...(await readLocation(transaction, profile.id)), ...update };
    assertCompleteCoordinates(location);
    await transaction
      .insert(locations)
      .values(location)
      .onConflictDoUpdate({ target: locations.profileId, set: location });
    return location;
  });
}
