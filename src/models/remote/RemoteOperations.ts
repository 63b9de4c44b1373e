import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { CALL_LIMITS } from './ArSession';
import { languageCoverageSchema, spokenLanguageSchema } from './SpokenLanguage';

/** Returned and not thrown, so that a failed call to an engine still counts against the rate limit. */
const engineFailureSchema = z.enum([
  'audioUnreadable',
  'speechUnavailable',
  'translationUnavailable',
  'translationNotCovered',
  'translationUnchanged',
]);
export type EngineFailure = z.output<typeof engineFailureSchema>;

export type RemoteRefusal =
  | EngineFailure
  | 'audioTooLong'
  | 'speechNotCovered'
  | 'callInProgress'
  | 'callOver'
  | 'callRedacted'
  | 'callLimitReached'
  | 'nobodyToCall'
  | 'recordingNotAllowed';

const sessionReference = z.object({ sessionId: idSchema });
const withLanguage = sessionReference.extend({
  language: spokenLanguageSchema,
});

const forEveryRole = { roles: ROLES, module: 'remoteSupport' } as const;

export const startCall = defineCommand({
  ...forEveryRole,
  type: 'remote.start',
  perMinute: 6,
  payload: z.object({
    ticketId: idSchema,
    machineId: idSchema.optional(),
    language: spokenLanguageSchema,
    /** The customer user whom staff call. A customer's call rings the assignee, or else all staff. */
    calleeId: idSchema.nullable().default(null),
  }),
  result: sessionReference,
});

export const answerCall = defineCommand({
  ...forEveryRole,
  type: 'remote.answer',
  payload: withLanguage,
  result: z.null(),
});

/** Declines, cancels or hangs up. It needs no module, so that a call can always be ended. */
export const leaveCall = defineCommand({
  type: 'remote.leave',
  roles: ROLES,
  payload: sessionReference,
  result: z.null(),
});

export const setCallLanguage = defineCommand({
  ...forEveryRole,
  type: 'remote.setLanguage',
  payload: withLanguage,
  result: z.null(),
});

/** Lists a ticket message among the call's saved frames. The message itself goes through the outbox. */
export const addCallFrame = defineCommand({
  ...forEveryRole,
  type: 'remote.addFrame',
  payload: sessionReference.extend({ messageId: idSchema }),
  result: z.null(),
});

/** `stop` also declines or withdraws a request. */
export const changeRecording = defineCommand({
  ...forEveryRole,
  type: 'remote.changeRecording',
  perMinute: 20,
  payload: sessionReference.extend({
    action: z.enum(['request', 'allow', 'stop']),
  }),
  result: z.null(),
});

export const attachRecording = defineCommand({
  ...forEveryRole,
  type: 'remote.attachRecording',
  payload: sessionReference.extend({ recordingKey: idSchema }),
  result: z.null(),
});

export const summaryFieldsSchema = z.object({
  summary: z.string().trim().max(CALL_LIMITS.summaryLength),
  transcript: z.string().trim().max(CALL_LIMITS.transcriptLength),
});
export type SummaryFields = z.output<typeof summaryFieldsSchema>;

export const editCallSummary = defineCommand({
  type: 'remote.editSummary',
  roles: STAFF_ROLES,
  module: 'remoteSupport',
  perMinute: 20,
  payload: summaryFieldsSchema.extend(sessionReference.shape),
  result: z.null(),
});

/** Erases the summary, the transcript and the recordings, in the history too. */
export const redactCall = defineCommand({
  type: 'remote.redact',
  roles: STAFF_ROLES,
  payload: sessionReference,
  result: z.null(),
});

export const getIceConfiguration = defineRequest({
  ...forEveryRole,
  type: 'remote.getIceConfiguration',
  perMinute: 30,
  payload: sessionReference,
  result: z.object({
    iceServers: z.array(
      z.object({
        urls: z.array(z.string()),
        username: z.string().optional(),
        credential: z.string().optional(),
      }),
    ),
    iceTransportPolicy: z.enum(['all', 'relay']),
  }),
});

export const getLanguageCoverage = defineRequest({
  ...forEveryRole,
  type: 'remote.getLanguageCoverage',
  payload: z.object({}),
  result: languageCoverageSchema,
});

export const captionSpeech = defineRequest({
  ...forEveryRole,
  type: 'remote.captionSpeech',
  perMinute: 60,
  payload: sessionReference.extend({
    /** Only lets the server read the machine in its first round trip. */
    machineId: idSchema,
    segmentId: idSchema,
    /** A WAV file in Base64. The handler checks its size and format, so that it can say what is wrong. */
    audio: z.string(),
  }),
  result: z.object({ failure: engineFailureSchema.nullable() }),
});

const translationResultSchema = z.union([
  z.object({ text: z.string(), failure: z.null() }),
  z.object({ text: z.null(), failure: engineFailureSchema }),
]);
export type TranslationResult = z.output<typeof translationResultSchema>;

/** Takes ids and no text, so that it translates only what the caller may read. */
export const translateMessage = defineRequest({
  ...forEveryRole,
  type: 'remote.translateMessage',
  perMinute: 30,
  payload: z.object({
    ticketId: idSchema,
    /** Null for the ticket's description. */
    messageId: idSchema.nullable(),
    /** Null lets the translation server detect it. */
    source: spokenLanguageSchema.nullable().default(null),
    target: spokenLanguageSchema,
  }),
  result: translationResultSchema,
});
