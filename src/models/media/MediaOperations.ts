import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema, lineSchema } from '@models/common/Fields';
import { defineRequest } from '@models/common/Operation';

export type MediaRefusal =
  | 'fileTooLarge'
  | 'fileEmpty'
  | 'fileUnreadable'
  | 'fileStoreNotConfigured'
  | 'uploadUnavailable';

const oneUpload = z.object({ key: idSchema });
/** Relative to the Functions' address, and signed. */
const signedPath = z.string();

/** Starts an upload, or says what is still missing of one that was cut off. */
export const beginUpload = defineRequest({
  type: 'media.beginUpload',
  roles: ROLES,
  perMinute: 120,
  payload: oneUpload.extend({
    name: lineSchema(255).min(1),
    contentType: lineSchema(255),
    size: z.int().nonnegative(),
  }),
  result: z.object({ path: signedPath, missingParts: z.array(z.int()) }),
});

export const linkToMedia = defineRequest({
  type: 'media.link',
  roles: ROLES,
  payload: oneUpload,
  result: z.object({ path: signedPath }),
});

/** Only while no record holds the upload. */
export const removeUpload = defineRequest({
  type: 'media.remove',
  roles: ROLES,
  payload: oneUpload,
  result: z.null(),
});
