import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import HomeSection from '@components/home/HomeSection';
import { DUE_SOON_DAYS } from '@models/workOrders/WorkOrderQueries';
import { RowCard } from '@ui';
import { useOrganization } from '@viewmodels/common/SessionViewModel';
import { useDueWork } from '@viewmodels/maintenance/DueWorkViewModel';
import { RefusedWorkNotice } from '@components/workOrders/UnsentWorkNotice';
import WorkOrderCard from '@components/workOrders/WorkOrderCard';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';

export default function DueWorkHomeSection(): ReactNode {
  const isEnabled = useOrganization()?.enabledModules.includes('maintenance');
  return isEnabled && <DueWorkSection />;
}

function DueWorkSection(): ReactElement {
  const { t } = useTranslation('maintenance');
  const { list, isVisible, openAll } = useDueWork();
  return (
    <>
      <RefusedWorkNotice />
      {isVisible && (
        <HomeSection
          title={t('home.title')}
          list={list}
          onSeeAll={openAll}
          empty={
            <RowCard
              icon={MAINTENANCE_ICONS.planner}
              title={t('home.none', { days: DUE_SOON_DAYS })}
              onPress={openAll}
            />
          }
        >
          {list.items.map(workOrder => (
            <WorkOrderCard key={workOrder.id} workOrder={workOrder} />
          ))}
        </HomeSection>
      )}
    </>
  );
}
