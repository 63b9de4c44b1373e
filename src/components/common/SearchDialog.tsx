import type { ReactElement, ReactNode } from 'react';
import {
  Dialog,
  EmptyState,
  type EmptyStateProps,
  ErrorState,
  LoadingState,
  OfflineState,
  SearchField,
} from '@ui';
import type { Requested } from '@viewmodels/common/RequestViewModel';

interface Search extends Pick<Requested<unknown>, 'phase' | 'error' | 'retry'> {
  searchText: string;
  setSearchText(text: string): void;
}

interface Props {
  title: string;
  label: string;
  maxLength: number;
  search: Search;
  /** One element per result. */
  results: ReactElement[];
  empty: EmptyStateProps;
  offlineMessage?: string;
  /** The error of the action on a result, as opposed to `search.error`. */
  error?: string;
  footer?: ReactNode;
  onClose(): void;
}

/** A dialog that searches on the server, with its loading, offline, error and empty states. */
export default function SearchDialog({
  label,
  maxLength,
  search,
  results,
  empty,
  offlineMessage,
  ...dialog
}: Props): ReactElement {
  const { phase } = search;
  return (
    <Dialog
      {...dialog}
      visible
      header={
        <SearchField
          label={label}
          value={search.searchText}
          onChangeText={search.setSearchText}
          maxLength={maxLength}
        />
      }
    >
      {results}
      {phase === 'loading' && <LoadingState />}
      {phase === 'offline' && <OfflineState message={offlineMessage} />}
      {phase === 'error' && (
        <ErrorState message={search.error} onRetry={search.retry} />
      )}
      {phase === 'ready' && results.length === 0 && <EmptyState {...empty} />}
    </Dialog>
  );
}
