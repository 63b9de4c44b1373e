import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import type { RefusalCode, RefusalReason } from '@models/common/Refusal';
import { HOUR_METER } from '@models/telemetry/Sensor';

const MAX_FIELD_ERRORS = 20;

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable, for programs to branch on.'),
    detail: z.string(),
    errors: z
      .array(z.object({ path: z.string(), message: z.string() }))
      .optional()
      .describe(`The first ${MAX_FIELD_ERRORS} invalid fields.`),
  })
  .meta({ id: 'Problem' });
type Problem = z.output<typeof problemSchema>;
type FieldErrors = NonNullable<Problem['errors']>;

export class ApiError extends Error {
  readonly problem: Problem;
  readonly headers: Record<string, string>;

  constructor(
    status: number,
    code: string,
    detail: string,
    options: { errors?: FieldErrors; headers?: Record<string, string> } = {},
  ) {
    super(detail);
    const title = STATUS_CODES[status] ?? 'Error';
    this.problem = { title, status, code, detail, errors: options.errors };
    this.headers = options.headers ?? {};
  }
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  const errors = fieldErrors.slice(0, MAX_FIELD_ERRORS);
  const detail = `${errors[0]?.path}: ${errors[0]?.message}`;
  return new ApiError(400, 'invalid', detail, { errors });
}

type Translation = (
  values: RefusalReason['values'],
) => [status: number, detail: string];

const REFUSAL_TRANSLATIONS: Partial<Record<RefusalCode, Translation>> = {
  invalid: ({ field }) => [400, `The field "${field}" is not valid.`],
  forbidden: () => [403, "The key's role, staff or customer, may not do this."],
  moduleOff: () => [403, 'The organisation has switched this module off.'],
  notInPlan: () => [403, "The machine's service plan lacks this module."],
  claimUnconfirmed: () => [403, 'Staff have not confirmed the machine yet.'],
  notFound: () => [
    404,
    'A record that the request names does not exist, or the key cannot see it.',
  ],
  duplicateSerial: ({ serial }) => [409, `The serial "${serial}" is in use.`],
  nameTaken: ({ name }) => [409, `The name "${name}" is in use.`],
  ownerIsFixed: () => [
    409,
    'customerId is set, and only an admin can change it, in the app.',
  ],
  machineArchived: () => [409, 'The machine is archived.'],
  wrongStatus: () => [409, "The ticket's status does not allow this."],
  wrongOrderStatus: ({ status }) => [
    409,
    `An order that is ${status} cannot take this status.`,
  ],
  erpRefConflict: ({ name, erpRef }) => [
    409,
    `The customer "${name}" already has the erpRef "${erpRef}".`,
  ],
  unknownPartNumber: ({ number }) => [
    422,
    `No part has the number "${number}". Send a name to add it.`,
  ],
  tooManyOrdersAffected: ({ number, limit }) => [
    422,
    `onHand of "${number}" would change more than ${limit} orders. Change it in smaller steps.`,
  ],
  unitMismatch: ({ sensor, expected, received }) => [
    409,
    `The sensor "${sensor}" has the unit "${expected}", not "${received}".`,
  ],
  batchTooLarge: ({ name, count, limit }) => [
    413,
    `The batch exceeds ${name}: ${count}, at most ${limit}. Split it.`,
  ],
  idempotencyKeyReused: () => [
    422,
    'The Idempotency-Key was already used for a different request.',
  ],
  tooManySensors: ({ limit }) => [
    422,
    `A machine may have at most ${limit} sensors.`,
  ],
  tooManyReadings: ({ sensor, limit }) => [
    422,
    `The sensor "${sensor}" would have more than ${limit} readings in one hour.`,
  ],
  invalidHourMeter: ({ limit }) => [
    422,
    `${HOUR_METER} must be 0 to ${limit} hours, in the unit "h", "min" or "s".`,
  ],
  busy: () => [503, 'Concurrent changes kept conflicting. Retry the request.'],
};

export function translateRefusal({ code, values }: RefusalReason): ApiError {
  const [status, detail] = REFUSAL_TRANSLATIONS[code]?.(values) ?? [
    422,
    `The request was refused with the code "${code}".`,
  ];
  return new ApiError(status, code, detail);
}
