import { useServices } from '@context/ServicesContext';
import type { UnreadableFile } from '@models/common/UnreadableFile';
import { useStoreSelector, useWholeStore } from '@store/hooks';
import { storageChanged } from '@store/storageSlice';
import { type Task, useTask } from './OperationViewModel';

export const useIsSaveFailing = (): boolean =>
  useStoreSelector(state => state.storage.isSaveFailing);

export function useUnreadableFiles(): {
  files: UnreadableFile[];
  discarding: Task<[], void>;
} {
  const { texts } = useServices();
  const { dispatch } = useWholeStore();
  const files = useStoreSelector(state => state.storage.unreadableFiles);
  const discarding = useTask(async () => {
    await Promise.all(files.map(({ path }) => texts.remove(path)));
    dispatch(storageChanged({ unreadableFiles: [] }));
  });
  return { files, discarding };
}
