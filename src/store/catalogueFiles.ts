import { createSelector } from '@reduxjs/toolkit';
import {
  type Catalogue,
  type CatalogueDraft,
  catalogueDrafts,
  catalogues,
} from '@models/catalogues/Catalogue';
import { selectTable } from './selectors';
import type { State } from './store';

/** The mesh or picture of each cached catalogue. */
export const selectCatalogueFileHolders = createSelector(
  [
    (state: State) => selectTable<Catalogue>(state, catalogues.name),
    (state: State) => selectTable<CatalogueDraft>(state, catalogueDrafts.name),
  ],
  (published, drafts) =>
    [...Object.values(published), ...Object.values(drafts)].map(({ view }) => ({
      files: view ? [view.file] : [],
    })),
);
