import type { GeolocationProvider } from './types';

export const geolocation: GeolocationProvider = navigator.geolocation;
