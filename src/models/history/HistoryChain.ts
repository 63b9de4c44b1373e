import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import type { EventContent, HistoryHead } from './HistoryEvent';

/** SHA-256 of the UTF-8 encoding of `text`, in lower-case hex. */
export type Sha256 = (text: string) => string;

/** Hermes has no crypto module. Node callers pass the faster native function. */
const portableSha256: Sha256 = text => bytesToHex(sha256(utf8ToBytes(text)));

/** SHA-256 of a value's canonical JSON (RFC 8785). */
const hashOf = (value: unknown[], hashText = portableSha256): string =>
  hashText(canonicalize(value) ?? '');

export const textDigest = (
  salt: string,
  value: string,
  hashText?: Sha256,
): string => hashOf(['text', salt, value], hashText);

export function contentDigest(
  salt: string,
  content: EventContent,
  hashText?: Sha256,
): string {
  const {
    machineId,
    seq,
    at,
    kind,
    refId,
    actor,
    channel,
    changes,
    facts,
    erases,
  } = content;
  const texts = Object.fromEntries(
    Object.entries(content.texts).map(([name, { digest }]) => [name, digest]),
  );
  return hashOf(
    [
      'event',
      salt,
      {
        machineId,
        seq,
        at,
        kind,
        refId,
        actor,
        channel,
        changes,
        facts,
        texts,
        erases,
      },
    ],
    hashText,
  );
}

export const linkHash = (
  previousHash: string,
  seq: number,
  digest: string,
  hashText?: Sha256,
): string => hashOf(['link', previousHash, seq, digest], hashText);

/** Starting from the machine's id keeps one machine's log from passing as another's. */
export function emptyHead(machineId: string): HistoryHead {
  return { id: machineId, seq: 0, hash: hashOf(['machine', machineId]), at: 0 };
}
