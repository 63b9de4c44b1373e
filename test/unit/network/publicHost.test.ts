import { expect, test } from 'vitest';
import {
  checkHost,
  classifyAddress,
  resolvePublicHost,
  resolvePublicUrl,
} from '@server/network/publicHost';

// These tests only classify addresses; none opens a connection.
const PRODUCTION = { ALLOW_LOOPBACK_HOSTS: false };
const DEVELOPMENT = { ALLOW_LOOPBACK_HOSTS: true };
const PUBLIC_ADDRESS = '93.184.215.14';
const HOST = 'mail.maker.example';

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '169.254.1.1',
  '172.31.255.255',
  '192.168.0.1',
  '198.18.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::a01:203',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
  '2002:a01:203::',
  'fd00::1',
  'fe80::1',
])('%s is restricted', address => {
  expect(classifyAddress(address)).toBe('restricted');
});

test.each([PUBLIC_ADDRESS, '2a00:1450::1'])(
  '%s is used with TLS and the host name',
  address => {
    expect(checkHost(HOST, [address], DEVELOPMENT)).toEqual({
      address,
      servername: HOST,
      requiresTls: true,
    });
  },
);

test('one restricted address refuses the host, also in development', () => {
  expect(() =>
    checkHost(HOST, [PUBLIC_ADDRESS, '10.1.2.3'], DEVELOPMENT),
  ).toThrow('hostNotPublic');
});

test('a host without addresses is refused', () => {
  expect(() => checkHost(HOST, [], PRODUCTION)).toThrow('hostNotFound');
});

test.each(['localhost', '127.0.0.1', '::1', '::ffff:127.0.0.1'])(
  '%s is refused in production',
  async host => {
    await expect(resolvePublicHost(host, PRODUCTION)).rejects.toThrow(
      'hostNotPublic',
    );
  },
);

test('development allows loopback without TLS', async () => {
  expect(await resolvePublicHost('127.0.0.1', DEVELOPMENT)).toEqual({
    address: '127.0.0.1',
    servername: undefined,
    requiresTls: false,
  });
});

test('a public URL needs https, also in development', async () => {
  await expect(
    resolvePublicUrl(new URL(`http://${PUBLIC_ADDRESS}/`), DEVELOPMENT),
  ).rejects.toThrow('httpsRequired');
});

test.each([
  'https://[::1]/',
  'https://2130706433/',
  'https://0x7f.1/',
  'https://10.1.2.3/',
])('the URL %s is refused in production', async url => {
  await expect(resolvePublicUrl(new URL(url), PRODUCTION)).rejects.toThrow(
    'hostNotPublic',
  );
});
