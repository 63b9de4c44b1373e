import type { ReactElement } from 'react';
import DirectoryListPage from '@components/machines/DirectoryListPage';

export default function CustomersScreen(): ReactElement {
  return <DirectoryListPage kind="customer" />;
}
