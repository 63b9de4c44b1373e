import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Refusal } from '@models/common/Refusal';
import type { Segment } from '@server/manuals/engine';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import {
  type IndexAddress,
  indexPacks,
  indexPartId,
  indexParts,
} from './records';

/** Counted as stored. An opened index takes about 14 times as much memory. */
const CACHED_BYTES = 32 * 2 ** 20;

export async function readIndex(
  work: UnitOfWork,
  address: IndexAddress,
): Promise<Uint8Array> {
  const pieces =
    'packId' in address
      ? [(await work.get(indexPacks, address.packId))?.bytesByKey[address.key]]
      : await Promise.all(
          range(address.parts).map(
            async part =>
              (
                await work.get(indexParts, indexPartId(address.key, part))
              )?.bytes,
          ),
        );
  if (!pieces.every(piece => piece !== undefined)) {
    // The source was replaced or withdrawn after its manifest was read.
    throw new Refusal('busy');
  }
  return Buffer.concat(pieces);
}

async function open(bytes: Uint8Array): Promise<Segment> {
  const { openSegment, buildSegment, storedPassages, SegmentVersionError } =
    await import('@server/manuals/engine');
  try {
    return openSegment(bytes);
  } catch (error) {
    if (error instanceof SegmentVersionError) {
      return openSegment(buildSegment(storedPassages(bytes)));
    }
    throw error;
  }
}

const opened = new LRUCache<string, Segment, () => Promise<Uint8Array>>({
  maxSize: CACHED_BYTES,
  ignoreFetchAbort: true,
  async fetchMethod(_key, _stale, { options, context: read }) {
    const bytes = await read();
    options.size = bytes.length;
    return open(bytes);
  },
});

/** From memory where this instance has opened it before. */
export const openIndex = (
  work: UnitOfWork,
  address: IndexAddress,
): Promise<Segment> =>
  opened.forceFetch(address.key, { context: () => readIndex(work, address) });
