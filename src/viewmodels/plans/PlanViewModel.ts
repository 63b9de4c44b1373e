import { useState } from 'react';
import { type Machine, machines } from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { assignPlan, deletePlan } from '@models/plans/PlanOperations';
import { type Subscription, subscriptions } from '@models/plans/Subscription';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface Question {
  visible: boolean;
  busy: boolean;
  error: string | undefined;
  onConfirm(): void;
  onClose(): void;
}

type Direction = 'joining' | 'leaving';

export interface MachineChange {
  ask(direction: Direction, machineId: string): void;
  question: Question;
  direction: Direction;
  serial: string;
  /** The name of another plan that a joining machine gives up. */
  replaced: string | undefined;
}

function useMachineChange(planId: string): MachineChange {
  const { run, busy, error, clearError } = useOperation(assignPlan);
  const [asked, setAsked] = useState<{
    machineId: string;
    planId: string | null;
  } | null>(null);
  const machine = useRecord(machines, asked?.machineId).record;
  const present = useRecord(subscriptions, machine?.subscriptionId).record;
  const onClose = (): void => {
    setAsked(null);
    clearError();
  };
  return {
    ask: (direction, machineId) =>
      setAsked({ machineId, planId: direction === 'joining' ? planId : null }),
    question: {
      visible: machine !== null,
      busy,
      error,
      onConfirm: async () => asked && (await run(asked)).ok && onClose(),
      onClose,
    },
    direction: asked?.planId ? 'joining' : 'leaving',
    serial: machine?.serial ?? '',
    replaced: present?.id === planId ? undefined : present?.name,
  };
}

interface Deletion {
  ask(): void;
  question: Question;
}

function useDeletion(planId: string): Deletion {
  const navigator = useNavigator();
  const { run, busy, error, clearError } = useOperation(deletePlan);
  const [visible, setVisible] = useState(false);
  async function onConfirm(): Promise<void> {
    if ((await run({ planId })).ok) {
      setVisible(false);
      navigator.popTo('Plans');
    }
  }
  return {
    ask() {
      clearError();
      setVisible(true);
    },
    question: {
      visible,
      busy,
      error,
      onConfirm,
      onClose: () => setVisible(false),
    },
  };
}

export interface PlanPage {
  plan: LiveRecord<Subscription>;
  /** Archived ones too, since they also keep the plan from being deleted. */
  machines: LiveList<Machine>;
  change: MachineChange;
  deletion: Deletion;
  edit(): void;
  editTerms(): void;
  openMachine(machineId: string): void;
  back(): void;
}

export function usePlan(): PlanPage {
  const navigator = useNavigator();
  const { planId } = useParams<'Plan'>();
  const { orgId } = useMember();
  const plan = useRecord(subscriptions, planId);
  return {
    plan,
    machines: useList(machinesBySerial({ orgId, subscriptionId: planId })),
    change: useMachineChange(planId),
    deletion: useDeletion(planId),
    edit: () => navigator.navigate('PlanForm', { planId }),
    editTerms: () =>
      navigator.navigate(
        'Policy',
        plan.record?.slaPolicyId ? { planId } : undefined,
      ),
    openMachine: machineId => navigator.navigate('Machine', { machineId }),
    back: navigator.goBack,
  };
}
