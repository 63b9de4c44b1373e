import { omit, partition } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import {
  listMapImages,
  type MapDraft,
  mapDrafts,
} from '@models/decisionMaps/DecisionMap';
import { displayKind, type StoredFile } from '@models/media/StoredFile';
import { attachUpload, discardUpload } from '@server/media/attachments';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import type { FileAccess } from '@server/pipeline/subject';
import { requireModelAccess } from '@server/plans/modelAccess';

/** The file for `key`, and the draft's `images` including it. A new upload is attached to the draft. */
export async function attachImage(
  context: Context,
  { id, images }: MapDraft,
  key: string | null,
): Promise<{ image: StoredFile | null; images: MapDraft['images'] }> {
  if (key === null) {
    return { image: null, images };
  }
  const attached = images.find(image => image.key === key);
  if (attached) {
    return { image: omit(attached, ['published']), images };
  }
  const { file } = await attachUpload(context, key, mapDrafts, id);
  if (displayKind(file.contentType) !== 'image') {
    throw new Refusal('notAnImage', { name: file.name });
  }
  return { image: file, images: [...images, { ...file, published: false }] };
}

/** The draft's `images` once it is published. Discards those that no version shows. */
export async function publishImages(
  context: Context,
  draft: MapDraft,
): Promise<MapDraft['images']> {
  const usedKeys = new Set(listMapImages(draft).map(({ key }) => key));
  const [kept, unused] = partition(
    draft.images,
    ({ key, published }) => published || usedKeys.has(key),
  );
  await Promise.all(unused.map(({ key }) => discardUpload(context, key)));
  return kept.map(image => ({ ...image, published: true }));
}

/** Earlier versions' images stay readable for runs in progress, until the map is withdrawn. */
export const requireImageAccess: FileAccess = async (context, mapId, key) => {
  const draft = await loadInOrganization(context, mapDrafts, mapId);
  await requireModelAccess(context, [draft.modelId], 'decisionMaps');
  const isPublished =
    draft.publishedRevision !== null &&
    draft.images.some(image => image.key === key && image.published);
  if (!isPublished && context.caller.role !== 'admin') {
    throw new Refusal('notFound');
  }
};
