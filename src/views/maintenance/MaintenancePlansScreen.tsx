import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import {
  MachinePlanCard,
  ModelPlanCard,
} from '@components/maintenance/PlanCards';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import {
  BarFrame,
  Button,
  glyphs,
  IconButton,
  PagedList,
  SectionHeading,
} from '@ui';
import { useMaintenancePlansPage } from '@viewmodels/maintenance/MaintenancePlansViewModel';

export default function MaintenancePlansScreen(): ReactElement {
  const { t } = useTranslation(['maintenance', 'ui']);
  const { modelPlans, machinePlans, addPlan, editModelPlan, goBack } =
    useMaintenancePlansPage();
  const addAction = {
    icon: glyphs.add,
    label: t('plan.add'),
    onPress: addPlan,
  };
  const hasModelPlans = modelPlans.items.length > 0;
  const empty = {
    icon: MAINTENANCE_ICONS.plan,
    title: t('plans.empty'),
    message: t('plans.emptyHint'),
    action: addAction,
  };
  return (
    <BarFrame
      body="list"
      title={t('plans.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton variant="onHeader" {...addAction} />}
    >
      <PagedList
        list={machinePlans}
        keyOf={({ id }) => id}
        renderItem={plan => <MachinePlanCard showsMachine plan={plan} />}
        empty={hasModelPlans ? null : empty}
        header={
          hasModelPlans && (
            <>
              <SectionHeading title={t('plans.forModels')} />
              {modelPlans.items.map(plan => (
                <ModelPlanCard
                  key={plan.id}
                  plan={plan}
                  onEdit={editModelPlan}
                />
              ))}
              {modelPlans.hasMore && (
                <Button
                  compact
                  variant="quiet"
                  label={t('ui:showMore')}
                  onPress={modelPlans.loadMore}
                />
              )}
              {machinePlans.items.length > 0 && (
                <SectionHeading title={t('plans.forMachines')} />
              )}
            </>
          )
        }
      />
    </BarFrame>
  );
}
