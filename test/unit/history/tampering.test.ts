import { get, set, unset } from 'es-toolkit/compat';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  type HistoryExport,
  serializeExport,
  withholdEvent,
} from '@models/history/HistoryExport';
import { verifyExport } from '@models/history/HistoryVerifier';
import type { EventDraft } from '@server/history/machineLog';
import { createMemoryLog, createMessageDraft } from '../../support/history';

const unicodeText = fc.string({ unit: 'binary' });
const fieldName = fc.constantFrom(
  'body',
  'status',
  'dueAt',
  'file:1',
  '10',
  '9',
);
const scalar = fc.oneof(
  unicodeText,
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.boolean(),
  fc.constant(null),
);
const draft: fc.Arbitrary<EventDraft> = fc.record({
  kind: fc.constantFrom('message.sent', 'ticket.opened', 'sla.breach'),
  refId: fc.uuid(),
  customerId: fc.constant(null),
  changes: fc.dictionary(fieldName, fc.record({ from: scalar, to: scalar })),
  facts: fc.dictionary(fieldName, scalar),
  texts: fc.dictionary(fieldName, unicodeText),
});

interface Sample {
  drafts: EventDraft[];
  exported: HistoryExport;
  /** The index of one event, and a second random number. */
  index: number;
  random: number;
}

function checkProperty(assertion: (sample: Sample) => void) {
  const draftList = fc.array(draft, { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(draftList, fc.nat(), fc.nat(), (drafts, position, random) => {
      const exported = createMemoryLog(drafts).toExport();
      assertion({
        drafts,
        exported,
        index: position % exported.events.length,
        random,
      });
    }),
    { seed: 20260302, numRuns: 50 },
  );
}

const listLeafPaths = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) =>
        listLeafPaths(child).map(path => [key, ...path]),
      )
    : [[]];

function getDifferentValue(value: unknown) {
  if (typeof value === 'number') {
    return value === 1 ? 2 : 1;
  }
  return `${value}0`;
}

const expectFailureAt = (exported: HistoryExport, index: number) =>
  expect(verifyExport(exported)).toMatchObject({
    valid: false,
    seq: index + 1,
  });

describe('any export', () => {
  test('verifies after a round trip through its file', () =>
    checkProperty(({ exported }) => {
      const text = Buffer.from(serializeExport(exported)).toString();
      expect(verifyExport(JSON.parse(text))).toMatchObject({
        valid: true,
        head: exported.head,
      });
    }));

  test('fails at an event in which any value was changed', () =>
    checkProperty(({ exported, index }) => {
      for (const path of listLeafPaths(exported.events[index])) {
        const copy = structuredClone(exported);
        set(
          copy.events[index],
          path,
          getDifferentValue(get(copy.events[index], path)),
        );
        expectFailureAt(copy, index);
      }
    }));

  test('fails at an event from which any field was deleted', () =>
    checkProperty(({ exported, index, random }) => {
      const paths = listLeafPaths(exported.events[index]);
      unset(exported.events[index], paths[random % paths.length]);
      expectFailureAt(exported, index);
    }));

  test('fails at an event to which a field was added', () =>
    checkProperty(({ exported, index, random }) => {
      const paths = listLeafPaths(exported.events[index]);
      const parentPath = paths[random % paths.length].slice(0, -1);
      set(exported.events[index], [...parentPath, 'remark'], 'Approved');
      expectFailureAt(exported, index);
    }));

  test('fails at a dropped event', () =>
    checkProperty(({ exported, index }) => {
      exported.events.splice(index, 1);
      expectFailureAt(exported, index);
    }));

  test('fails at a dropped event after renumbering', () =>
    checkProperty(({ exported, index }) => {
      exported.events = exported.events
        .toSpliced(index, 1)
        .map((event, newIndex) => ({ ...event, seq: newIndex + 1 }));
      expectFailureAt(exported, index);
    }));

  test('fails at an inserted event', () =>
    checkProperty(({ drafts, exported, index }) => {
      const foreignEvents = createMemoryLog([...drafts, ...drafts]).toExport()
        .events;
      exported.events.splice(index + 1, 0, foreignEvents[index + 1]);
      expectFailureAt(exported, index + 1);
    }));

  test('fails at the first of two swapped events', () =>
    checkProperty(({ exported, index, random }) => {
      const { events } = exported;
      const otherIndex =
        (index + 1 + (random % (events.length - 1))) % events.length;
      [events[index], events[otherIndex]] = [events[otherIndex], events[index]];
      expectFailureAt(exported, Math.min(index, otherIndex));
    }));

  test('with a cut tail and a matching header fails only against the earlier head', () =>
    checkProperty(({ exported, index }) => {
      const knownHashes = [exported.head.hash];
      const events = exported.events.slice(0, Math.max(index, 1));
      const { seq, hash } = events[events.length - 1];
      const truncated = { ...exported, events, head: { seq, hash } };
      expect(verifyExport(truncated).valid).toBe(true);
      expect(verifyExport(truncated, { knownHashes })).toMatchObject({
        reason: 'knownHeadMissing',
      });
    }));

  test('rewritten with correct hashes fails against the earlier head', () =>
    checkProperty(({ drafts, exported }) => {
      const rewritten = createMemoryLog([
        createMessageDraft('Forged'),
        ...drafts,
      ]).toExport();
      expect(
        verifyExport(rewritten, { knownHashes: [exported.head.hash] }),
      ).toMatchObject({
        reason: 'knownHeadMissing',
      });
    }));

  test('locates any earlier head', () =>
    checkProperty(({ exported, index }) => {
      const { hash, seq } = exported.events[index];
      expect(verifyExport(exported, { knownHashes: [hash] })).toMatchObject({
        seqByKnownHash: { [hash]: seq },
      });
    }));

  test('counts an event that was reduced to its link as withheld', () =>
    checkProperty(({ exported, index }) => {
      fc.pre(index > 0);
      exported.events[index] = withholdEvent(exported.events[index]);
      expect(verifyExport(exported)).toMatchObject({
        valid: true,
        withheldCount: 1,
      });
    }));
});
