import { z } from 'zod';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { CONNECTION_FAILURES, mailboxFieldsSchema } from './Mailbox';

export type MailRefusal = 'hostNotFound' | 'hostNotPublic' | 'passwordRequired';

export const saveMailbox = defineCommand({
  type: 'mailbox.save',
  roles: ['admin'],
  perMinute: 20,
  payload: mailboxFieldsSchema,
  result: z.null(),
});

const failureSchema = z.enum(CONNECTION_FAILURES).nullable();

/** Logs in to both servers without saving or sending anything. Null means success. */
export const testMailbox = defineRequest({
  type: 'mailbox.test',
  roles: ['admin'],
  perMinute: 10,
  payload: mailboxFieldsSchema,
  result: z.object({ imap: failureSchema, smtp: failureSchema }),
});

export const deleteMailbox = defineCommand({
  type: 'mailbox.delete',
  roles: ['admin'],
  payload: z.object({}),
  result: z.null(),
});

/** A request, because a command's receipt would store the secret in plain text. */
export const rotateIntakeSecret = defineRequest({
  type: 'mailbox.rotateIntakeSecret',
  roles: ['admin'],
  perMinute: 10,
  payload: z.object({}),
  result: z.object({ secret: z.string() }),
});

export const disableIntake = defineCommand({
  type: 'mailbox.disableIntake',
  roles: ['admin'],
  payload: z.object({}),
  result: z.null(),
});
