import type { ChatTurn } from '@models/manuals/Chat';
import { rateAnswer } from '@models/manuals/ChatOperations';
import { useNavigator } from '@navigation/hooks';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';

interface TurnActions {
  rate(helpful: boolean): void;
  mayRate: boolean;
  error: string | undefined;
  openTicket(): void;
}

export function useTurnActions({ id, machineId }: ChatTurn): TurnActions {
  const navigator = useNavigator();
  const { run, busy, error } = useOperation(rateAnswer);
  return {
    rate: helpful => run({ turnId: id, helpful }),
    mayRate: useIsOnline() && !busy,
    error,
    openTicket: () =>
      navigator.navigate('NewTicket', {
        chatTurnId: id,
        ...(machineId && { machineId }),
      }),
  };
}
