import { Refusal, type RefusalCode } from '@models/common/Refusal';
import type { FileStorage } from '@services/device/types';

const refuseWith = (code: RefusalCode) => (): never => {
  throw new Refusal(code);
};

/** Makes every failed write a Refusal, so that a screen can tell the user to free some space. */
export const addStorageRefusals = (files: FileStorage): FileStorage => ({
  ...files,
  keep: (...args) => files.keep(...args).catch(refuseWith('storageFailed')),
  writeBase64: (...args) =>
    files.writeBase64(...args).catch(refuseWith('storageFailed')),
  download: (...args) =>
    files.download(...args).catch(refuseWith('notDownloaded')),
});
