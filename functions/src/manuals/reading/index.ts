export { openManual, readManual } from './openManual';
export type { ManualRead, OpenManual } from './openManual';
export type { PagesRead, ReadingCarry, ReadOptions } from './readPages';
export {
  MAX_MANUAL_BYTES,
  MAX_MANUAL_PAGES,
  UnreadableManualError,
} from './unreadableManual';
export type { UnreadableReason } from './unreadableManual';
