import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type Reducer,
} from '@reduxjs/toolkit';
import { connectionSlice } from './connectionSlice';
import { keptSlice } from './keptSlice';
import { outboxSlice } from './outboxSlice';
import { recordsSlice } from './recordsSlice';
import { sessionSlice, sessionEnded } from './sessionSlice';
import { storageSlice } from './storageSlice';

const slices = combineSlices(
  sessionSlice,
  connectionSlice,
  recordsSlice,
  outboxSlice,
  keptSlice,
  storageSlice,
);

export type State = ReturnType<typeof slices>;
export type Store = EnhancedStore<State>;

// Cleared at the root, so that no slice can carry one user's data over to the next.
const reducer: Reducer<State> = (state, action) =>
  slices(
    sessionEnded.match(action) ? { connection: state?.connection } : state,
    action,
  );

export function createStore(): Store {
  return configureStore({
    reducer,
    // These development checks would walk every cached record on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
}
