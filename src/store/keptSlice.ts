import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `drafts` are the user's own words and outlast a sign-out; `copies` are of the server's data and do not. */
export type Shelf = 'drafts' | 'copies';

export type KeptValues = Record<string, unknown>;

const initialState: Record<Shelf, KeptValues> = { drafts: {}, copies: {} };

/** JSON values that screens keep on this device, by key. */
export const keptSlice = createSlice({
  name: 'kept',
  initialState,
  reducers: {
    shelfReplaced(
      state,
      { payload }: PayloadAction<{ shelf: Shelf; values: KeptValues }>,
    ) {
      state[payload.shelf] = payload.values;
    },
    valueKept(
      state,
      {
        payload: { shelf, key, value },
      }: PayloadAction<{ shelf: Shelf; key: string; value: unknown }>,
    ) {
      if (value === null) {
        delete state[shelf][key];
      } else {
        state[shelf][key] = value;
      }
    },
  },
});

export const { shelfReplaced, valueKept } = keptSlice.actions;
