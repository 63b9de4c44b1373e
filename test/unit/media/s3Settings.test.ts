import { expect, test } from 'vitest';
import { createS3Bucket } from '@server/media/s3Bucket';
import { readSettings } from '@server/settings';

const REQUIRED = {
  APP_URL: 'https://app.example.test',
  MAIL_FROM: 'service@example.test',
  SMTP_URL: 'smtps://mail.example.test',
  SIGNING_SECRET: 's'.repeat(32),
};
const KEYS = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

const createBucket = (settings: object) =>
  createS3Bucket(readSettings({ ...REQUIRED, ...settings }));

test.each([
  'https://s3.example.test/media/',
  'https://media.s3.example.test',
  'http://127.0.0.1:8333/media',
])('S3_BUCKET_URL accepts %s', S3_BUCKET_URL => {
  expect(createBucket({ ...KEYS, S3_BUCKET_URL })).not.toBeNull();
});

test.each([
  'http://s3.example.test/media',
  'https://s3.example.test/media/prefix',
  'https://id:secret@s3.example.test/media',
  's3://media',
])('S3_BUCKET_URL refuses %s', S3_BUCKET_URL => {
  expect(() => createBucket({ ...KEYS, S3_BUCKET_URL })).toThrow(
    'S3_BUCKET_URL',
  );
});

test("AWS's own variables do not stand in for the keys", () => {
  expect(() =>
    createBucket({
      S3_BUCKET_URL: 'https://s3.example.test/media',
      AWS_ACCESS_KEY_ID: 'id',
      AWS_SECRET_ACCESS_KEY: 'secret',
    }),
  ).toThrow('together, or none of them');
});
