import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isStaff } from '@models/accounts/Access';
import type { Machine } from '@models/machines/Machine';
import { NO_PLAN } from '@models/plans/Entitlement';
import { ChoiceDialog, glyphs, IconButton, Notice, RowCard } from '@ui';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useMachinePlan } from '@viewmodels/plans/MachinePlanViewModel';
import { usePlanWords } from '@viewmodels/plans/PlanWordsViewModel';
import { PLAN_ICON } from './planIcons';

interface Props {
  machine: Machine;
}

/** Staff see the machine's plan and admins change it. Customers see nothing. */
export default function MachinePlanRow(props: Props): ReactElement | null {
  return isStaff(useMember()) ? <PlanRow {...props} /> : null;
}

function PlanRow({ machine }: Props): ReactElement {
  const { t } = useTranslation('sla');
  const words = usePlanWords();
  const row = useMachinePlan(machine);
  const { record: plan, phase } = row.plan;
  const none = {
    value: NO_PLAN,
    label: t('plan.none'),
    detail: t('plan.noneHint'),
  };
  const unknown = {
    label: t('plan.one'),
    detail: phase === 'loading' ? '' : t('plan.notLoaded'),
  };
  const absent = machine.subscriptionId ? unknown : none;
  return (
    <>
      <RowCard
        testID="machine-plan"
        icon={PLAN_ICON}
        tone={plan ? 'info' : 'neutral'}
        title={plan?.name ?? absent.label}
        body={plan ? words.contents(plan) : absent.detail}
        trailing={
          row.mayChange && (
            <IconButton
              variant="tinted"
              icon={glyphs.edit}
              label={t('plan.change')}
              busy={row.busy}
              onPress={() => row.setChoosing(true)}
            />
          )
        }
      >
        {!!row.error && <Notice tone="danger" message={row.error} />}
      </RowCard>
      <ChoiceDialog
        visible={row.isChoosing}
        title={t('plan.one')}
        message={t('plan.joining.message')}
        value={machine.subscriptionId ?? NO_PLAN}
        options={[
          none,
          ...row.plans.map(offered => ({
            value: offered.id,
            label: offered.name,
            detail: words.fee(offered),
          })),
        ]}
        add={{ label: t('plan.add'), onPress: row.addPlan }}
        onChange={planId => row.choose(planId === NO_PLAN ? null : planId)}
        onClose={() => row.setChoosing(false)}
      />
    </>
  );
}
