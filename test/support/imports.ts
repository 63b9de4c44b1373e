import { buffer } from 'node:stream/consumers';
import { storeFile } from '@server/media/attachments';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import type { Workshop } from './workshop';

export const uploadTable = (
  { server, admin }: Workshop,
  content: string | Buffer,
) =>
  storeFile(server, admin, {
    name: 'installed-base.csv',
    contentType: 'text/csv',
    bytes: Buffer.from(content),
  });

export async function readStoredFile(server: Server, key: string) {
  const upload = await new UnitOfWork(server.db).get(uploads, key);
  return buffer(readBytes(server, upload!));
}
