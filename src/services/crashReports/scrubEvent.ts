import type { ErrorEvent, Exception, StackFrame } from '@sentry/browser';
import { pick } from 'es-toolkit';

/** An error's message may quote any record or input, so only its code is reported. */
const MESSAGE_PLACEHOLDER = '[message removed]';

const ERROR_TYPE = /^(\w*(Error|Exception)|UnhandledRejection)$/;
const FUNCTION_NAME = /^[\w$.<>]+$/;
const REACT_ERROR = /^Minified React error #\d+/;
/** Such as `permission-denied`, `auth/user-disabled` or `ENOENT`. */
const ERROR_CODE = /^[\w/-]{1,64}$/;

interface CodedError {
  code?: unknown;
  /** Set on a Refusal. */
  reason?: { code?: unknown };
}

function findErrorCode(error: unknown): string | undefined {
  const { code, reason } = (error ?? {}) as CodedError;
  const candidate = reason?.code ?? code;
  return typeof candidate === 'string'
    ? candidate.match(ERROR_CODE)?.[0]
    : undefined;
}

function scrubException(
  { type, value, mechanism, stacktrace }: Exception,
  errorCode: string | undefined,
  isBundleFile: (filename: string) => boolean,
): Exception {
  // The lines of a message are part of `Error.stack`, and the SDK parses some of them as frames.
  const frames = stacktrace?.frames
    ?.filter(({ filename }) => isBundleFile(filename ?? ''))
    .map(
      (frame): StackFrame => ({
        ...pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
        function: frame.function?.match(FUNCTION_NAME)?.[0],
      }),
    );
  return {
    type: type?.match(ERROR_TYPE)?.[0] ?? 'Error',
    value: errorCode ?? value?.match(REACT_ERROR)?.[0] ?? MESSAGE_PLACEHOLDER,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** Copies an allowlist of fields, so that nothing which the SDK collects, now or later, leaves by default. */
export function scrubEvent(
  event: ErrorEvent,
  error: unknown,
  isBundleFile: (filename: string) => boolean,
): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  const userAgent = event.request?.headers?.['User-Agent'];
  // Causes come first; the last exception is `error` itself.
  const exceptions = event.exception?.values ?? [];
  return {
    ...pick(event, [
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    type: undefined,
    user: { id: event.user?.id },
    tags: { orgId: event.tags?.orgId },
    contexts: {
      os: os && pick(os, ['name', 'version']),
      device: device && pick(device, ['manufacturer', 'model']),
    },
    request: userAgent ? { headers: { 'User-Agent': userAgent } } : undefined,
    exception: {
      values: exceptions.map((exception, index) =>
        scrubException(
          exception,
          index === exceptions.length - 1 ? findErrorCode(error) : undefined,
          isBundleFile,
        ),
      ),
    },
  };
}
