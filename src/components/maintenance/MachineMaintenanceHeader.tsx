import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Machine } from '@models/machines/Machine';
import { Button, layout, space } from '@ui';
import { getHoursLane } from '@viewmodels/maintenance/HoursViewModel';
import { useMachinePlans } from '@viewmodels/maintenance/MachineMaintenanceViewModel';
import { UnsentWorkNotice } from '@components/workOrders/UnsentWorkNotice';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import HoursDialog from './HoursDialog';
import { MachinePlanCard } from './PlanCards';

/** The actions and plans above the work orders of a machine's Maintenance tab. */
export default function MachineMaintenanceHeader({
  machine,
}: {
  machine: Machine;
}): ReactElement {
  const { t } = useTranslation(['maintenance', 'workOrders']);
  const { plans, canPlan, canEnterHours, addPlan, addWorkOrder } =
    useMachinePlans(machine);
  const [isEnteringHours, setIsEnteringHours] = useState(false);
  return (
    <>
      <View style={[layout.wrap, styles.actions]}>
        {canPlan && (
          <>
            <Button
              variant="link"
              icon={MAINTENANCE_ICONS.workOrder}
              label={t('workOrders:form.new')}
              onPress={addWorkOrder}
            />
            <Button
              variant="link"
              icon={MAINTENANCE_ICONS.plan}
              label={t('plan.add')}
              onPress={addPlan}
            />
          </>
        )}
        {canEnterHours && (
          <Button
            variant="link"
            icon={MAINTENANCE_ICONS.hours}
            label={t('hours.enter')}
            onPress={() => setIsEnteringHours(true)}
          />
        )}
      </View>
      <UnsentWorkNotice lane={getHoursLane(machine.id)} />
      {plans.map(plan => (
        <MachinePlanCard key={plan.id} plan={plan} />
      ))}
      {isEnteringHours && (
        <HoursDialog
          machine={machine}
          onClose={() => setIsEnteringHours(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: space.xl, rowGap: 0, marginVertical: -space.xs },
});
