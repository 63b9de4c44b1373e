import {
  contentDigest,
  emptyHead,
  linkHash,
  type Sha256,
  textDigest,
} from './HistoryChain';
import type { SealedText } from './HistoryEvent';
import {
  type Checkpoint,
  type ExportedEvent,
  exportEnvelopeSchema,
  isExportedEvent,
  type LogSummary,
} from './HistoryExport';

export type FailureReason =
  | 'malformed'
  | 'outOfSequence'
  | 'contentChanged'
  | 'linkBroken'
  | 'unrecordedErasure'
  | 'headMismatch'
  | 'serialMismatch'
  | 'knownHeadMissing';

export interface VerificationFailure {
  valid: false;
  /** The position of the first bad event. Null if no single event is at fault. */
  seq: number | null;
  reason: FailureReason;
  /** Set for `knownHeadMissing`. */
  missingHash?: string;
}

export interface VerificationSuccess extends LogSummary {
  valid: true;
  withheldCount: number;
  /** Events with at least one erased text. */
  redactedCount: number;
  /** The `seq` at which each of `knownHashes` was found. */
  seqByKnownHash: Record<string, number>;
}

export type Verification = VerificationSuccess | VerificationFailure;

export interface VerifyOptions {
  /** Head hashes received earlier. The log must contain each of them. */
  knownHashes?: readonly string[];
  sha256?: Sha256;
}

const createFailure = (
  reason: FailureReason,
  seq: number | null,
): VerificationFailure => ({ valid: false, seq, reason });

/** Verifies one machine's log incrementally, without retaining its events. */
export class HistoryVerifier {
  private head: Checkpoint;
  private failure: VerificationFailure | null = null;
  private serial: unknown = null;
  private withheldCount = 0;
  private redactedCount = 0;
  /** By text digest, the `seq` of each erased text that no later event has listed yet. */
  private readonly unrecordedErasures = new Map<string, number>();
  private readonly seqByKnownHash = new Map<string, number>();

  constructor(
    private readonly machineId: string,
    private readonly options: VerifyOptions = {},
  ) {
    this.head = { seq: 0, hash: emptyHead(machineId).hash };
  }

  /** Takes the next events in order. Events after the first bad one are ignored. */
  addEvents(events: readonly unknown[]): void {
    for (const event of events) {
      this.failure ??= this.addEvent(event);
    }
  }

  getResult(claimed: LogSummary): Verification {
    return (
      this.failure ??
      this.checkWholeLog(claimed) ?? {
        valid: true,
        serial: claimed.serial,
        head: this.head,
        withheldCount: this.withheldCount,
        redactedCount: this.redactedCount,
        seqByKnownHash: Object.fromEntries(this.seqByKnownHash),
      }
    );
  }

  private addEvent(event: unknown): VerificationFailure | null {
    const seq = this.head.seq + 1;
    if (!isExportedEvent(event)) {
      return createFailure('malformed', seq);
    }
    if (event.seq !== seq) {
      return createFailure('outOfSequence', seq);
    }
    if (!this.isContentIntact(event)) {
      return createFailure('contentChanged', seq);
    }
    const hash = linkHash(
      this.head.hash,
      seq,
      event.digest,
      this.options.sha256,
    );
    if (hash !== event.hash) {
      return createFailure('linkBroken', seq);
    }
    this.head = { seq, hash };
    if (this.options.knownHashes?.includes(hash)) {
      this.seqByKnownHash.set(hash, seq);
    }
    this.trackContent(event);
    return null;
  }

  private isContentIntact({ seq, digest, content }: ExportedEvent): boolean {
    if (!content) {
      return true;
    }
    const fullContent = { machineId: this.machineId, seq, ...content };
    return (
      contentDigest(content.salt, fullContent, this.options.sha256) ===
        digest &&
      Object.values(content.texts).every(text => this.isTextIntact(text))
    );
  }

  private isTextIntact({ digest, salt, value }: SealedText): boolean {
    if (salt === null || value === null) {
      return salt === null && value === null;
    }
    return textDigest(salt, value, this.options.sha256) === digest;
  }

  private trackContent({ seq, content }: ExportedEvent): void {
    if (!content) {
      this.withheldCount += 1;
      return;
    }
    content.erases.forEach(digest => this.unrecordedErasures.delete(digest));
    const erasedTexts = Object.values(content.texts).filter(
      ({ value }) => value === null,
    );
    erasedTexts.forEach(({ digest }) =>
      this.unrecordedErasures.set(digest, seq),
    );
    if (erasedTexts.length > 0) {
      this.redactedCount += 1;
    }
    if (content.kind.startsWith('machine.')) {
      this.serial = content.facts.serial ?? this.serial;
    }
  }

  private checkWholeLog({
    head,
    serial,
  }: LogSummary): VerificationFailure | null {
    if (head.seq !== this.head.seq) {
      return createFailure(
        'headMismatch',
        Math.min(head.seq, this.head.seq) + 1,
      );
    }
    if (head.hash !== this.head.hash) {
      return createFailure('headMismatch', head.seq);
    }
    const [erasedSeq] = this.unrecordedErasures.values();
    if (erasedSeq !== undefined) {
      return createFailure('unrecordedErasure', erasedSeq);
    }
    const missingHash = this.options.knownHashes?.find(
      hash => !this.seqByKnownHash.has(hash),
    );
    if (missingHash !== undefined) {
      return { ...createFailure('knownHeadMissing', null), missingHash };
    }
    return serial === this.serial
      ? null
      : createFailure('serialMismatch', null);
  }
}

/** Verifies a parsed JSON export. Throws if `input` is not an export of a supported version. */
export function verifyExport(
  input: unknown,
  options?: VerifyOptions,
): Verification {
  const parsed = exportEnvelopeSchema.safeParse(input);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    const field = issue?.path.join('.') || 'top level';
    throw new Error(
      `Not a supported history export (${field}: ${issue?.message})`,
    );
  }
  const verifier = new HistoryVerifier(parsed.data.machineId, options);
  verifier.addEvents(parsed.data.events);
  return verifier.getResult(parsed.data);
}
