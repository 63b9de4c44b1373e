import { expect, test } from 'vitest';
import { inviteFormSchema } from '@models/accounts/Invite';
import { sanitizeSenderName } from '@server/accounts/inviteMail';

const parseAddresses = (addresses: string) =>
  inviteFormSchema.safeParse({
    role: 'agent',
    customerId: null,
    language: 'en',
    addresses,
  });

test.each([
  'a@example.test, B@example.test',
  'a@example.test;b@example.test;a@example.test',
  ' a@example.test\r\nb@example.test\r\n',
  'a@example.test\tb@example.test',
  'Day Shift <a@example.test>; "Night Shift" <b@example.test>',
])('%j gives two addresses', text => {
  expect(parseAddresses(text).data?.addresses).toEqual([
    'a@example.test',
    'b@example.test',
  ]);
});

test.each([
  'a@example.test, b.example.test',
  'a@example.test Night <b@example.test>',
])('%j is refused rather than shortened', text => {
  expect(parseAddresses(text).error?.issues[0]).toMatchObject({
    path: ['addresses'],
    message: 'addressList',
  });
});

test.each([
  ['Müller & Söhne Maschinen-Bau', 'Müller & Söhne Maschinen-Bau'],
  ['3D Presses 24', '3D Presses 24'],
  ['Win at https://prize.example/x', 'Win at https prize example x'],
  ['Write to win@prize。example', 'Write to win prize example'],
  ['Call +49 30 23125 000', 'Call'],
  ['x'.repeat(120), 'x'.repeat(50)],
])('an invitation from %j names %j', (name, expected) => {
  expect(sanitizeSenderName(name)).toBe(expected);
});
