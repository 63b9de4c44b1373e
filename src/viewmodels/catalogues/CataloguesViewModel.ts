import type { MachineModel } from '@models/machines/MachineModel';
import { useNavigator } from '@navigation/hooks';
import {
  type DirectorySearch,
  modelDirectory,
  useDirectorySearch,
} from '@viewmodels/machines/PickerViewModel';

interface CatalogueList extends DirectorySearch<MachineModel> {
  openEditor(modelId: string): void;
  openModels(): void;
  goBack(): void;
}

export function useCatalogueList(): CatalogueList {
  const { navigate, goBack } = useNavigator();
  return {
    ...useDirectorySearch(modelDirectory),
    openEditor: modelId => navigate('CatalogueEditor', { modelId }),
    openModels: () => navigate('Models'),
    goBack,
  };
}
