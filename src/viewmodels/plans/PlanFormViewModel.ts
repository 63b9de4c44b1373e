import { type Control, useWatch } from 'react-hook-form';
import { type Module, toggleModule } from '@models/accounts/Organization';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import { savePlan } from '@models/plans/PlanOperations';
import { plansByName } from '@models/plans/PlanQueries';
import { type Subscription, subscriptions } from '@models/plans/Subscription';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import {
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  type CurrencyChoices,
  DEFAULT_CURRENCY,
  useCurrencyChoices,
  useEditableAmount,
} from '@viewmodels/common/MoneyViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { type RivalEdit, useRevisedSave } from './RevisionViewModel';

type Values = InputOf<typeof savePlan>;

interface PlanFormPage {
  isNew: boolean;
  plan: LiveRecord<Subscription>;
  back(): void;
}

export function usePlanFormPage(): PlanFormPage {
  const { planId } = useParams<'PlanForm'>();
  return {
    isNew: !planId,
    plan: useRecord(subscriptions, planId),
    back: useNavigator().goBack,
  };
}

export interface ModuleOffer {
  module: Module;
  isFree: boolean;
  covered: { value: boolean; onChange(value: boolean): void };
  withdrawn: ModuleOffer['covered'];
}

interface PlanForm extends CurrencyChoices {
  control: Control<Values, unknown, PayloadOf<typeof savePlan>>;
  offers: ModuleOffer[];
  terms: 'standard' | 'starting' | 'own' | 'ending';
  rival: RivalEdit | null;
  guard: LeaveGuard;
  save(): void;
  busy: boolean;
  error: string | undefined;
}

function useStartingValues(plan: Subscription | null): Values {
  const [sibling] = useList(plansByName({ orgId: useMember().orgId })).items;
  return {
    name: plan?.name ?? '',
    coveredModules: plan?.coveredModules ?? [],
    withdrawn: [],
    ownPolicy: !!plan?.slaPolicyId,
    monthlyFee: useEditableAmount(plan?.monthlyFee),
    currency: (plan ?? sibling)?.currency ?? DEFAULT_CURRENCY,
  };
}

export function usePlanForm(plan: Subscription | null): PlanForm {
  const navigator = useNavigator();
  const organization = useOrganization();
  const starting = useStartingValues(plan);
  const { control, formState, handleSubmit, reset, setValue } = useSchemaForm(
    savePlan.payload,
    starting,
  );
  const values = useWatch({ control });
  const guard = useLeaveGuard(formState.isDirty);
  const { revision, run, ...saving } = useRevisedSave(savePlan, plan, {
    isTouched: formState.isDirty,
    startOver: () => reset(starting),
  });

  const tickOf = (
    field: 'coveredModules' | 'withdrawn',
    module: Module,
  ): ModuleOffer['covered'] => {
    const chosen = values[field] ?? [];
    return {
      value: chosen.includes(module),
      onChange: on =>
        setValue(field, toggleModule(chosen, module, on), {
          shouldDirty: true,
        }),
    };
  };

  const [ifOwn, ifStandard] = plan?.slaPolicyId
    ? (['own', 'ending'] as const)
    : (['starting', 'standard'] as const);
  const terms = values.ownPolicy ? ifOwn : ifStandard;

  function showSaved(planId: string): void {
    navigator.popTo('Plan', { planId });
    if (terms === 'starting') {
      navigator.navigate('Policy', { planId });
    }
  }

  return {
    ...saving,
    control,
    ...useCurrencyChoices(values.currency),
    offers: (organization?.enabledModules ?? []).map(module => ({
      module,
      isFree: !!organization?.freeModules.includes(module),
      covered: tickOf('coveredModules', module),
      withdrawn: tickOf('withdrawn', module),
    })),
    terms,
    guard,
    save: handleSubmit(async entered => {
      const outcome = await run({
        ...entered,
        planId: plan?.id ?? null,
        revision,
      });
      if (outcome.ok) {
        guard.leave(() => showSaved(outcome.result.planId));
      }
    }),
  };
}
