import { omitBy, pickBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { isValidDraft } from '@models/common/Drafts';
import type { UnreadableFile } from '@models/common/UnreadableFile';
import type { TextStorage } from '@services/device/types';
import {
  inspectStored,
  readStoredDirectory,
  serializeStored,
  writeStored,
} from './storedFormat';
import { unsentFolder } from './userFolders';

type Drafts = Record<string, unknown>;

const draftsSchema = z.record(z.string(), z.unknown());
const areAllValid = (drafts: Drafts): boolean =>
  Object.entries(drafts).every(([key, value]) => isValidDraft(value, key));

export const getDraftsPath = (userId: string): string =>
  `${unsentFolder(userId)}/drafts.json`;

async function readDraftsFile(
  texts: TextStorage,
  path: string,
): Promise<{ valid: Drafts; unreadable: UnreadableFile | null }> {
  const file = await inspectStored(texts, path, draftsSchema);
  if (!file || 'cause' in file) {
    return { valid: {}, unreadable: file };
  }
  const text = serializeStored(omitBy(file.data, isValidDraft));
  return {
    valid: pickBy(file.data, isValidDraft),
    unreadable: areAllValid(file.data)
      ? null
      : { path, text, cause: 'damaged' },
  };
}

/**
 * Moves unreadable drafts to the quarantine directory, where the next save does not overwrite them,
 * and takes back the ones that an update of the app has made readable.
 */
export async function loadDrafts(
  texts: TextStorage,
  userId: string,
): Promise<{ drafts: Drafts; unreadableFiles: UnreadableFile[] }> {
  const path = getDraftsPath(userId);
  const directory = `${unsentFolder(userId)}/quarantine`;
  const [{ valid, unreadable }, { readableFiles, unreadableFiles }] =
    await Promise.all([
      readDraftsFile(texts, path),
      readStoredDirectory(texts, directory, draftsSchema.refine(areAllValid)),
    ]);
  const recovered = readableFiles.map(({ data }) => data);
  const drafts: Drafts = Object.assign({}, ...recovered, valid);
  try {
    if (unreadable) {
      const moved = { ...unreadable, path: `${directory}/${uuid()}.json` };
      unreadableFiles.push(moved);
      await texts.write(moved.path, moved.text);
    }
    if (unreadable || recovered.length > 0) {
      await writeStored(texts, path, drafts);
      await Promise.all(readableFiles.map(file => texts.remove(file.path)));
    }
  } catch {
    // The disk is full. The files are unchanged, and the next start moves them.
  }
  return { drafts, unreadableFiles };
}
