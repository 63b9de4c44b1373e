import type { Workshop } from '../../support/workshop';

export const NOTHING = {
  docChunks: 0,
  indexParts: 0,
  uploads: 0,
  listings: 0,
  publishedSources: 0,
};

/** How many records of each kind the organisation's documents have on the server. */
export async function holdings({ server: { db }, orgId }: Workshop) {
  const counts = Object.keys(NOTHING).map(async name => [
    name,
    (await db.collection(name).where('orgId', '==', orgId).select().get()).size,
  ]);
  return Object.fromEntries(await Promise.all(counts));
}
