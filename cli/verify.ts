import { readFile } from 'node:fs/promises';
import { describeFailure } from '@models/history/FailureMessages';
import { enteredHashSchema } from '@models/history/HistoryExport';
import {
  type Verification,
  verifyExport,
} from '@models/history/HistoryVerifier';
import { nativeSha256 } from '@server/history/nativeSha256';
import { printFailure, printResult } from './output';

function parseHeadOption(text: string): string {
  const parsed = enteredHashSchema.safeParse(text);
  if (!parsed.success) {
    throw new Error(`--head must be 64 hexadecimal digits, got "${text}"`);
  }
  return parsed.data;
}

export const verifyBytes = (
  bytes: Uint8Array,
  knownHashes: string[] = [],
): Verification =>
  verifyExport(
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
    {
      knownHashes,
      sha256: nativeSha256,
    },
  );

export async function verifyFile(
  file: string,
  options: { head?: string },
): Promise<void> {
  const knownHashes =
    options.head === undefined ? [] : [parseHeadOption(options.head)];
  let verification: Verification;
  try {
    verification = verifyBytes(await readFile(file), knownHashes);
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
  if (!verification.valid) {
    const message = describeFailure(verification, 'en');
    printResult({
      valid: false,
      seq: verification.seq,
      reason: verification.reason,
      message,
    });
    printFailure(`${file}: ${message}`);
    return;
  }
  const [knownHeadSeq] = Object.values(verification.seqByKnownHash);
  printResult({
    valid: true,
    events: verification.head.seq,
    head: verification.head.hash,
    serial: verification.serial,
    withheld: verification.withheldCount,
    redacted: verification.redactedCount,
    knownHeadSeq,
  });
}
