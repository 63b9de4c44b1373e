import { useTranslation } from 'react-i18next';
import { planModulesIn, type Subscription } from '@models/plans/Subscription';

interface PlanWords {
  fee(plan: Subscription): string;
  /** Its terms and modules in one line. */
  contents(plan: Subscription): string;
}

export function usePlanWords(): PlanWords {
  const { t, i18n } = useTranslation('sla');
  return {
    fee: ({ monthlyFee, currency }) =>
      t('plan.perMonth', {
        fee: Number(monthlyFee).toLocaleString(i18n.language, {
          style: 'currency',
          currency,
        }),
      }),
    contents: ({ slaPolicyId, coveredModules }) =>
      [
        t(slaPolicyId ? 'plan.ownTerms' : 'standardTerms'),
        ...planModulesIn(coveredModules).map(module => t(`module.${module}`)),
      ].join(' · '),
  };
}
