import { type ImportRun, importsNewestFirst } from '@models/imports/ImportRun';
import { useNavigator } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function useImportsPage(): {
  runs: LiveList<ImportRun>;
  openImport(importId: string): void;
  addImport(): void;
  goBack(): void;
} {
  const navigator = useNavigator();
  return {
    runs: useList(importsNewestFirst({ orgId: useMember().orgId })),
    openImport: importId => navigator.navigate('Import', { importId }),
    addImport: () => navigator.navigate('ImportForm'),
    goBack: navigator.goBack,
  };
}
