import Geolocation from '@react-native-community/geolocation';
import type { GeolocationProvider } from './types';

/** Asks for when-in-use permission at the first call. */
export const geolocation: GeolocationProvider = Geolocation;
