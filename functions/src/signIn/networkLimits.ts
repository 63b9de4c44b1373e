import ipaddr from 'ipaddr.js';
import type { Server } from '@server/server';
import { sign } from '@server/signature';

/** One IPv6 subscriber controls a whole /64, so that prefix counts as one network. */
function getNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const ip = ipaddr.process(ipAddress);
  return ip.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString()
    : ip.toString();
}

/** A rate limit key that does not reveal `ipAddress`. */
export const getNetworkKey = (
  server: Server,
  purpose: string,
  ipAddress: string,
): string => sign(server, ['network', purpose, getNetwork(ipAddress)]);
