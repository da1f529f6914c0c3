import { POSITION_TIMEOUT_MS, type Geolocation } from '@/device';

export const geolocation: Geolocation = {
  requestPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'found', position: { lat: coords.latitude, lon: coords.longitude } }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      );
    }),
};
