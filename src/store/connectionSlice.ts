import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  hasNetwork: boolean;
  serverAnswers: boolean;
}

const initialState: ConnectionState = { hasNetwork: true, serverAnswers: true };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(
      state,
      { payload }: PayloadAction<Partial<ConnectionState>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
