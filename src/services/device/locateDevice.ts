import { SECOND } from '@models/common/Time';
import type { Position } from '@models/machines/Position';
import { geolocation } from './geolocation';

export type LocationFailure = 'denied' | 'unavailable';

const PERMISSION_DENIED = 1;

export const locateDevice = (): Promise<Position | LocationFailure> =>
  new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
      // On Android, high accuracy selects satellites alone, which give no fix inside a plant.
      {
        enableHighAccuracy: false,
        timeout: 30 * SECOND,
        maximumAge: 30 * SECOND,
      },
    ),
  );
