import ipaddr from 'ipaddr.js';

const LOOPBACK_RANGES = ['loopback', 'unspecified'];

function isLoopbackHost(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(address)
    ? LOOPBACK_RANGES.includes(ipaddr.process(address).range())
    : /(^|\.)localhost\.?$/i.test(hostname);
}

/** Why a release cannot use `address`. Malformed addresses are left to the schemas. */
export function listAddressFaults(name: string, address: string): string[] {
  // STUN and TURN addresses have no slashes, without which URL finds no host.
  const url = URL.parse(address.replace(/^((?:stun|turn)s?:)/, '$1//'));
  if (url && isLoopbackHost(url.hostname)) {
    return [`${name}: A loopback address is for development only`];
  }
  return url?.protocol === 'http:'
    ? [`${name}: Expected an https address`]
    : [];
}
