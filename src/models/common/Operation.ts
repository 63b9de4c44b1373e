import type { z } from 'zod';
import type { Module } from '@models/accounts/Organization';
import type { CallerRole } from '@models/accounts/User';

/**
 * The callable that serves an operation. A `command` changes shared records, once per id;
 * a `request` leaves no receipt, so it must be safe to repeat; `signIn` needs no account.
 */
export type Endpoint = 'command' | 'request' | 'signIn';

interface Definition<Payload extends z.ZodType, Result> {
  type: string;
  roles: readonly CallerRole[];
  /** Refused while this module is off. */
  module?: Module;
  /** A limit per user of its own. Other commands share COMMANDS_PER_MINUTE. */
  perMinute?: number;
  payload: Payload;
  result: z.ZodType<Result>;
}

export interface Operation<
  Payload extends z.ZodType = z.ZodType,
  Result = unknown,
> extends Definition<Payload, Result> {
  endpoint: Endpoint;
}

export type InputOf<O extends Operation> = z.input<O['payload']>;
export type PayloadOf<O extends Operation> = z.output<O['payload']>;
export type ResultOf<O extends Operation> = z.output<O['result']>;

/** What the app sends to a callable. */
export interface Envelope {
  id: string;
  type: string;
  payload: unknown;
}

export interface Reply<Result = unknown> {
  result: Result;
  serverTime: number;
}

export const COMMANDS_PER_MINUTE = 600;

const servedBy =
  (endpoint: Endpoint) =>
  <Payload extends z.ZodType, Result>(
    definition: Definition<Payload, Result>,
  ): Operation<Payload, Result> => ({
    ...definition,
    endpoint,
  });

export const defineCommand = servedBy('command');
export const defineRequest = servedBy('request');
export const defineSignInStep = servedBy('signIn');

export function mayRun(
  { role }: { role: CallerRole },
  { roles }: Operation,
): boolean {
  return roles.includes(role);
}
