import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnreadableFile } from '@models/common/UnreadableFile';

interface StorageState {
  /** The store holds drafts or records that the last save could not write. */
  isSaveFailing: boolean;
  /** Outbox entries and drafts. They stay on disk until the user discards them. */
  unreadableFiles: UnreadableFile[];
}

const initialState: StorageState = {
  isSaveFailing: false,
  unreadableFiles: [],
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageChanged(state, { payload }: PayloadAction<Partial<StorageState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { storageChanged } = storageSlice.actions;
