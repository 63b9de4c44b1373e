import { z } from 'zod';
import { ApiError, createValidationError } from './errors';
import { getMediaTypes, type Route } from './route';

export const MAX_BODY_BYTES = 2 * 2 ** 20;

/** The parts of an HTTP request that the API reads. */
export interface ApiRequest {
  method: string;
  path: string;
  query: unknown;
  rawBody?: Buffer;
  get(header: string): string | undefined;
}

export const idempotencyHeaderSchema = z.object({
  'Idempotency-Key': z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe('Repeating a request with the same value applies it only once.'),
});

const NO_PARAMETERS = z.strictObject({});

export function enforceBodySize({ rawBody }: ApiRequest): void {
  if (rawBody && rawBody.length > MAX_BODY_BYTES) {
    throw new ApiError(
      413,
      'bodyTooLarge',
      `The body has ${rawBody.length} bytes, at most ${MAX_BODY_BYTES} are allowed.`,
    );
  }
}

function parsePart<Output>(
  part: string,
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  for (const issue of parsed.error.issues) {
    if (issue.code === 'too_big' && issue.path.length === 0) {
      throw new ApiError(
        413,
        'batchTooLarge',
        `A batch may have at most ${issue.maximum} records. Split it.`,
      );
    }
  }
  throw createValidationError(
    parsed.error.issues.map(({ path, message }) => ({
      path: [part, ...path].join('.'),
      message,
    })),
  );
}

function readJsonBody(route: Route, request: ApiRequest): unknown {
  const mediaTypes = getMediaTypes(route);
  const [mediaType = ''] = (request.get('Content-Type') ?? '').split(';');
  if (!mediaTypes.includes(mediaType.trim().toLowerCase())) {
    throw new ApiError(
      415,
      'unsupportedMediaType',
      `Content-Type must be ${mediaTypes.join(' or ')}.`,
    );
  }
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return JSON.parse(decoder.decode(request.rawBody));
  } catch (error) {
    const detail = `The body is not UTF-8 JSON: ${(error as Error).message}`;
    throw new ApiError(400, 'malformedJson', detail);
  }
}

interface ParsedRequest {
  input: {
    params: Record<string, unknown>;
    query: Record<string, unknown>;
    body: unknown;
  };
  idempotencyKey: string | undefined;
}

export function parseRequest(
  route: Route,
  request: ApiRequest,
  pathParams: object,
): ParsedRequest {
  const headers = parsePart('header', idempotencyHeaderSchema, {
    'Idempotency-Key': request.get('Idempotency-Key'),
  });
  return {
    input: {
      params: parsePart('path', route.params ?? NO_PARAMETERS, pathParams),
      query: parsePart('query', route.query ?? NO_PARAMETERS, request.query),
      body:
        route.body &&
        parsePart('body', route.body, readJsonBody(route, request)),
    },
    idempotencyKey: headers['Idempotency-Key'],
  };
}
