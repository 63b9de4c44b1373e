import type { ReactElement } from 'react';
import DirectoryListPage from '@components/machines/DirectoryListPage';

export default function ModelsScreen(): ReactElement {
  return <DirectoryListPage kind="model" />;
}
