import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, FormCard, glyphs, Notice, SwitchRow } from '@ui';
import { useFreeSet } from '@viewmodels/plans/PlansViewModel';

export default function FreeSetCard(): ReactElement {
  const { t } = useTranslation('sla');
  const { modules, setFree, withdrawing, withdraw, cancel, busy, error } =
    useFreeSet();
  return (
    <FormCard
      icon="gift-outline"
      title={t('free.title')}
      hint={t('plan.coversHint')}
    >
      {modules.map(({ module, state }) => (
        <SwitchRow
          key={module}
          label={t(`module.${module}`)}
          hint={t(`free.${state}`)}
          value={state === 'yes'}
          disabled={busy}
          onChange={free => setFree(module, free)}
        />
      ))}
      {withdrawing ? (
        <ConfirmDialog
          visible
          icon={glyphs.locked}
          title={t('free.withdrawTitle')}
          message={t('free.withdrawHint', {
            module: t(`module.${withdrawing}`),
          })}
          confirmLabel={t('free.withdrawConfirm')}
          busy={busy}
          error={error}
          onConfirm={() => withdraw(withdrawing)}
          onClose={cancel}
        />
      ) : (
        !!error && <Notice tone="danger" message={error} />
      )}
    </FormCard>
  );
}
