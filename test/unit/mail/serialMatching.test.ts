import { expect, test } from 'vitest';
import { findNamedMachines } from '@server/mail/inbound/serialMatching';

const MACHINES = ['SN-001', 'SN-0012', 'P200/17 (B)', '180', '0047110'].map(
  serial => ({ serial }),
);

test.each([
  ['Fault on sn-001.', ['SN-001']],
  ['SN\u2011001 with a typographic hyphen', ['SN-001']],
  ['機械SN-001が停止', ['SN-001']],
  ['SN-0012 stops', ['SN-0012']],
  ['SN-001/B and XSN-001 are others', []],
  ['Press p200/17\n(b) leaks', ['P200/17 (B)']],
  ['It reaches 180 bar', []],
  ['Seriennummer: 180', ['180']],
  ['0047110 and SN-001', ['SN-001', '0047110']],
])('%j names %j', (text, expected) => {
  expect(findNamedMachines(MACHINES, text).map(({ serial }) => serial)).toEqual(
    expected,
  );
});
