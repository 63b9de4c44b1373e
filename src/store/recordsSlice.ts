import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Stored } from '@models/common/Collection';
import type { LiveUpdate } from '@services/live/liveData';
import type { WatchState } from '@services/live/watch';

/** By id, the most recently received last. */
export type RecordTable = Record<string, Stored>;

interface RecordsState {
  tables: Record<string, RecordTable>;
  watches: Record<string, WatchState>;
}

const initialState: RecordsState = { tables: {}, watches: {} };

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    tablesReplaced(state, { payload }: PayloadAction<RecordsState['tables']>) {
      state.tables = payload;
    },
    liveUpdated(state, { payload }: PayloadAction<LiveUpdate>) {
      const table = (state.tables[payload.collection] ??= {});
      payload.goneIds.forEach(id => delete table[id]);
      for (const record of payload.changed) {
        delete table[record.id];
        table[record.id] = record;
      }
      if (payload.state) {
        state.watches[payload.key] = payload.state;
      }
    },
    watchClosed(state, { payload: key }: PayloadAction<string>) {
      delete state.watches[key];
    },
  },
});

export const { tablesReplaced, liveUpdated, watchClosed } =
  recordsSlice.actions;
