import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { type InputOf, mayRun } from '@models/common/Operation';
import { machines } from '@models/machines/Machine';
import { planFormSchema } from '@models/maintenance/MaintenanceForms';
import {
  deleteModelPlan,
  saveMaintenancePlan,
  saveModelPlan,
} from '@models/maintenance/MaintenanceOperations';
import {
  type MaintenancePlan,
  maintenancePlans,
  type ModelPlan,
  modelPlans,
  pickTemplate,
} from '@models/maintenance/MaintenancePlan';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  type Outcome,
  useOperation,
} from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useToday } from './TodayViewModel';

export type EditedPlan = MaintenancePlan | ModelPlan;
type FormValues = z.input<typeof planFormSchema>;
type FormOutput = z.output<typeof planFormSchema>;
type Target = FormValues['target'];

export interface MaintenancePlanForm {
  control: Control<FormValues, unknown, FormOutput>;
  today: string;
  target: Target;
  /** Null where the target cannot be changed. */
  setTarget: ((target: Target) => void) | null;
  hasHourInterval: boolean;
  guard: LeaveGuard;
  modelPlanDeletion: Confirmation<InputOf<typeof deleteModelPlan>>;
  submit(): void;
  busy: boolean;
  error: string | undefined;
}

export function useMaintenancePlanFormPage(): {
  isNew: boolean;
  plan: LiveRecord<EditedPlan>;
  goBack(): void;
} {
  const { planId, modelPlanId } = useParams<'MaintenancePlanForm'>();
  const machinePlan = useRecord(maintenancePlans, planId);
  const modelPlan = useRecord(modelPlans, modelPlanId);
  const live = planId ? machinePlan : modelPlan;
  // The form keeps the plan that it opened with, so that deleting it does not unmount the form.
  const [opened, setOpened] = useState<EditedPlan | null>(live.record);
  if (live.record && !opened) {
    setOpened(live.record);
  }
  return {
    isNew: !planId && !modelPlanId,
    plan: { ...live, record: opened },
    goBack: useNavigator().goBack,
  };
}

const getTarget = (plan: EditedPlan): Pick<FormValues, 'target' | 'targetId'> =>
  'modelId' in plan
    ? { target: 'model', targetId: plan.modelId }
    : { target: 'machine', targetId: plan.machineId };

const toFormValues = (plan: EditedPlan | null, machineId = ''): FormValues => ({
  ...(plan ? getTarget(plan) : { target: 'machine', targetId: machineId }),
  title: plan?.title ?? '',
  type: plan?.type ?? 'preventive',
  intervalDays: String(plan?.intervalDays ?? ''),
  intervalHours: String(plan?.intervalHours ?? ''),
  checklist: plan?.checklist.join('\n') ?? '',
  lastDoneDate: plan && 'machineId' in plan ? plan.lastDoneDate : null,
  lastDoneHours: '',
});

export function useMaintenancePlanForm(
  plan: EditedPlan | null,
): MaintenancePlanForm {
  const navigator = useNavigator();
  const today = useToday();
  const { machineId } = useParams<'MaintenancePlanForm'>();
  const machine = useRecord(machines, machineId).record;
  const canChooseTarget = mayRun(useMember(), saveModelPlan) && !plan;
  const { control, formState, handleSubmit, setValue } = useSchemaForm(
    planFormSchema,
    toFormValues(plan, machineId),
  );
  const guard = useLeaveGuard(formState.isDirty);
  const [target, intervalHours] = useWatch({
    control,
    name: ['target', 'intervalHours'],
  });
  const saving = {
    machine: useOperation(saveMaintenancePlan),
    model: useOperation(saveModelPlan),
  };

  /** An edit returns to the previous screen. A new plan is shown with `showCreated`. */
  function closeIfSaved<Result>(
    outcome: Outcome<Result>,
    showCreated: (result: Result) => void,
  ): void {
    if (outcome.ok) {
      guard.leave(plan ? navigator.goBack : () => showCreated(outcome.result));
    }
  }

  async function saveForMachine(values: FormOutput): Promise<void> {
    const { lastDoneDate: date, lastDoneHours: hours } = values;
    const isLastDoneChanged = date !== plan?.lastDoneDate || hours !== null;
    const outcome = await saving.machine.run({
      ...pickTemplate(values),
      planId: plan?.id,
      machineId: values.targetId,
      today,
      lastDone: date && isLastDoneChanged ? { date, hours } : null,
    });
    closeIfSaved(outcome, ({ planId }) =>
      navigator.replace('MaintenancePlan', { planId }),
    );
  }

  async function saveForModel(values: FormOutput): Promise<void> {
    const outcome = await saving.model.run({
      ...pickTemplate(values),
      modelPlanId: plan?.id,
      modelId: values.targetId,
      today,
      lastDoneDate: values.lastDoneDate,
    });
    closeIfSaved(outcome, () => navigator.popTo('MaintenancePlans'));
  }

  function setTarget(selected: Target): void {
    setValue('target', selected);
    setValue(
      'targetId',
      (selected === 'model' ? machine?.modelId : machineId) ?? '',
    );
  }

  return {
    control,
    today,
    target,
    setTarget: canChooseTarget ? setTarget : null,
    hasHourInterval: intervalHours.trim() !== '',
    guard,
    modelPlanDeletion: useConfirmation(deleteModelPlan, () =>
      guard.leave(navigator.goBack),
    ),
    submit: handleSubmit(target === 'model' ? saveForModel : saveForMachine),
    busy: saving[target].busy,
    error: saving[target].error,
  };
}
