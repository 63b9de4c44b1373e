import { createSelector } from '@reduxjs/toolkit';
import {
  type DecisionMap,
  decisionMaps,
  listMapImages,
  type MapDraft,
  mapDrafts,
} from '@models/decisionMaps/DecisionMap';
import { ACTIVE_RUNS_KEY, type ActiveRun } from '@models/decisionMaps/MapRun';
import { selectTable } from './selectors';
import type { State } from './store';

/** The images of each cached map, draft and unfinished run. */
export const selectMapImageHolders = createSelector(
  [
    (state: State) => selectTable<DecisionMap>(state, decisionMaps.name),
    (state: State) => selectTable<MapDraft>(state, mapDrafts.name),
    (state: State) =>
      state.kept.copies[ACTIVE_RUNS_KEY] as ActiveRun[] | undefined,
  ],
  (maps, drafts, activeRuns = []) =>
    [
      ...Object.values(maps).map(listMapImages),
      ...Object.values(drafts).map(({ images }) => images),
      ...activeRuns.map(({ map }) => listMapImages(map)),
    ].map(files => ({ files })),
);
