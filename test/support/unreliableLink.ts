import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../../dev/stack/addresses';
import { getClientAddresses } from './stack';

/** The stack's Firestore and Functions behind a connection that a test can cut. */
export async function unreliableLink() {
  const sockets = new Set<Socket>();
  let isCut = false;

  async function relayTo(port: number) {
    const relay = createServer(client => {
      if (isCut) {
        client.resetAndDestroy();
      } else {
        sockets.add(client);
        pipeline(client, connect(port, LOOPBACK), client, () =>
          sockets.delete(client),
        );
      }
    }).listen(0, LOOPBACK);
    await once(relay, 'listening');
    return { relay, port: (relay.address() as AddressInfo).port };
  }

  const addresses = getClientAddresses();
  const functionsUrl = new URL(addresses.functionsUrl);
  const [firestore, functions] = await Promise.all(
    [addresses.firestore.port, Number(functionsUrl.port)].map(relayTo),
  );
  functionsUrl.port = String(functions.port);

  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }
  return {
    addresses: {
      ...addresses,
      firestore: { host: LOOPBACK, port: firestore.port },
      functionsUrl: functionsUrl.href,
    },
    cut,
    mend() {
      isCut = false;
    },
    close() {
      cut();
      [firestore, functions].forEach(({ relay }) => relay.close());
    },
  };
}
