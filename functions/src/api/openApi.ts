import { once } from 'es-toolkit';
import type {
  ZodOpenApiOperationObject,
  ZodOpenApiPathsObject,
} from 'zod-openapi';
import { REQUESTS_PER_MINUTE } from './authenticate';
import { problemSchema } from './errors';
import { idempotencyHeaderSchema, MAX_BODY_BYTES } from './parseRequest';
import { getMediaTypes, type Route } from './route';
import { routes } from './routes';

export const OPENAPI_PATH = '/v1/openapi.json';

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { operationId, summary, scope, params, query, body, result } = route;
  return {
    operationId,
    summary,
    security: [{ apiKey: [scope] }],
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(body && { header: idempotencyHeaderSchema }),
    },
    requestBody: body && {
      required: true,
      content: Object.fromEntries(
        getMediaTypes(route).map(mediaType => [mediaType, { schema: body }]),
      ),
    },
    responses: {
      [route.status ?? 200]: {
        description: 'Success',
        content: { 'application/json': { schema: result } },
      },
      default: {
        description: 'The request was refused or failed.',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

/** The generator is imported on first use, to keep it out of every Function's cold start. */
export const getOpenApiDocument = once(async (): Promise<object> => {
  const { createDocument } = await import('zod-openapi');
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const template = route.path.replace(/:(\w+)/g, '{$1}');
    paths[template] = {
      ...paths[template],
      [route.method]: describeOperation(route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Serialwright API',
      version: '1',
      description: `Each key may send ${REQUESTS_PER_MINUTE} requests a minute, with bodies of up to ${MAX_BODY_BYTES} bytes.`,
    },
    // Relative to this document's own address.
    servers: [{ url: '..' }],
    components: {
      securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  });
});
