import type { WorkOrder } from '@models/workOrders/WorkOrder';
import {
  buildDueQuery,
  buildPlannerQueries,
  MAX_IN_VALUES,
  OVERDUE_PREVIEW_COUNT,
  type PlannerList,
} from '@models/workOrders/WorkOrderQueries';
import { useNavigator, useParams } from '@navigation/hooks';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useAssignedWorkPrefetch } from '@viewmodels/prefetch/AssignedWorkPrefetchViewModel';
import { type PlannerCalendar, usePlannerCalendar } from './CalendarViewModel';
import { useToday } from './TodayViewModel';

const PLANNER_VIEWS = [
  'calendar',
  'mine',
  'overdue',
  'undated',
  'closed',
] as const;
export type PlannerView = (typeof PLANNER_VIEWS)[number];

export interface Planner {
  views: PlannerView[];
  view: PlannerView;
  counts: Record<Exclude<PlannerList, 'closed'>, number | null>;
  calendar: PlannerCalendar;
  /** The oldest overdue work, which precedes the current month's list. */
  overduePreview: WorkOrder[];
  list: LiveList<WorkOrder>;
  setView(view: PlannerView): void;
  openPlans(): void;
  addPlan(): void;
  addWorkOrder(): void;
  goBack(): void;
}

export function usePlanner(): Planner {
  const navigator = useNavigator();
  const params = useParams<'Planner'>();
  const member = useMember();
  const today = useToday();
  const view = PLANNER_VIEWS.find(name => name === params.view) ?? 'calendar';
  const isCalendar = view === 'calendar';
  const queries = buildPlannerQueries(member, today);
  useAssignedWorkPrefetch(MAX_IN_VALUES);
  const counts = {
    mine: useCount('workOrders/mine', queries.mine),
    overdue: useCount('workOrders/overdue', queries.overdue),
    undated: useCount('workOrders/undated', queries.undated),
  };

  const calendar = usePlannerCalendar(today, isCalendar);
  const { selectedDate } = calendar;
  const showsMonth = isCalendar && !selectedDate;
  const dayQuery = selectedDate
    ? buildDueQuery(
        { orgId: member.orgId },
        { from: selectedDate, to: selectedDate },
      )
    : null;
  const filteredWork = useList(isCalendar ? dayQuery : queries[view]);
  const overdueWork = useList(
    showsMonth && calendar.isCurrentMonth
      ? { ...queries.overdue, pageSize: OVERDUE_PREVIEW_COUNT }
      : null,
  );

  return {
    views: PLANNER_VIEWS.filter(
      name => name !== 'undated' || name === view || counts.undated,
    ),
    view,
    counts,
    calendar,
    overduePreview: overdueWork.items.slice(0, OVERDUE_PREVIEW_COUNT),
    list: showsMonth ? calendar.monthWork : filteredWork,
    setView: name => navigator.setParams({ view: name }),
    openPlans: () => navigator.navigate('MaintenancePlans'),
    addPlan: () => navigator.navigate('MaintenancePlanForm'),
    addWorkOrder: () =>
      navigator.navigate('WorkOrderForm', {
        dueDate: selectedDate ?? undefined,
      }),
    goBack: navigator.goBack,
  };
}
