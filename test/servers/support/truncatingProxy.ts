import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../../../dev/stack/addresses';

/** A loopback TCP proxy that drops each connection once the server has sent `limit.bytes`. */
export async function startTruncatingProxy(targetPort: number, bytes: number) {
  const limit = { bytes };
  const proxy = createServer(client => {
    const upstream = connect(targetPort, LOOPBACK);
    pipeline(client, upstream, client, () => undefined);
    upstream.on('data', () => {
      if (upstream.bytesRead > limit.bytes) {
        client.destroy();
      }
    });
  }).listen(0, LOOPBACK);
  await once(proxy, 'listening');
  return {
    port: (proxy.address() as AddressInfo).port,
    limit,
    stop: () => {
      proxy.close();
    },
  };
}
