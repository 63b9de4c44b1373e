import type { z } from 'zod';
import type { ApiScope } from '@models/api/ApiKey';
import type { InputOf, Operation, ResultOf } from '@models/common/Operation';
import type { Channel } from '@models/history/HistoryEvent';
import type { Context } from '@server/pipeline/context';
import type { Handler } from '@server/pipeline/handler';
import { handlerFor } from '@server/subjects';

export interface RouteCall<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  /** The same for every repeat of an idempotent request, so it can serve as a new record's id. */
  requestId: string;
  /** For reads as the key. Nothing that is written to it is committed. */
  context: Context;
  /** Runs a command in the pipeline as the key, under the request's idempotency key. Call it once. */
  execute<O extends Operation>(
    handler: Handler<O>,
    payload: InputOf<O>,
  ): Promise<ResultOf<O>>;
}

/** One endpoint. Its schemas validate requests, serialise responses and generate the OpenAPI document. */
export interface Route<
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch';
  /** With `:name` for each of `params`. */
  path: string;
  scope: ApiScope;
  /** Defaults to `erp`. */
  channel?: Channel;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Accepted besides `application/json`. */
  mediaType?: string;
  /** Defaults to 200. */
  status?: 201;
  /** Fields that it does not list never leave the server. */
  result: Result;
  handle(
    call: RouteCall<z.output<Params>, z.output<Query>, z.output<Body>>,
  ): Promise<z.input<Result>>;
}

export const defineRoute = <
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  route: Route<Params, Query, Body, Result>,
): Route => route;

export const getMediaTypes = ({ mediaType }: Route): string[] =>
  mediaType ? [mediaType, 'application/json'] : ['application/json'];

/** The handler that serves `operation` to the app. */
export const getHandler = <O extends Operation>(operation: O): Handler<O> =>
  handlerFor(operation.type) as Handler<O>;
