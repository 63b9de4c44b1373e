import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK } from '../../dev/stack/addresses';
import { close, listen } from '../../dev/stack/listen';

/** Every line has the marker, and all but the first have the syntax of a stack frame. */
export const TICKET_TEXT = {
  marker: /gearbox/i,
  title: 'Gearbox leaks oil',
  description: [
    'The gearbox drips',
    '    at gearbox flange (left)',
    '    at readGearbox (http://hmi.example.test/assets/gearbox.js:10:2)',
    'gearbox@plant.example.test/report.js:1:1',
  ].join('\n'),
};

/** Receives envelopes on loopback in place of Sentry's ingestion endpoint. */
export async function startEnvelopeServer() {
  const envelopes: string[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    envelopes.push(`${JSON.stringify(request.headers)}\n${body}`);
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  });
  const port = await listen(server, 0);
  return {
    dsn: `http://key@${LOOPBACK}:${port}/1`,
    /** Each with its request headers as the first line. */
    envelopes,
    stop: () => close(server),
  };
}

export const parseEvents = (envelopes: string[]) =>
  envelopes
    .flatMap(envelope => envelope.trim().split('\n'))
    .map(line => JSON.parse(line))
    .filter(item => item.exception);
