import { API_SCOPES, STAFF_ONLY_SCOPES } from '@models/api/ApiKey';
import { createApiKey } from '@models/api/ApiKeyOperations';
import type { InputOf } from '@models/common/Operation';
import { handleApiRequest } from '@server/api/handleRequest';
import { stack } from './stack';
import { openWorkshop, type Workshop } from './workshop';

interface RequestOptions {
  headers?: Record<string, string>;
  /** The server's time. */
  at?: number;
}

export const getApiUrl = (path: string) =>
  `${stack().functionsUrl}/api/v1${path}`;

/** Creates a key, and a client that calls the API in this process. A Buffer body is sent as it is. */
export async function createApiClient(
  { server, admin }: Workshop,
  keyFields: Partial<InputOf<typeof createApiKey>> = {},
) {
  const { keyId, token } = await admin.run(createApiKey, {
    name: 'Plant gateway',
    scopes: [...API_SCOPES].filter(
      scope => !keyFields.customerId || !STAFF_ONLY_SCOPES.includes(scope),
    ),
    ...keyFields,
  });

  async function send(
    method: string,
    path: string,
    body?: unknown,
    { headers, at }: RequestOptions = {},
  ) {
    const url = new URL(`http://localhost/v1${path}`);
    const allHeaders = new Headers({
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      ...headers,
    });
    const response = await handleApiRequest(
      at === undefined ? server : { ...server, now: () => at },
      {
        method,
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        rawBody: Buffer.isBuffer(body)
          ? body
          : Buffer.from(JSON.stringify(body) ?? ''),
        get: name => allHeaders.get(name) ?? undefined,
      },
    );
    return { ...response, body: JSON.parse(JSON.stringify(response.body)) };
  }

  return {
    keyId,
    token,
    send,
    get: (path: string, options?: RequestOptions) =>
      send('GET', path, undefined, options),
    post: (path: string, body: unknown, options?: RequestOptions) =>
      send('POST', path, body, options),
  };
}

export type ApiClient = Awaited<ReturnType<typeof createApiClient>>;

/** A workshop with a staff key that has every scope. */
export async function openApiWorkshop(server?: Workshop['server']) {
  const workshop = await openWorkshop(server);
  return { ...workshop, api: await createApiClient(workshop) };
}

export type ApiWorkshop = Awaited<ReturnType<typeof openApiWorkshop>>;

export const withIdempotencyKey = (key: string): RequestOptions => ({
  headers: { 'Idempotency-Key': key },
});

/** The part of an error response that `toMatchObject` should find. */
export const createProblem = (status: number, code: string) => ({
  status,
  body: { status, code },
});

/** The items of every page of `path`, which has a query string. */
export async function fetchAllPages(api: ApiClient, path: string) {
  let { body } = await api.get(path);
  const items = [...body.items];
  while (body.nextCursor) {
    ({ body } = await api.get(`${path}&cursor=${body.nextCursor}`));
    items.push(...body.items);
  }
  return items;
}
