import { z } from 'zod';

/** Serialises epoch milliseconds. */
export const instantSchema = z
  .number()
  .transform(at => new Date(at).toISOString())
  .pipe(z.iso.datetime());

/** Parses RFC 3339 to epoch milliseconds. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text));
