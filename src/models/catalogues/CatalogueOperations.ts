import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand, type Operation } from '@models/common/Operation';
import { CATALOGUE_LIMITS } from './CatalogueLimits';

export type CatalogueRefusal =
  | 'cadUnknownFormat'
  | 'cadTruncated'
  | 'cadDamaged'
  | 'cadExternalFiles'
  | 'cadNoGeometry'
  | 'cadTooManyParts'
  | 'cadTooDeep'
  | 'cadTooDetailed'
  | 'cadTimeout'
  | 'cadInterrupted'
  | 'catalogueTooLarge'
  | 'catalogueEmpty'
  | 'partAlreadyListed'
  | 'tooManyHotspots';

const oneModel = z.object({ modelId: idSchema });
const oneItem = oneModel.extend({ itemId: idSchema });
const oneFile = oneModel.extend({ fileKey: idSchema });
const fractionSchema = z.number().min(0).max(1);

export const fittedQuantitySchema = z
  .int()
  .min(1)
  .max(CATALOGUE_LIMITS.occurrenceCount);

const defineEditorCommand = <Payload extends z.ZodType>(
  type: string,
  payload: Payload,
): Operation<Payload, null> =>
  defineCommand({
    type,
    roles: ['admin'],
    module: 'parts',
    payload,
    result: z.null(),
  });

/** Supersedes a running conversion. The draft changes only if the conversion succeeds. */
export const convertCadFile = {
  ...defineEditorCommand('catalogue.convertCad', oneFile),
  perMinute: 10,
};

/** Stops a running conversion, or dismisses a failed one. */
export const cancelConversion = defineEditorCommand(
  'catalogue.cancelConversion',
  oneModel,
);

/** Keeps the hotspots of a picture that it replaces. */
export const setCataloguePicture = defineEditorCommand(
  'catalogue.setPicture',
  oneFile,
);

/** Removes the mesh with its items, or the picture with its hotspots. */
export const removeCatalogueView = defineEditorCommand(
  'catalogue.removeView',
  oneModel,
);

export const addCatalogueItem = defineEditorCommand(
  'catalogue.addItem',
  oneModel.extend({ partId: idSchema }),
);

/** For a CAD item. */
export const matchCatalogueItem = defineEditorCommand(
  'catalogue.matchItem',
  oneItem.extend({ partId: idSchema.nullable(), isHidden: z.boolean() }),
);

/** For a manual item. */
export const setItemQuantity = defineEditorCommand(
  'catalogue.setItemQuantity',
  oneItem.extend({ quantity: fittedQuantitySchema }),
);

/** For a manual item. */
export const removeCatalogueItem = defineEditorCommand(
  'catalogue.removeItem',
  oneItem,
);

const oneHotspot = oneItem.extend({
  hotspot: z.object({ x: fractionSchema, y: fractionSchema }),
});

export const addHotspot = defineEditorCommand(
  'catalogue.addHotspot',
  oneHotspot,
);

export const removeHotspot = defineEditorCommand(
  'catalogue.removeHotspot',
  oneHotspot,
);

/** For parts that were added after the conversion. */
export const suggestMatches = defineCommand({
  ...defineEditorCommand('catalogue.suggestMatches', oneModel),
  result: z.object({ suggestionCount: z.int() }),
});

const oneRevision = oneModel.extend({ revision: idSchema });

export const acceptSuggestions = defineEditorCommand(
  'catalogue.acceptSuggestions',
  oneRevision,
);

export const publishCatalogue = defineEditorCommand(
  'catalogue.publish',
  oneRevision,
);

export const withdrawCatalogue = defineEditorCommand(
  'catalogue.withdraw',
  oneModel,
);

/** Also withdraws the published catalogue. */
export const deleteCatalogue = defineEditorCommand(
  'catalogue.delete',
  oneRevision,
);
