import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { Part } from '@models/parts/Part';
import { buildSearchQuery, matchesSearch } from '@models/parts/PartSearch';
import { useNavigator } from '@navigation/hooks';
import { useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import type { DirectorySearch } from '@viewmodels/machines/PickerViewModel';

const DEBOUNCE_MS = 200;

/** For staff. Offline it searches the cached parts. */
export function usePartSearch(): DirectorySearch<Part> {
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text, DEBOUNCE_MS);
  const candidates = useList(buildSearchQuery(useMember().orgId, searchText));
  const items = searchText
    ? candidates.items.filter(part => matchesSearch(part, searchText))
    : candidates.items;
  return { text, setText, matches: { ...candidates, items } };
}

interface PartsPage extends DirectorySearch<Part> {
  openPart(part: Part): void;
  addPart(): void;
  /** Undefined unless the member is an admin. */
  importParts: (() => void) | undefined;
  goBack(): void;
}

export function usePartsPage(): PartsPage {
  const { navigate, goBack } = useNavigator();
  const isAdmin = useMember().role === 'admin';
  return {
    ...usePartSearch(),
    openPart: ({ id }) => navigate('Part', { partId: id }),
    addPart: () => navigate('PartForm'),
    importParts: isAdmin
      ? () => navigate('ImportForm', { kind: 'parts' })
      : undefined,
    goBack,
  };
}
