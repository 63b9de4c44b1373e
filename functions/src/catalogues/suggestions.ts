import { compact, uniqBy } from 'es-toolkit';
import { copyPart, type DraftItem } from '@models/catalogues/Catalogue';
import { normalizePartNumber, type Part } from '@models/parts/Part';
import { findPartByNumber } from '@server/parts/saveParts';
import type { Context } from '@server/pipeline/context';

/** Shorter words, such as "M8", are sizes more often than part numbers. */
const MIN_WORD_LENGTH = 4;
const MAX_WORD_COUNT = 4;

const listNumberLikeWords = (cadName: string): string[] =>
  cadName
    .split(/[\s_,;:()[\]]+/)
    .filter(word => word.length >= MIN_WORD_LENGTH && /\d/.test(word))
    .slice(0, MAX_WORD_COUNT);

/** Returns null unless `numbers` identify exactly one part. */
async function findOnlyPart(
  context: Context,
  numbers: (string | null)[],
): Promise<Part | null> {
  const found = await Promise.all(
    compact(numbers).map(number =>
      findPartByNumber(context, normalizePartNumber(number)),
    ),
  );
  const [part = null, ...others] = uniqBy(compact(found), ({ id }) => id);
  return others.length === 0 ? part : null;
}

/** Suggests the part whose number is the item's CAD number or name, or else a word of that name. */
export async function addSuggestion(
  context: Context,
  item: DraftItem,
): Promise<DraftItem> {
  const { cadName, cadNumber } = item;
  if (item.part || item.isHidden || cadName === null) {
    return item;
  }
  const part =
    (await findOnlyPart(context, [cadNumber, cadName])) ??
    (await findOnlyPart(context, listNumberLikeWords(cadName)));
  return { ...item, suggestion: part && copyPart(part) };
}
