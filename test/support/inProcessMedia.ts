import { createServer } from 'node:http';
import express from 'express';
import { PART_BYTES } from '@models/media/StoredFile';
import { transfer } from '@server/media/transfer';
import type { Server } from '@server/server';
import { functionsMediaStore } from '@services/media/functionsMediaStore';
import type { Api } from '@services/server/api';
import type { Actor } from '../../dev/sample/actors';
import { loopbackUrl } from '../../dev/stack/addresses';
import { close, listen } from '../../dev/stack/listen';
import { memoryDisk } from './memoryStorage';

/** The app's MediaStore, served over loopback by `server` instead of the stack's Functions. */
export async function startInProcessMedia(server: Server, actor: Actor) {
  const httpServer = createServer(
    express()
      .use(express.raw({ limit: PART_BYTES }))
      .use('/media', (request, response) =>
        transfer(
          server,
          Object.assign(request, { rawBody: request.body }),
          response,
        ),
      ),
  );
  const functionsUrl = loopbackUrl(await listen(httpServer, 0));
  const disk = memoryDisk();
  const call: Api['call'] = (operation, payload) =>
    actor.run(operation, payload);
  const media = functionsMediaStore({ call } as Api, disk.files, functionsUrl);
  return { media, disk, stop: () => close(httpServer) };
}
