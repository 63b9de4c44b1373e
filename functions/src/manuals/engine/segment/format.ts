import { deflateSync, inflateSync } from 'node:zlib';
import { decode, encode } from '@msgpack/msgpack';
import type { Passage } from '@models/manuals/Passage';
import type { Language } from '@server/manuals/engine/text/languages';

/** Raise it when the stored shape or the making of terms changes. */
export const SEGMENT_VERSION = 5;

/** Small enough that a citation unpacks little, large enough to compress well. */
export const PASSAGES_PER_BUNDLE = 48;

/**
 * A passage's place in the stream of terms, which holds in turn its outer
 * headings, its own heading, its column headers and its body.
 */
export interface PassageSpan {
  page: number;
  kind: Passage['kind'];
  language: Language;
  start: number;
  headingStart: number;
  headersStart: number;
  bodyStart: number;
  end: number;
}

export interface SegmentIndex {
  terms: string[];
  /** For each term, the words of the manual that gave it. */
  spellings: string[][];
  /** Every passage's terms in reading order, as positions in `terms`. */
  stream: number[];
  spans: PassageSpan[];
}

interface StoredSegment {
  version: number;
  index: Uint8Array;
  bundles: Uint8Array[];
}

/** The segment was built by another release. Build it again from its passages. */
export class SegmentVersionError extends Error {
  constructor(version: number) {
    super(
      `The index has format ${version}, but format ${SEGMENT_VERSION} is needed.`,
    );
  }
}

export function packSegment(
  index: SegmentIndex,
  passages: Passage[],
): Uint8Array {
  const bundles: Uint8Array[] = [];
  for (let first = 0; first < passages.length; first += PASSAGES_PER_BUNDLE) {
    const bundle = passages.slice(first, first + PASSAGES_PER_BUNDLE);
    bundles.push(deflateSync(JSON.stringify(bundle)));
  }
  const stored: StoredSegment = {
    version: SEGMENT_VERSION,
    index: deflateSync(encode(index)),
    bundles,
  };
  return encode(stored);
}

export function unpackSegment(bytes: Uint8Array): {
  index: SegmentIndex;
  bundles: Uint8Array[];
} {
  const { version, index, bundles } = decode(bytes) as StoredSegment;
  if (version !== SEGMENT_VERSION) {
    throw new SegmentVersionError(version);
  }
  return { index: decode(inflateSync(index)) as SegmentIndex, bundles };
}

export function unpackBundle(bundle: Uint8Array): Passage[] {
  return JSON.parse(inflateSync(bundle).toString());
}

/** The passages that a segment was built from, whatever its version. */
export function storedPassages(bytes: Uint8Array): Passage[] {
  return (decode(bytes) as StoredSegment).bundles.flatMap(unpackBundle);
}
