import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { create as contentDisposition } from 'content-disposition';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import parseRange from 'range-parser';
import { reasonOf, type RefusalCode } from '@models/common/Refusal';
import { displayKind, partBounds } from '@models/media/StoredFile';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { readBytes, requirePartStore } from './fileBytes';
import { readSignedPath } from './signedPaths';
import { partNumbers, type Upload, uploads } from './upload';

type ErrorResponse = [status: number, message: string];

const FILE_REMOVED: ErrorResponse = [404, 'This file has been removed.'];

const ERROR_RESPONSES: Partial<Record<RefusalCode, ErrorResponse>> = {
  uploadUnavailable: FILE_REMOVED,
  fileStoreUnavailable: [503, 'The file storage is unavailable. Try again.'],
  fileStoreNotConfigured: [
    501,
    'This file is in a file storage that is no longer connected.',
  ],
};

function refuse(response: Response, status: number, message: string): void {
  response.status(status).type('text').send(message);
}

async function receivePart(
  server: Server,
  upload: Upload,
  part: number,
  request: Request,
  response: Response,
): Promise<void> {
  const { start, end } = partBounds(upload.size, part);
  if (
    !partNumbers(upload).includes(part) ||
    request.rawBody?.length !== end - start
  ) {
    return refuse(response, 400, 'The part has the wrong number or length.');
  }
  await requirePartStore(server, upload).writePart(
    upload,
    part,
    request.rawBody,
  );
  response.status(204).end();
}

async function sendFile(
  server: Server,
  upload: Upload,
  request: Request,
  response: Response,
): Promise<void> {
  const ranges = parseRange(upload.size, request.get('range') ?? '', {
    combine: true,
  });
  if (ranges === -1) {
    return refuse(
      response.set('Content-Range', `bytes */${upload.size}`),
      416,
      'The range is outside the file.',
    );
  }
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: upload.size - 1 };
  const body = Readable.from(
    request.method === 'HEAD' ? [] : readBytes(server, upload, start, end + 1),
  );
  // The first part is read before any header is set, so a store's failure gets its own status and is not cached.
  await once(body, 'readable');
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${upload.size}`);
  }
  const isInline = displayKind(upload.contentType) !== null;
  response.set({
    'Accept-Ranges': 'bytes',
    'Access-Control-Expose-Headers': 'Content-Range',
    'Cache-Control': 'private, max-age=1800, immutable',
    'Content-Disposition': contentDisposition(upload.name, {
      type: isInline ? 'inline' : 'attachment',
    }),
    'Content-Length': String(end - start + 1),
    'Content-Type': isInline ? upload.contentType : 'application/octet-stream',
    'X-Content-Type-Options': 'nosniff',
  });
  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    // Players and viewers hang up once they have what they need.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}

/** Moves a file's bytes. Access was checked when the path was signed. */
export async function transfer(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  const isUpload = request.method === 'PUT';
  const granted = readSignedPath(
    server,
    isUpload ? 'write' : 'read',
    request.path,
  );
  if (!granted) {
    return refuse(response, 403, 'This link is wrong or has expired.');
  }
  const upload = await new UnitOfWork(server.db).get(uploads, granted.key);
  if (!upload || upload.discarded) {
    return refuse(response, ...FILE_REMOVED);
  }
  try {
    await (isUpload
      ? receivePart(server, upload, granted.part, request, response)
      : sendFile(server, upload, request, response));
  } catch (error) {
    const errorResponse = ERROR_RESPONSES[reasonOf(error).code];
    if (!errorResponse || response.headersSent) {
      throw error;
    }
    refuse(response, ...errorResponse);
  }
}
