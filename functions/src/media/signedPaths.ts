import { HOUR, MINUTE } from '@models/common/Time';
import type { Server } from '@server/server';
import { isSigned, sign } from '@server/signature';

type Grant = 'read' | 'write';

const GRANT_LIFE: Record<Grant, number> = {
  read: 30 * MINUTE,
  write: HOUR,
};

/** `/media/KEY/EXPIRY/SIGNATURE`. An upload appends `/PART`. */
export function signedPath(server: Server, grant: Grant, key: string): string {
  const expiry = String(server.now() + GRANT_LIFE[grant]);
  return `/media/${key}/${expiry}/${sign(server, [grant, key, expiry])}`;
}

/** Reads a path as the Function sees it, without its own name. Null unless it grants this now. */
export function readSignedPath(
  server: Server,
  grant: Grant,
  path: string,
): { key: string; part: number } | null {
  const [, key = '', expiry = '', signature = '', part] = path.split('/');
  const isGranted =
    Number(expiry) > server.now() &&
    isSigned(server, [grant, key, expiry], signature);
  return isGranted ? { key, part: Number(part) } : null;
}
