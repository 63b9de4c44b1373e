import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Machine } from '@models/machines/Machine';
import { glyphs, Notice } from '@ui';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import { useMachineStanding } from '@viewmodels/machines/MachineStandingViewModel';
import ActionPair from './ActionPair';
import { STATE_LOOKS } from './MachineStatePill';

/** Explains a claim or an archived machine, with the decision that is open to staff. */
export default function MachineStanding({
  machine,
}: {
  machine: Machine;
}): ReactElement | null {
  const { t } = useTranslation('machines');
  const { claim, restore, error } = useMachineStanding(machine);
  const { customer } = useMachineNames(machine);
  const { state } = machine;
  if (state === 'active') {
    return null;
  }
  const restoreLabel = t(
    state === 'rejected' ? 'standing.confirmAfterAll' : 'standing.restore',
  );
  return (
    <>
      <Notice
        {...STATE_LOOKS[state]}
        title={t(`state.${state}`)}
        message={
          claim ? t('standing.toConfirm', { customer }) : t(`standing.${state}`)
        }
        action={restore ? { ...restore, label: restoreLabel } : undefined}
      />
      {claim && (
        <ActionPair
          second={{
            ...claim.reject,
            label: t('standing.reject'),
            icon: glyphs.close,
          }}
          main={{
            ...claim.confirm,
            label: t('standing.confirm'),
            icon: glyphs.check,
          }}
        />
      )}
      {!!error && <Notice tone="danger" message={error} />}
    </>
  );
}
