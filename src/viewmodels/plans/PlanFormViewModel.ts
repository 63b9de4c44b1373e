import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import {
  type Choices,
  listCurrencies,
  savePlan,
} from '@models/plans/PlanOperations';
import { plansByName } from '@models/plans/PlanQueries';
import {
  type PlanModule,
  planModulesIn,
  type Subscription,
  subscriptions,
} from '@models/plans/Subscription';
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
import { useRequest } from '@viewmodels/common/RequestViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { including } from './CalendarListsViewModel';
import { type RivalEdit, useRevisedSave } from './RevisionViewModel';

type Values = InputOf<typeof savePlan>;

const FIRST_CURRENCY = 'EUR';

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
  module: PlanModule;
  isFree: boolean;
  covered: { value: boolean; onChange(value: boolean): void };
  withdrawn: ModuleOffer['covered'];
}

interface PlanForm {
  control: Control<Values, unknown, PayloadOf<typeof savePlan>>;
  currencies: Choices;
  retryCurrencies: (() => void) | undefined;
  offers: ModuleOffer[];
  terms: 'standard' | 'starting' | 'own' | 'ending';
  rival: RivalEdit | null;
  guard: LeaveGuard;
  save(): void;
  busy: boolean;
  error: string | undefined;
}

function useStartingValues(plan: Subscription | null): Values {
  const { i18n } = useTranslation();
  const [sibling] = useList(plansByName({ orgId: useMember().orgId })).items;
  const decimalMark = (0.5).toLocaleString(i18n.language).charAt(1);
  return {
    name: plan?.name ?? '',
    coveredModules: planModulesIn(plan?.coveredModules ?? []),
    withdrawn: [],
    ownPolicy: !!plan?.slaPolicyId,
    monthlyFee: plan?.monthlyFee.replace('.', decimalMark) ?? '',
    currency: (plan ?? sibling)?.currency ?? FIRST_CURRENCY,
  };
}

export function usePlanForm(plan: Subscription | null): PlanForm {
  const navigator = useNavigator();
  const organization = useOrganization();
  const language = supportedLanguage(useTranslation().i18n.language);
  const currencies = useRequest(listCurrencies, { language });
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
    module: PlanModule,
  ): ModuleOffer['covered'] => {
    const others = (values[field] ?? []).filter(other => other !== module);
    return {
      value: !!values[field]?.includes(module),
      onChange: on =>
        setValue(field, planModulesIn(on ? [...others, module] : others), {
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
    currencies: including(values.currency, currencies.result ?? []),
    retryCurrencies:
      currencies.phase === 'error' ? currencies.retry : undefined,
    offers: planModulesIn(organization?.enabledModules ?? []).map(module => ({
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
