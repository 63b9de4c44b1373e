import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema, nameSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { DOCUMENT_AUDIENCES, type Edition } from './Document';
import { MAX_COPIES } from './DocumentCopy';
import { MAX_MODELS_PER_SOURCE } from './Source';

export type DocumentRefusal =
  | 'libraryFull'
  | 'machineOfOtherModel'
  | 'tooManyReaders'
  | 'indexStateChanged';

const MAX_LISTED_MACHINES = 200;

const idsSchema = (most: number): z.ZodArray<z.ZodString> =>
  z
    .array(idSchema)
    .max(most)
    .overwrite(ids => [...new Set(ids)]);

export const documentFieldsSchema = z
  .object({
    title: nameSchema,
    modelIds: idsSchema(MAX_MODELS_PER_SOURCE).min(1, 'chooseSome'),
    audience: z.enum(DOCUMENT_AUDIENCES),
    customerId: idSchema.nullable().default(null),
    machineIds: idsSchema(MAX_LISTED_MACHINES).default([]),
  })
  .refine(fields => fields.audience !== 'customer' || fields.customerId, {
    path: ['customerId'],
    error: 'chooseOne',
  })
  .refine(fields => fields.audience !== 'machines' || fields.machineIds[0], {
    path: ['machineIds'],
    error: 'chooseSome',
  });
export type DocumentFields = z.output<typeof documentFieldsSchema>;

const oneDocument = z.object({ documentId: idSchema });
const forAdmins = { roles: ['admin'], module: 'manuals' } as const;

export const addDocument = defineCommand({
  type: 'document.add',
  ...forAdmins,
  payload: documentFieldsSchema.safeExtend({ fileKey: idSchema }),
  result: oneDocument,
});

export const editDocument = defineCommand({
  type: 'document.edit',
  ...forAdmins,
  payload: documentFieldsSchema.safeExtend(oneDocument.shape),
  result: z.null(),
});

/** The published revision answers until this file is indexed. */
export const replaceDocument = defineCommand({
  type: 'document.replace',
  ...forAdmins,
  payload: oneDocument.extend({ fileKey: idSchema }),
  result: z.null(),
});

const onOneDocument = { ...forAdmins, payload: oneDocument, result: z.null() };

export const retryIndexing = defineCommand({
  type: 'document.retry',
  ...onOneDocument,
});

/** Gives up a replacement that is not indexed, and keeps the published revision. */
export const dropReplacement = defineCommand({
  type: 'document.dropReplacement',
  ...onOneDocument,
});

export const deleteDocument = defineCommand({
  type: 'document.delete',
  ...onOneDocument,
});

export const findEdition = defineRequest({
  type: 'document.findEdition',
  roles: ROLES,
  module: 'manuals',
  payload: oneDocument,
  result: z.custom<Edition>(),
});

/** The current revision of each document, or null where the caller may no longer read it. */
export const findRevisions = defineRequest({
  type: 'document.findRevisions',
  roles: ROLES,
  perMinute: 30,
  payload: z.object({ documentIds: idsSchema(MAX_COPIES) }),
  result: z.record(z.string(), z.int().nullable()),
});

export const SNIPPET_BYTES = 16 * 2 ** 10;
export const SNIPPETS_PER_REQUEST = 500;

/** Many small stretches of a published file in one round trip, where a link would need one each. */
export const readSnippets = defineRequest({
  type: 'document.readSnippets',
  roles: ROLES,
  module: 'manuals',
  payload: z.object({
    fileKey: idSchema,
    ranges: z
      .object({ start: z.int().nonnegative(), end: z.int() })
      .refine(({ start, end }) => start < end && end - start <= SNIPPET_BYTES)
      .array()
      .max(SNIPPETS_PER_REQUEST),
  }),
  result: z.array(z.object({ start: z.int(), base64: z.string() })),
});
