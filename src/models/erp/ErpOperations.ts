import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { WEBHOOK_TOPICS } from './ErpEndpoint';
import { webhookOutcomeSchema } from './WebhookDelivery';

export type ErpRefusal = 'httpsRequired' | 'erpRefConflict';

const roles = ['admin'] as const;
const noPayload = z.object({});

/** A pattern, because React Native's `URL` validates little. The server parses it and checks the host. */
const URL_WITHOUT_CREDENTIALS = /^https?:\/\/[^\s/?#@\\]+([/?]\S*)?$/i;

/** This and `rotateErpSecret` are requests, because a command's receipt would store the secret. */
export const saveErpEndpoint = defineRequest({
  type: 'erp.saveEndpoint',
  roles,
  perMinute: 30,
  payload: z.object({
    url: z
      .string()
      .trim()
      .min(1)
      .max(2000)
      .regex(URL_WITHOUT_CREDENTIALS, 'invalidEndpoint'),
    topics: z
      .array(z.enum(WEBHOOK_TOPICS))
      .min(1, 'topicRequired')
      .max(WEBHOOK_TOPICS.length),
  }),
  /** The signing secret of a new endpoint. An edit keeps the secret, and returns null. */
  result: z.object({ secret: z.string().nullable() }),
});

export const rotateErpSecret = defineRequest({
  type: 'erp.rotateSecret',
  roles,
  perMinute: 30,
  payload: noPayload,
  result: z.object({ secret: z.string() }),
});

export const testErpEndpoint = defineRequest({
  type: 'erp.testEndpoint',
  roles,
  perMinute: 10,
  payload: noPayload,
  result: webhookOutcomeSchema,
});

export const deleteErpEndpoint = defineCommand({
  type: 'erp.deleteEndpoint',
  roles,
  payload: noPayload,
  result: z.null(),
});

/** Sends a delivery again under its id. Without `deliveryId`, one page of the failed ones. */
export const resendWebhooks = defineCommand({
  type: 'erp.resend',
  roles,
  perMinute: 60,
  payload: z.object({ deliveryId: idSchema.optional() }),
  result: z.null(),
});
