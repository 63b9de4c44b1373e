import { useTranslation } from 'react-i18next';
import { isStaff } from '@models/accounts/Access';
import { mayRegisterMachine } from '@models/machines/MachineOperations';
import { useNavigator } from '@navigation/hooks';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface RegistrationOffer {
  /** What to say where the member has no machine yet. */
  title: string;
  message: string;
  /** Opens the empty form; missing for an agent. */
  action?: { label: string; onPress(): void };
}

export function useRegistrationOffer(): RegistrationOffer {
  const { t } = useTranslation('machines');
  const navigator = useNavigator();
  const member = useMember();
  return {
    title: t('list.empty.title'),
    message: t(`list.empty.${member.role}`),
    action: mayRegisterMachine(member)
      ? {
          label: t(isStaff(member) ? 'add' : 'register'),
          onPress: () => navigator.navigate('MachineForm'),
        }
      : undefined,
  };
}
