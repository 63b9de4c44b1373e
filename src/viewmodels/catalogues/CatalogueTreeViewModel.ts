import { useDeferredValue, useMemo, useState } from 'react';
import { union, xor } from 'es-toolkit';
import type { CatalogueContent } from '@models/catalogues/Catalogue';
import {
  createItemSearch,
  findTappedRow,
  listTreeRows,
  type TreeRow,
} from '@models/catalogues/CatalogueTree';

export interface CatalogueTree {
  allRows: TreeRow[];
  /** The search's matches, or else the rows whose assemblies are expanded. */
  visibleRows: TreeRow[];
  searchText: string;
  isSearching: boolean;
  setSearchText(text: string): void;
  selectedId: string | null;
  /** A new object for each row that the list should scroll to. */
  scrollRequest: { rowId: string } | null;
  /** The latest tap in the view hit a hidden part. */
  hasTappedUnlisted: boolean;
  isExpanded(row: TreeRow): boolean;
  /** Selects the row, and expands or collapses an assembly. */
  pressRow(row: TreeRow): void;
  selectFromView(nodePath: string[]): void;
}

/** The state that a catalogue's list and its view share. */
export function useCatalogueTree(content: CatalogueContent): CatalogueTree {
  const [searchText, setSearchText] = useState('');
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [scrollRequest, setScrollRequest] =
    useState<CatalogueTree['scrollRequest']>(null);
  const [hasTappedUnlisted, setHasTappedUnlisted] = useState(false);
  const deferredText = useDeferredValue(searchText.trim());
  const query = searchText && deferredText;

  const allRows = useMemo(() => listTreeRows(content), [content]);
  const searchItems = useMemo(() => createItemSearch(content.items), [content]);
  const visibleRows = useMemo(() => {
    if (query) {
      const matches = new Set(searchItems(query));
      return allRows.filter(({ item }) => matches.has(item));
    }
    return allRows.filter(({ ancestors }) =>
      ancestors.every(({ id }) => expandedIds.includes(id)),
    );
  }, [allRows, searchItems, query, expandedIds]);

  /** Ends the search, and expands the tree down to the row's children. */
  function revealRow(row: TreeRow): void {
    const pathIds = [...row.ancestors, row].map(({ id }) => id);
    setSearchText('');
    setExpandedIds(ids => union(ids, pathIds));
    setScrollRequest({ rowId: row.id });
  }

  return {
    allRows,
    visibleRows,
    searchText,
    isSearching: query !== '',
    setSearchText,
    selectedId,
    scrollRequest,
    hasTappedUnlisted,
    isExpanded: ({ id }) => !query && expandedIds.includes(id),
    pressRow(row) {
      setSelectedId(row.id);
      setHasTappedUnlisted(false);
      if (row.hasChildren && query) {
        revealRow(row);
      } else if (row.hasChildren) {
        setExpandedIds(ids => xor(ids, [row.id]));
      }
    },
    selectFromView(nodePath) {
      const row = findTappedRow(allRows, nodePath);
      setSelectedId(row?.id ?? null);
      setHasTappedUnlisted(!row && nodePath.length > 0);
      if (row) {
        revealRow(row);
      }
    },
  };
}
