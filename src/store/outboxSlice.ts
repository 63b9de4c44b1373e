import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '@models/common/OutboxEntry';

export interface SentEntry extends OutboxEntry {
  result: unknown;
}

interface OutboxState {
  unsent: OutboxEntry[];
  /** Kept for a moment, so that a row does not vanish before its listener delivers it. */
  justSent: SentEntry[];
}

const initialState: OutboxState = { unsent: [], justSent: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.unsent = [...payload];
    },
    entrySent(state, { payload }: PayloadAction<SentEntry>) {
      state.unsent = state.unsent.filter(({ id }) => id !== payload.id);
      state.justSent.push(payload);
    },
    sentEntryForgotten(state, { payload: id }: PayloadAction<string>) {
      state.justSent = state.justSent.filter(entry => entry.id !== id);
    },
  },
});

export const { outboxChanged, entrySent, sentEntryForgotten } =
  outboxSlice.actions;
