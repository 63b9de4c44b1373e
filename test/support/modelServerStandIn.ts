import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { LOOPBACK } from '../../dev/stack/addresses';
import { close, listen } from '../../dev/stack/listen';

export interface PromptData {
  question: string;
  passages: { number: number; text: string }[];
}

interface RequestBody {
  model: string;
  input: string[];
  messages: { role: string; content: string }[];
}

/**
 * Implements the OpenAI-compatible protocol without a model. An embedding has one dimension for each
 * of `dimensionPatterns`, and a chat completion contains the return value of `reply`.
 */
export async function startModelServer(dimensionPatterns: RegExp[]) {
  const standIn = {
    calls: [] as (RequestBody & { path?: string; authorization?: string })[],
    reply: (_prompt: PromptData): unknown => ({
      passage: 0,
      quotes: [],
      text: '',
    }),
    /** When set, handles every response instead of the routes. */
    responseOverride: null as ((response: ServerResponse) => unknown) | null,
  };
  const createEmbeddings = ({ model, input }: RequestBody) => ({
    object: 'list',
    model,
    data: input
      .map((text, index) => ({
        object: 'embedding',
        index,
        embedding: dimensionPatterns.map(pattern =>
          pattern.test(text) ? 0.9 : -0.1,
        ),
      }))
      .reverse(),
  });
  const createCompletion = async ({ model, messages }: RequestBody) => {
    const reply = await standIn.reply(JSON.parse(messages.at(-1)!.content));
    const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
    return {
      object: 'chat.completion',
      model,
      choices: [
        {
          index: 0,
          finish_reason: 'stop',
          message: { role: 'assistant', content },
        },
      ],
    };
  };
  const routes: Record<string, (body: RequestBody) => unknown> = {
    '/v1/embeddings': createEmbeddings,
    '/v1/chat/completions': createCompletion,
  };

  const server = createServer(async (request, response) => {
    const body = (await json(request)) as RequestBody;
    const { url: path = '', headers } = request;
    standIn.calls.push({ ...body, path, authorization: headers.authorization });
    if (standIn.responseOverride) {
      standIn.responseOverride(response);
    } else if (path in routes) {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(await routes[path](body)));
    } else {
      response.writeHead(404).end();
    }
  });
  const port = await listen(server, 0);
  return Object.assign(standIn, {
    url: `http://${LOOPBACK}:${port}/v1`,
    stop: () => close(server),
  });
}
