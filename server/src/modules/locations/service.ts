import { runTransaction, type QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { locations } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../http/problem.ts';
import {
  belongsToOwnedProfile,
  listOwnedRows,
  lockOwnedProfile,
  type OwnedProfileKey,
} from '../profiles/ownership.ts';
import type { Location, LocationUpdate } from './schemas.ts';

const EMPTY_LOCATION = {
  line1: '',
  city: '',
  country: '',
  lat: null,
  lng: null,
  showPublic: false,
};

const getLocationQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(locations)
    .where(belongsToOwnedProfile(locations.profileId))
    .prepare('select_location'),
);

/** A profile has no row until its first update. */
export async function getLocation(
  executor: QueryExecutor,
  key: OwnedProfileKey,
): Promise<Location> {
  const [row] = await listOwnedRows(executor, getLocationQuery, key);
  return row ?? { profileId: key.profileId, ...EMPTY_LOCATION };
}

function assertCompleteCoordinates({ lat, lng }: Location): void {
  if ((lat === null) === (lng === null)) return;
  throw createFieldError(
    { field: lat === null ? 'lat' : 'lng', code: 'required' },
    'lat and lng must both be numbers or both be null',
  );
}

export function updateLocation(
  { database }: Dependencies,
  key: OwnedProfileKey,
  update: LocationUpdate,
): Promise<Location> {
  return runTransaction(database, async (transaction) => {
    await lockOwnedProfile(transaction, key);
    const location = { ...(await getLocation(transaction, key)), ...update };
    assertCompleteCoordinates(location);
    await transaction
      .insert(locations)
      .values(location)
      .onConflictDoUpdate({ target: locations.profileId, set: location });
    return location;
  });
}
