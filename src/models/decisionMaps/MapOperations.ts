import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import {
  idSchema,
  lineSchema,
  nameSchema,
  rejectDuplicateLabels,
} from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { MAP_LIMITS, OUTCOMES } from './DecisionMap';

export type MapRefusal =
  | 'mapHasProblems'
  | 'mapIsPublished'
  | 'mapTooLarge'
  | 'notAnImage'
  | 'pathNotInMap'
  | 'startNodeRequired';

const EDITOR_ACCESS = { roles: ['admin'], module: 'decisionMaps' } as const;
const mapRefSchema = z.object({ mapId: idSchema });
const nodeIdSchema = z.string().regex(/^[1-9]\d{0,8}$/);

export const NODE_KINDS = ['question', ...OUTCOMES] as const;
export type NodeKind = (typeof NODE_KINDS)[number];

/** As an option's `nextId`, adds a blank node and links to it. */
export const NEW_NODE = 'new';

export const mapFormSchema = z.object({ title: nameSchema, modelId: idSchema });

/** `options` apply only to a question, and `partId` only to `orderPart`. */
export const nodeFormSchema = z
  .object({
    kind: z.enum(NODE_KINDS),
    text: z.string().trim().min(1).max(MAP_LIMITS.textLength),
    options: z
      .array(
        z.object({
          label: lineSchema(MAP_LIMITS.labelLength).min(1),
          nextId: z.union([nodeIdSchema, z.literal(NEW_NODE)]),
        }),
      )
      .max(MAP_LIMITS.optionCount)
      .superRefine(rejectDuplicateLabels),
    partId: idSchema.nullable(),
    imageKey: idSchema.nullable(),
    makeStart: z.boolean(),
  })
  .refine(({ kind, options }) => kind !== 'question' || options.length > 0, {
    path: ['options'],
    message: 'required',
  })
  .refine(({ kind, partId }) => kind !== 'orderPart' || partId !== null, {
    path: ['partId'],
    message: 'required',
  });
export type NodeFormValues = z.output<typeof nodeFormSchema>;

/** The new draft has one blank node, which is its start. */
export const createMap = defineCommand({
  type: 'map.create',
  ...EDITOR_ACCESS,
  payload: mapFormSchema,
  result: mapRefSchema,
});

export const renameMap = defineCommand({
  type: 'map.rename',
  ...EDITOR_ACCESS,
  payload: mapRefSchema.extend({
    title: nameSchema,
    previousTitle: nameSchema,
  }),
  result: z.null(),
});

/** Adds a node if `nodeId` is null. Restores the node if it was deleted during the edit. */
export const saveMapNode = defineCommand({
  type: 'map.saveNode',
  ...EDITOR_ACCESS,
  payload: nodeFormSchema.safeExtend({
    mapId: idSchema,
    nodeId: nodeIdSchema.nullable(),
    /** The node's revision that this edit is based on. */
    revision: idSchema.nullable(),
  }),
  result: z.object({ nodeId: z.string() }),
});

/** Links to the node remain, as dangling links. */
export const deleteMapNode = defineCommand({
  type: 'map.deleteNode',
  ...EDITOR_ACCESS,
  payload: mapRefSchema.extend({ nodeId: nodeIdSchema, revision: idSchema }),
  result: z.null(),
});

export const publishMap = defineCommand({
  type: 'map.publish',
  ...EDITOR_ACCESS,
  payload: mapRefSchema.extend({
    /** The draft's revision that the admin has reviewed. */
    revision: idSchema,
  }),
  result: z.object({ version: z.int() }),
});

export const withdrawMap = defineCommand({
  type: 'map.withdraw',
  ...EDITOR_ACCESS,
  payload: mapRefSchema,
  result: z.null(),
});

/** Deletes the draft and its images. Versions and runs remain. */
export const deleteMap = defineCommand({
  type: 'map.delete',
  ...EDITOR_ACCESS,
  payload: mapRefSchema.extend({ revision: idSchema }),
  result: z.null(),
});

/** Accepts any version that was ever published, because a queued run can arrive late. */
export const logMapRun = defineCommand({
  type: 'map.logRun',
  roles: ROLES,
  module: 'decisionMaps',
  payload: mapRefSchema.extend({
    runId: idSchema,
    machineId: idSchema,
    version: z.int().min(1),
    path: z.array(idSchema).max(MAP_LIMITS.pathLength),
    choices: z.array(z.int()).max(MAP_LIMITS.pathLength),
    finishedAt: z.int().nonnegative(),
  }),
  result: z.null(),
});
