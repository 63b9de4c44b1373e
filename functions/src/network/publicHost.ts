import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Refusal } from '@models/common/Refusal';
import type { Settings } from '@server/settings';

type GuardSettings = Pick<Settings, 'ALLOW_LOOPBACK_HOSTS'>;

export interface CheckedHost {
  /** Connect to this IP address. Resolving the host name again could give another one. */
  address: string;
  /** The name for SNI and the certificate check; undefined if the host is an IP address. */
  servername: string | undefined;
  /** False only for loopback, where traffic never leaves the machine. */
  requiresTls: boolean;
}

const IPV6_GLOBAL_UNICAST = ipaddr.parseCIDR('2000::/3');

export function classifyAddress(
  address: string,
): 'public' | 'loopback' | 'restricted' {
  // `process` unwraps IPv4-mapped IPv6 addresses.
  const ip = ipaddr.process(address);
  if (ip.range() === 'loopback') {
    return 'loopback';
  }
  const isAllocated = ip.kind() === 'ipv4' || ip.match(IPV6_GLOBAL_UNICAST);
  return isAllocated && ip.range() === 'unicast' ? 'public' : 'restricted';
}

/** Refuses unless every one of the host's `addresses` is public, or loopback where settings allow it. */
export function checkHost(
  host: string,
  addresses: readonly string[],
  { ALLOW_LOOPBACK_HOSTS }: GuardSettings,
): CheckedHost {
  const [address] = addresses;
  if (!address) {
    throw new Refusal('hostNotFound', { host });
  }
  const isAllowed = addresses
    .map(classifyAddress)
    .every(
      type =>
        type === 'public' || (type === 'loopback' && ALLOW_LOOPBACK_HOSTS),
    );
  if (!isAllowed) {
    throw new Refusal('hostNotPublic', { host });
  }
  return {
    address,
    servername: isIP(host) ? undefined : host,
    requiresTls: classifyAddress(address) !== 'loopback',
  };
}

/** The guard for every host that an admin enters. Call it before each connection. */
export async function resolvePublicHost(
  host: string,
  settings: GuardSettings,
): Promise<CheckedHost> {
  // Cloud Functions have no outbound IPv6 by default.
  const records = await lookup(host, { all: true, order: 'ipv4first' }).catch(
    () => [],
  );
  const addresses = records.map(({ address }) => address);
  return checkHost(host, addresses, settings);
}

/** Like `resolvePublicHost`, and refuses plain HTTP except on loopback. */
export async function resolvePublicUrl(
  url: URL,
  settings: GuardSettings,
): Promise<CheckedHost> {
  // `hostname` keeps the brackets of an IPv6 address.
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const checked = await resolvePublicHost(host, settings);
  if (checked.requiresTls && url.protocol !== 'https:') {
    throw new Refusal('httpsRequired');
  }
  return checked;
}
