import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `starting` is about to begin another session; `expired` ended without the user asking. */
export type SessionEnd = 'starting' | 'signedOut' | 'expired';

interface SessionState {
  phase: SessionEnd | 'signedIn';
  userId: string | null;
}

const initialState: SessionState = { phase: 'starting', userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _,
      { payload: userId }: PayloadAction<string>,
    ): SessionState => ({ phase: 'signedIn', userId }),
    sessionEnded: (
      _,
      { payload: phase }: PayloadAction<SessionEnd>,
    ): SessionState => ({ phase, userId: null }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
