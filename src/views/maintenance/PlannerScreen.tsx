import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ActionPair from '@components/machines/ActionPair';
import MonthCalendar, {
  formatMonth,
} from '@components/maintenance/MonthCalendar';
import { RefusedWorkNotice } from '@components/workOrders/UnsentWorkNotice';
import WorkOrderCard from '@components/workOrders/WorkOrderCard';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import { useFormats } from '@i18n/formats';
import {
  ChipRow,
  type Figure,
  glyphs,
  type IconName,
  ListFrame,
  PagedList,
  SectionHeading,
  SummaryCard,
} from '@ui';
import { countLabel } from '@viewmodels/common/CountViewModel';
import {
  type Planner,
  type PlannerView,
  usePlanner,
} from '@viewmodels/maintenance/PlannerViewModel';

const VIEW_ICONS: Record<PlannerView, IconName> = {
  calendar: MAINTENANCE_ICONS.planner,
  mine: glyphs.person,
  overdue: glyphs.error,
  undated: 'calendar-question-outline',
  closed: glyphs.success,
};

const FIGURES = [
  { view: 'overdue', tone: 'danger' },
  { view: 'mine', tone: 'info' },
] as const;

export default function PlannerScreen(): ReactElement {
  const { t } = useTranslation(['maintenance', 'workOrders']);
  const planner = usePlanner();
  const isCalendar = planner.view === 'calendar';
  const figures = FIGURES.map(({ view, tone }): Figure => {
    const count = planner.counts[view];
    return {
      label: t(`planner.view.${view}`),
      value: count === null ? '–' : countLabel(count),
      tone: count ? tone : 'neutral',
      onPress: () => planner.setView(view),
    };
  });
  return (
    <ListFrame
      body="list"
      title={t('title')}
      onBack={planner.goBack}
      banner={<ConnectionBanner />}
      summary={<SummaryCard figures={figures} />}
      footer={
        <ActionPair
          second={{
            label: t('plans.short'),
            icon: MAINTENANCE_ICONS.plan,
            onPress: planner.openPlans,
          }}
          main={{
            label: t('workOrders:form.new'),
            icon: glyphs.add,
            onPress: planner.addWorkOrder,
          }}
        />
      }
    >
      <PagedList
        list={planner.list}
        keyOf={({ id }) => id}
        renderItem={workOrder => <WorkOrderCard workOrder={workOrder} />}
        header={
          <>
            <RefusedWorkNotice />
            <ChipRow
              label={t('title')}
              options={planner.views.map(value => ({
                value,
                icon: VIEW_ICONS[value],
                label: t(`planner.view.${value}`),
              }))}
              value={planner.view}
              onChange={planner.setView}
            />
            {isCalendar && <CalendarHeader {...planner} />}
          </>
        }
        empty={{
          icon: VIEW_ICONS[planner.view],
          title: t(`planner.empty.${planner.view}`),
          message: t('planner.emptyHint'),
          secondaryAction: {
            label: t('plan.add'),
            icon: glyphs.add,
            onPress: planner.addPlan,
          },
        }}
      />
    </ListFrame>
  );
}

function CalendarHeader({
  calendar,
  overduePreview,
  setView,
}: Planner): ReactElement {
  const { t } = useTranslation(['maintenance', 'home']);
  const formats = useFormats();
  const { selectedDate, month } = calendar;
  return (
    <>
      <MonthCalendar calendar={calendar} />
      {overduePreview.length > 0 && (
        <SectionHeading
          title={t('planner.view.overdue')}
          action={{
            label: t('home:seeAll'),
            onPress: () => setView('overdue'),
          }}
        />
      )}
      {overduePreview.map(workOrder => (
        <WorkOrderCard key={workOrder.id} workOrder={workOrder} />
      ))}
      <SectionHeading
        title={
          selectedDate
            ? formats.date(selectedDate)
            : formatMonth(month.from, formats.locale)
        }
      />
    </>
  );
}
