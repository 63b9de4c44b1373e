import { useState } from 'react';
import { mayRun } from '@models/common/Operation';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { assignPlan } from '@models/plans/PlanOperations';
import { plansByName } from '@models/plans/PlanQueries';
import { type Subscription, subscriptions } from '@models/plans/Subscription';
import { useNavigator } from '@navigation/hooks';
import {
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface MachinePlan {
  plan: LiveRecord<Subscription>;
  plans: Subscription[];
  mayChange: boolean;
  isChoosing: boolean;
  busy: boolean;
  error: string | undefined;
  setChoosing(isChoosing: boolean): void;
  choose(planId: string | null): void;
  addPlan(): void;
}

export function useMachinePlan(machine: Machine): MachinePlan {
  const member = useMember();
  const navigator = useNavigator();
  const { run, busy, error } = useOperation(assignPlan);
  const [isChoosing, setChoosing] = useState(false);
  const mayChange =
    mayRun(member, assignPlan) && IN_SERVICE.includes(machine.state);
  return {
    plan: useRecord(subscriptions, machine.subscriptionId),
    plans: useList(mayChange ? plansByName({ orgId: member.orgId }) : null)
      .items,
    mayChange,
    isChoosing,
    busy,
    error,
    setChoosing,
    choose: planId => run({ machineId: machine.id, planId }),
    addPlan: () => navigator.navigate('PlanForm'),
  };
}
