import { readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { expect, onTestFinished, test } from 'vitest';
import { saveErpEndpoint, testErpEndpoint } from '@models/erp/ErpOperations';
import { close, listen } from '../../dev/stack/listen';
import { openWorkshop } from '../support/workshop';
import { getTlsFiles } from './support/dovecot';

test.each([
  ['localhost', { failure: null, statusCode: 200 }],
  ['127.0.0.1', { failure: 'tls', statusCode: null }],
])(
  'a webhook to %s with a certificate for localhost gives %o',
  async (host, expected) => {
    const { certificateFile, keyFile } = getTlsFiles();
    const endpoint = createServer(
      { cert: readFileSync(certificateFile), key: readFileSync(keyFile) },
      (_, response) => response.end(),
    );
    const url = `https://${host}:${await listen(endpoint, 0)}/`;
    onTestFinished(() => close(endpoint));
    const { admin } = await openWorkshop();
    await admin.run(saveErpEndpoint, { url, topics: ['order'] });
    expect(await admin.run(testErpEndpoint, {})).toEqual(expected);
  },
);
