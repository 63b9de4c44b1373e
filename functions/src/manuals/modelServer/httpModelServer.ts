import { z } from 'zod';
import type { Settings } from '@server/settings';
import type { ModelServer } from './modelServer';

const MOST_DIMENSIONS = 4096;
const MOST_REPLY_TOKENS = 600;

const embeddingsSchema = z.object({
  data: z.array(
    z.object({
      index: z.int(),
      embedding: z.array(z.number()).min(1).max(MOST_DIMENSIONS),
    }),
  ),
});

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/**
 * Speaks the OpenAI-compatible protocol, or is null where the host has entered no server. It uses no
 * vendor's SDK and follows no redirect, so manuals reach the entered address and no other.
 */
export function httpModelServer({
  MODEL_SERVER_URL: address,
  MODEL_SERVER_KEY: key,
  CHAT_MODEL: chatModel,
  EMBEDDING_MODEL: embeddingModel,
}: Settings): ModelServer | null {
  if (!address || !chatModel || !embeddingModel) {
    return null;
  }
  const post = async (
    path: string,
    body: object,
    signal: AbortSignal,
  ): Promise<unknown> => {
    const response = await fetch(`${address.replace(/\/$/, '')}/${path}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(key && { Authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`The model server answered ${response.status}.`);
    }
    return response.json();
  };

  return {
    embeddingModel,

    async embed(texts, signal) {
      const { data } = embeddingsSchema.parse(
        await post(
          'embeddings',
          { model: embeddingModel, input: texts },
          signal,
        ),
      );
      const lengths = new Set(data.map(({ embedding }) => embedding.length));
      if (data.length !== texts.length || lengths.size > 1) {
        throw new Error('The embeddings do not match the texts.');
      }
      return data
        .sort((a, b) => a.index - b.index)
        .map(({ embedding }) => embedding);
    },

    async complete({ instructions, data, replySchema }, signal) {
      const request = {
        model: chatModel,
        temperature: 0,
        max_tokens: MOST_REPLY_TOKENS,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: data },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: replySchema },
        },
      };
      const { choices } = completionSchema.parse(
        await post('chat/completions', request, signal),
      );
      return choices[0].message.content;
    },
  };
}
