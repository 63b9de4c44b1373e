import { expect, test } from 'vitest';
import { httpModelServer } from '@server/manuals/modelServer/httpModelServer';
import { readSettings } from '@server/settings';

const REQUIRED = {
  APP_URL: 'https://app.example.test',
  MAIL_FROM: 'service@example.test',
  SMTP_URL: 'smtps://mail.example.test',
  SIGNING_SECRET: 's'.repeat(32),
};
const MODELS = { CHAT_MODEL: 'writer', EMBEDDING_MODEL: 'embedder' };

const createModelServer = (settings: object) =>
  httpModelServer(readSettings({ ...REQUIRED, ...settings }));

test('without an address there is no model server, whatever keys are set', () => {
  expect(
    createModelServer({ MODEL_SERVER_KEY: 'a', OPENAI_API_KEY: 'b' }),
  ).toBeNull();
});

test.each(['https://models.example.test/v1', 'http://127.0.0.1:8080/v1'])(
  '%s is accepted',
  MODEL_SERVER_URL => {
    expect(createModelServer({ ...MODELS, MODEL_SERVER_URL })).not.toBeNull();
  },
);

test.each([
  MODELS,
  { ...MODELS, MODEL_SERVER_URL: '' },
  { ...MODELS, MODEL_SERVER_URL: 'http://models.example.test/v1' },
  { CHAT_MODEL: 'writer', MODEL_SERVER_URL: 'https://models.example.test/v1' },
])('%j is refused', settings => {
  expect(() => createModelServer(settings)).toThrow('MODEL_SERVER_URL');
});
