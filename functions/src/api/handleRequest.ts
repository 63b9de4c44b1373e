import { randomUUID } from 'node:crypto';
import canonicalize from 'canonicalize';
import { error as logError } from 'firebase-functions/logger';
import { match } from 'path-to-regexp';
import type { ApiKey } from '@models/api/ApiKey';
import { Refusal } from '@models/common/Refusal';
import type { ExternalSender } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { authenticateRequest } from './authenticate';
import { ApiError, translateRefusal } from './errors';
import { getOpenApiDocument, OPENAPI_PATH } from './openApi';
import { type ApiRequest, enforceBodySize, parseRequest } from './parseRequest';
import type { Route } from './route';
import { routes } from './routes';
import { hashText } from './tokens';

export interface ApiResponse {
  status: number;
  headers: Record<string, string>;
  body: unknown;
}

interface RouteMatch {
  route: Route;
  params: object;
}

// Path parameters are ids, which need no percent-decoding.
const matchers = routes.map(route => ({
  route,
  matchPath: match(route.path, { decode: false }),
}));

function findRoute({ method, path }: ApiRequest): RouteMatch {
  const matches = matchers.flatMap(({ route, matchPath }) => {
    const result = matchPath(path);
    return result ? [{ route, params: result.params }] : [];
  });
  if (matches.length === 0) {
    const detail = `There is no endpoint ${path}. See ${OPENAPI_PATH}.`;
    throw new ApiError(404, 'unknownEndpoint', detail);
  }
  const methods = matches.map(({ route }) => route.method.toUpperCase());
  const found = matches[methods.indexOf(method)];
  if (!found) {
    const headers = { Allow: methods.join(', ') };
    const detail = `${path} allows only ${headers.Allow}.`;
    throw new ApiError(405, 'methodNotAllowed', detail, { headers });
  }
  return found;
}

/** Scopes decide which routes a key may call; within those, a staff key has an admin's rights. */
const createSender = (key: ApiKey, route: Route): ExternalSender => ({
  type: 'apiKey',
  id: key.id,
  orgId: key.orgId,
  role: key.customerId ? 'customer' : 'admin',
  customerId: key.customerId,
  channel: route.channel ?? 'erp',
});

async function callRoute(
  server: Server,
  request: ApiRequest,
  { route, params }: RouteMatch,
  key: ApiKey,
): Promise<ApiResponse> {
  if (!key.scopes.includes(route.scope)) {
    const detail = `The API key lacks the scope "${route.scope}".`;
    throw new ApiError(403, 'missingScope', detail);
  }
  const { input, idempotencyKey } = parseRequest(route, request, params);
  const sender = createSender(key, route);
  const { type: actorType, channel, ...caller } = sender;
  const work = new UnitOfWork(server.db);
  const requestId = idempotencyKey
    ? hashText(`${key.id} ${idempotencyKey}`)
    : randomUUID();

  const result = await route.handle({
    ...input,
    requestId,
    context: { server, work, now: server.now(), caller, actorType, channel },
    execute: (handler, payload) =>
      perform(server, handler, sender, {
        payload,
        id: idempotencyKey ? requestId : null,
        requestHash:
          idempotencyKey &&
          hashText(`${route.operationId} ${canonicalize(input)}`),
      }),
  });
  const body = route.result.parse(result);
  return { status: route.status ?? 200, headers: {}, body };
}

async function dispatchRequest(
  server: Server,
  request: ApiRequest,
): Promise<ApiResponse> {
  const routeMatch = findRoute(request);
  enforceBodySize(request);
  const authorization = request.get('Authorization');
  const { key, usage } = await authenticateRequest(server, authorization);
  // Concurrent with the route, which saves a round trip. Its failure must not fail an applied request.
  const usageCommit = usage
    .commit()
    .catch(error =>
      logError(`Failed to count a request of key ${key.id}`, error),
    );
  try {
    return await callRoute(server, request, routeMatch, key);
  } finally {
    await usageCommit;
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof Refusal) {
    return translateRefusal(error.reason);
  }
  logError('Unhandled error in an API request', error);
  return new ApiError(500, 'unexpected', 'The server failed. Retry later.');
}

/** Never rejects: every failure becomes a problem document. */
export async function handleApiRequest(
  server: Server,
  request: ApiRequest,
): Promise<ApiResponse> {
  try {
    return request.method === 'GET' && request.path === OPENAPI_PATH
      ? { status: 200, headers: {}, body: await getOpenApiDocument() }
      : await dispatchRequest(server, request);
  } catch (error) {
    const { problem, headers } = toApiError(error);
    return {
      status: problem.status,
      headers: { ...headers, 'Content-Type': 'application/problem+json' },
      body: problem,
    };
  }
}
