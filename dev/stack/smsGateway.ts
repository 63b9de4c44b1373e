import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import { LOOPBACK, loopbackUrl } from './addresses';
import { close, listen } from './listen';

export interface ReceivedSms {
  to: string;
  text: string;
  /** The value of X-Kannel-Coding: 0 is the GSM alphabet, 2 is UCS-2. */
  coding: string | undefined;
  receivedAt: string;
}

export interface SmsGateway {
  /** The value for SMS_GATEWAY_URL. */
  sendUrl: string;
  /** Lists the received messages as JSON, oldest first. */
  inboxUrl: string;
  stop: () => void;
}

const USERNAME = 'serialwright';
const SEND_PATH = '/cgi-bin/sendsms';

/** A stand-in for Kannel's `sendsms` interface. It keeps messages in memory and forwards none. */
export async function startSmsGateway(): Promise<SmsGateway> {
  const password = randomUUID();
  const messages: ReceivedSms[] = [];
  const app = express()
    .set('json spaces', 2)
    .get('/', (_, response) => response.json(messages))
    .post(SEND_PATH, express.text(), (request, response) => {
      const to = request.get('X-Kannel-To');
      const isAuthorized =
        request.get('X-Kannel-Username') === USERNAME &&
        request.get('X-Kannel-Password') === password;
      if (!isAuthorized) {
        return response.status(403).send('Authorization failed for sendsms');
      }
      if (!to) {
        return response.status(400).send('Missing receiver number, rejected');
      }
      messages.push({
        to,
        text: request.body,
        coding: request.get('X-Kannel-Coding'),
        receivedAt: new Date().toISOString(),
      });
      return response.status(202).send('0: Accepted for delivery');
    });
  const server = createServer(app);
  const port = await listen(server, 0);
  return {
    sendUrl: `http://${USERNAME}:${password}@${LOOPBACK}:${port}${SEND_PATH}`,
    inboxUrl: loopbackUrl(port),
    stop: () => close(server),
  };
}
