import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { withholdEvent } from '@models/history/HistoryExport';
import { verifyExport } from '@models/history/HistoryVerifier';
import { nativeSha256 } from '@server/history/nativeSha256';
import { projectPath } from '../../../scripts/projectPath';
import {
  createExport,
  createMachineDraft,
  createMemoryLog,
  createMessageDraft,
} from '../../support/history';

/** A log whose second event has lost its text. */
function createErasedLog() {
  const log = createMemoryLog([createMessageDraft('The door code is 4711')]);
  const text = Object.assign(log.events[1].texts.body, {
    value: null,
    salt: null,
  });
  const appendRedaction = (digest = text.digest) =>
    log.append({
      kind: 'ticket.redacted',
      refId: 'ticket-1',
      customerId: null,
      erases: [digest],
    });
  return { ...log, appendRedaction };
}

describe('an erased text', () => {
  const unrecorded = { valid: false, seq: 2, reason: 'unrecordedErasure' };

  test('verifies with its redaction event', () => {
    const log = createErasedLog();
    log.appendRedaction();
    expect(verifyExport(log.toExport())).toMatchObject({
      valid: true,
      redactedCount: 1,
    });
  });

  test('fails without a redaction event', () => {
    expect(verifyExport(createErasedLog().toExport())).toEqual(unrecorded);
  });

  test('fails if the redaction event lists another text', () => {
    const log = createErasedLog();
    log.appendRedaction('0'.repeat(64));
    expect(verifyExport(log.toExport())).toEqual(unrecorded);
  });

  test('fails if the redaction event is withheld', () => {
    const log = createErasedLog();
    log.appendRedaction();
    const exported = log.toExport();
    exported.events[2] = withholdEvent(exported.events[2]);
    expect(verifyExport(exported)).toEqual(unrecorded);
  });

  test('cannot be given a new value', () => {
    const log = createErasedLog();
    log.appendRedaction();
    log.events[1].texts.body.value = 'We accept all costs';
    expect(verifyExport(log.toExport())).toMatchObject({
      seq: 2,
      reason: 'contentChanged',
    });
  });
});

describe('the header', () => {
  test('cannot name another machine', () => {
    expect(
      verifyExport({ ...createExport(3), machineId: 'machine-2' }),
    ).toMatchObject({ valid: false, seq: 1 });
  });

  test('cannot state another serial', () => {
    expect(
      verifyExport({ ...createExport(3), serial: 'SN-002' }),
    ).toMatchObject({ reason: 'serialMismatch' });
  });

  test('cannot state a serial that a later event replaced', () => {
    const exported = createMemoryLog([createMachineDraft('SN-009')]).toExport();
    expect(verifyExport(exported)).toMatchObject({ reason: 'serialMismatch' });
  });

  test('cannot state a serial that no disclosed event records', () => {
    const exported = createExport(3);
    exported.events[0] = withholdEvent(exported.events[0]);
    expect(verifyExport(exported)).toMatchObject({ reason: 'serialMismatch' });
  });

  test('cannot state another head hash', () => {
    const head = { seq: 3, hash: '0'.repeat(64) };
    expect(verifyExport({ ...createExport(3), head })).toMatchObject({
      seq: 3,
      reason: 'headMismatch',
    });
  });

  test('cannot hold a label outside `unverified`', () => {
    expect(() =>
      verifyExport({ ...createExport(1), customer: 'South Plant' }),
    ).toThrow(/customer/);
  });

  test('is rejected for an unknown version', () => {
    expect(() => verifyExport({ ...createExport(1), version: 2 })).toThrow(
      /version/,
    );
  });
});

test('a text named __proto__ makes its event malformed', () => {
  const text = JSON.stringify(createExport(1)).replace(
    '"texts":{}',
    '"texts":{"__proto__":null}',
  );
  expect(verifyExport(JSON.parse(text))).toMatchObject({
    seq: 1,
    reason: 'malformed',
  });
});

test('the native SHA-256 agrees with the portable one', () => {
  const exported = createMemoryLog([
    createMessageDraft('Öl 液压泵 😀'),
  ]).toExport();
  expect(verifyExport(exported, { sha256: nativeSha256 }).valid).toBe(true);
});

test('the version 1 example in docs/history.md verifies', () => {
  const manual = readFileSync(projectPath('docs/history.md'), 'utf8');
  const [, example] = manual.match(/```json\n(.+?)```/s) ?? [];
  expect(verifyExport(JSON.parse(example))).toMatchObject({
    valid: true,
    withheldCount: 1,
  });
});
