import { z } from 'zod';
import type { Machine } from './Machine';

/** WGS 84, in degrees. */
export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.output<typeof positionSchema>;

export const NO_POSITION = { lat: null, lng: null } as const;

export const getPosition = ({
  lat,
  lng,
}: Pick<Machine, 'lat' | 'lng'>): Position | null =>
  lat === null || lng === null ? null : { lat, lng };

/** To about a metre, with decimal points in every language, as map apps expect. Empty for null. */
export const formatPosition = (position: Position | null): string =>
  position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : '';
