import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK } from './addresses';

/** Opens `server` on loopback and returns its port; 0 takes any free one. */
export async function listen(server: Server, port: number): Promise<number> {
  try {
    await once(server.listen(port, LOOPBACK), 'listening');
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Set PORT to a free one.`)
      : error;
  }
  return (server.address() as AddressInfo).port;
}

export function close(server: Server): void {
  server.close().closeAllConnections();
}
