import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const POSITION_TIMEOUT_MS = 15_000;

/** `blocked` is a denial after which the system no longer shows the permission prompt. */
export type PositionFailure =
  'denied' | 'blocked' | 'services_disabled' | 'timeout' | 'unavailable';

type PositionResult = { coordinates: { lat: number; lng: number } } | { failure: PositionFailure };

/** expo-location has no timeout option on either platform. */
function readPositionWithTimeout(): Promise<PositionResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ failure: 'timeout' }), POSITION_TIMEOUT_MS);
    // Android's settings dialog would stay open while the timeout runs.
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(({ coords }) =>
        resolve({ coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for the permission if needed. Never rejects. */
export async function readCurrentCoordinates(): Promise<PositionResult> {
  try {
    // Checked first, because iOS reports disabled services as a denied permission.
    if (!(await hasServicesEnabledAsync())) return { failure: 'services_disabled' };
    const { status, canAskAgain } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return { failure: canAskAgain ? 'denied' : 'blocked' };
    return await readPositionWithTimeout();
  } catch {
    return { failure: 'unavailable' };
  }
}
