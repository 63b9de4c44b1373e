import { createS3Bucket } from '@server/media/s3Bucket';
import type { Server } from '@server/server';
import type { Settings } from '@server/settings';

/** Makes every S3 request of `server` fail, until the returned function is called. */
export function breakBucket(
  server: Server,
  settings: Partial<Settings> = { S3_SECRET_ACCESS_KEY: 'wrong' },
) {
  const { s3Bucket } = server;
  server.s3Bucket = createS3Bucket({ ...server.settings, ...settings });
  return () => {
    server.s3Bucket = s3Bucket;
  };
}
