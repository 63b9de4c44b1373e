import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { Subscription } from '@models/plans/Subscription';

interface PlanWords {
  fee(plan: Subscription): string;
  /** Its terms and modules in one line. */
  contents(plan: Subscription): string;
}

export function usePlanWords(): PlanWords {
  const { t } = useTranslation('sla');
  const { money } = useFormats();
  return {
    fee: ({ monthlyFee, currency }) =>
      t('plan.perMonth', {
        fee: money(monthlyFee, currency),
      }),
    contents: ({ slaPolicyId, coveredModules }) =>
      [
        t(slaPolicyId ? 'plan.ownTerms' : 'standardTerms'),
        ...coveredModules.map(module => t(`module.${module}`)),
      ].join(' · '),
  };
}
