export { openManual, readManual } from './openManual';
export type {
  ManualRead,
  OpenManual,
  PagesRead,
  ReadingCarry,
  ReadOptions,
} from './openManual';
export {
  MAX_MANUAL_BYTES,
  MAX_MANUAL_PAGES,
  UnreadableManualError,
} from './unreadableManual';
export type { UnreadableReason } from './unreadableManual';
