import * as Location from 'expo-location';
import { POSITION_TIMEOUT_MS, type Geolocation, type PositionResult } from '../device';

async function readPosition(): Promise<PositionResult> {
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    // The call rejects when location services are off or have no fix.
    return { status: 'unavailable' };
  }
}

/** `getCurrentPositionAsync` has no timeout option, and indoors it may never settle. */
function readPositionWithTimeout(): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    void readPosition().then((result) => {
      clearTimeout(timer);
      resolve(result);
    });
  });
}

export const geolocation: Geolocation = {
  async requestPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    return permission.granted ? readPositionWithTimeout() : { status: 'denied' };
  },
};
