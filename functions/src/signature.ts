import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Server } from './server';

type Claim = [purpose: string, ...values: (string | number)[]];

export function sign({ settings }: Server, claim: Claim): string {
  return createHmac('sha256', settings.SIGNING_SECRET)
    .update(JSON.stringify(claim))
    .digest('hex');
}

export function isSigned(
  server: Server,
  claim: Claim,
  signature: string,
): boolean {
  const expected = Buffer.from(sign(server, claim));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
