import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import MachineLinkRow from '@components/machines/MachineLinkRow';
import NextDueCard from '@components/maintenance/NextDueCard';
import WorkOrderCard from '@components/workOrders/WorkOrderCard';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import type { MaintenancePlan } from '@models/maintenance/MaintenancePlan';
import {
  Button,
  Card,
  ConfirmDialog,
  DetailFrame,
  glyphs,
  IconButton,
  Pill,
  RecordCard,
  SectionHeading,
  Text,
} from '@ui';
import { useMaintenancePlanPage } from '@viewmodels/maintenance/MaintenancePlansViewModel';
import { useScheduleText } from '@viewmodels/maintenance/ScheduleTextViewModel';

export default function MaintenancePlanScreen(): ReactElement {
  const { t } = useTranslation(['maintenance', 'workOrders', 'common']);
  const page = useMaintenancePlanPage();
  const { workOrder, deletion } = page;
  const plan = page.plan.record;
  return (
    <DetailFrame
      title={t('workOrders:link.plan')}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
      summary={
        plan && <Summary plan={plan} serial={page.machine?.serial ?? ''} />
      }
      actions={
        page.canEdit && (
          <IconButton
            variant="onHeader"
            icon={glyphs.edit}
            label={t('plan.edit')}
            onPress={page.editPlan}
          />
        )
      }
    >
      {plan ? (
        <>
          <SectionHeading title={t('workOrders:schedule.title')} />
          <NextDueCard plan={plan} />
          {workOrder && (
            <>
              <SectionHeading title={t('plan.nextWorkOrder')} />
              <WorkOrderCard workOrder={workOrder} />
            </>
          )}
          {plan.checklist.length > 0 && (
            <>
              <SectionHeading title={t('workOrders:checklist')} />
              <Card>
                {plan.checklist.map((item, index) => (
                  <Text key={index} selectable>
                    {`${index + 1}. ${item}`}
                  </Text>
                ))}
              </Card>
            </>
          )}
          <MachineLinkRow machineId={plan.machineId} />
          {page.canDelete && (
            <Button
              variant="quiet"
              icon={glyphs.remove}
              label={t('plan.delete')}
              onPress={() =>
                deletion.request({ planId: plan.id, machineId: plan.machineId })
              }
            />
          )}
        </>
      ) : (
        <AbsentRecord {...page.plan} />
      )}
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('plan.deleteTitle')}
        message={t('plan.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
    </DetailFrame>
  );
}

function Summary({
  plan,
  serial,
}: {
  plan: MaintenancePlan;
  serial: string;
}): ReactElement {
  const { t } = useTranslation(['maintenance', 'workOrders']);
  const { formatDueDate } = useScheduleText();
  const { lastDoneDate } = plan;
  return (
    <RecordCard
      id={serial}
      title={plan.title}
      badges={
        <>
          <Pill
            tone="info"
            icon={MAINTENANCE_ICONS.type}
            label={t(`workOrders:type.${plan.type}`)}
          />
          {plan.modelPlanId && (
            <Pill icon={glyphs.machine} label={t('plan.fromModel')} />
          )}
        </>
      }
      facts={[
        {
          icon: glyphs.date,
          label: t('plan.nextDue'),
          value: formatDueDate(plan.nextDue.date),
        },
        {
          icon: glyphs.success,
          label: t('plan.lastDone'),
          value: lastDoneDate
            ? formatDueDate(lastDoneDate)
            : t('plan.neverDone'),
        },
      ]}
    />
  );
}
