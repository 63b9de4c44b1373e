import { Refusal } from '@models/common/Refusal';
import {
  parseRecords,
  type Reference,
  type StepRecords,
  type StepValue,
  STRING_OR_COMMENT,
} from './stepSyntax';

export interface StepEntity {
  id: number;
  records: StepRecords;
  /** Of all its records, in file order. */
  parameters: StepValue[];
}

/** The offsets of the text between `=` and `;`. */
interface Span {
  start: number;
  end: number;
}

const DELIMITER = new RegExp(
  `${STRING_OR_COMMENT}|#(\\d+)\\s*=(?=\\s*(\\w*))|;|END-ISO-10303-21`,
  'g',
);

const isReference = (value: StepValue | undefined): value is Reference =>
  typeof value === 'object' && value !== null && 'ref' in value;

/** Indexes a STEP file's instances, and parses only those that are read. */
export class StepFile {
  private readonly spans = new Map<number, Span>();
  private readonly idsByType = new Map<string, number[]>();
  private readonly entities = new Map<number, StepEntity>();
  private readonly replacedBodies = new Map<number, string>();
  private readonly addedInstances: string[] = [];
  private maxId = 0;
  private dataEnd = 0;

  constructor(private readonly text: string) {
    let openSpan: Span | null = null;
    for (const match of text.matchAll(DELIMITER)) {
      const [token, id, type = ''] = match;
      if (id) {
        const start = match.index + token.length;
        openSpan = { start, end: start };
        this.indexInstance(Number(id), type, openSpan);
      } else if (token === ';' && openSpan) {
        openSpan.end = match.index;
        this.dataEnd = match.index + 1;
        openSpan = null;
      } else if (token === 'END-ISO-10303-21') {
        return;
      }
    }
    throw new Refusal('cadTruncated');
  }

  /** The simple instances of `types`. Subtypes must be listed. */
  findAll(...types: string[]): StepEntity[] {
    return types
      .flatMap(type => this.idsByType.get(type) ?? [])
      .map(ref => this.resolve({ ref }));
  }

  resolve(reference: StepValue | undefined): StepEntity {
    const id = isReference(reference) ? reference.ref : NaN;
    const span = this.spans.get(id);
    if (!span) {
      throw new Error(`STEP instance #${id} is referenced but not defined.`);
    }
    let entity = this.entities.get(id);
    if (!entity) {
      const records = parseRecords(this.text.slice(span.start, span.end));
      entity = { id, records, parameters: [...records.values()].flat() };
      this.entities.set(id, entity);
    }
    return entity;
  }

  resolveAll(references: StepValue | undefined): StepEntity[] {
    return Array.isArray(references)
      ? references.filter(isReference).map(value => this.resolve(value))
      : [];
  }

  /** Affects only `serialize`. Returns the new instance's id. */
  addInstance(body: string): number {
    this.addedInstances.push(`\n#${++this.maxId}=${body};`);
    return this.maxId;
  }

  /** Affects only `serialize`. */
  replaceInstance({ id }: StepEntity, body: string): void {
    this.replacedBodies.set(id, body);
  }

  serialize(): Uint8Array {
    const edits = [...this.replacedBodies]
      .map(([id, body]) => ({ ...this.spans.get(id)!, body }))
      .sort((a, b) => a.start - b.start);
    const pieces: string[] = [];
    let offset = 0;
    for (const { start, end, body } of edits) {
      pieces.push(this.text.slice(offset, start), body);
      offset = end;
    }
    pieces.push(
      this.text.slice(offset, this.dataEnd),
      this.addedInstances.join(''),
      this.text.slice(this.dataEnd),
    );
    return Buffer.from(pieces.join(''));
  }

  private indexInstance(id: number, type: string, span: Span): void {
    this.spans.set(id, span);
    this.maxId = Math.max(this.maxId, id);
    const ids = this.idsByType.get(type) ?? [];
    this.idsByType.set(type, ids);
    ids.push(id);
  }
}
