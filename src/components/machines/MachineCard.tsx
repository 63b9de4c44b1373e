import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Machine } from '@models/machines/Machine';
import { glyphs, RowCard } from '@ui';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import MachineStatePill, { STATE_LOOKS } from './MachineStatePill';

interface Props {
  machine: Machine;
  onPress?(): void;
}

export default function MachineCard({ machine, onPress }: Props): ReactElement {
  const { t } = useTranslation('machines');
  const { model, customer, showsCustomer } = useMachineNames(machine);
  const { serial, site, state, customerId } = machine;
  const owner = customerId ? customer : t('noCustomer');
  return (
    <RowCard
      testID="machine-card"
      icon={glyphs.machine}
      tone={STATE_LOOKS[state].tone}
      title={serial}
      subtitle={model}
      body={[showsCustomer && owner, site].filter(Boolean).join(' · ')}
      badges={state !== 'active' && <MachineStatePill state={state} />}
      onPress={onPress}
    />
  );
}
