import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { Refusal } from '@models/common/Refusal';
import type { OwnWrite } from '@services/server/backend';
import { type Task, useTask } from './OperationViewModel';
import { useIsOnline } from './SessionViewModel';

/** Refuses while offline: Firestore would hold the write in memory indefinitely and lose it on a restart. */
export function useOwnWrite(): Task<[OwnWrite[]], void> {
  const { t } = useTranslation();
  const { database } = useServices();
  const isOnline = useIsOnline();
  const task = useTask(async (writes: OwnWrite[]) => {
    if (!isOnline) {
      throw new Refusal('unreachable');
    }
    await database.writeOwn(writes);
  });
  return task.busy && !isOnline
    ? { ...task, busy: false, error: t('refusals.unreachable') }
    : task;
}
