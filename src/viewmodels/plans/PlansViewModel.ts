import { useState } from 'react';
import type { Module } from '@models/accounts/Organization';
import { setModuleFree } from '@models/plans/PlanOperations';
import { plansByName } from '@models/plans/PlanQueries';
import type { Subscription } from '@models/plans/Subscription';
import { useNavigator } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

interface Plans {
  plans: LiveList<Subscription>;
  open(planId: string): void;
  add(): void;
  editStandardTerms(): void;
  back(): void;
}

export function usePlans(): Plans {
  const navigator = useNavigator();
  return {
    plans: useList(plansByName({ orgId: useMember().orgId })),
    open: planId => navigator.navigate('Plan', { planId }),
    add: () => navigator.navigate('PlanForm'),
    editStandardTerms: () => navigator.navigate('Policy'),
    back: navigator.goBack,
  };
}

interface FreeSet {
  modules: { module: Module; state: 'yes' | 'sold' | 'unsold' }[];
  setFree(module: Module, free: boolean): void;
  /** Customers lose a module at once, so that is asked about first. */
  withdrawing: Module | null;
  withdraw(module: Module): void;
  cancel(): void;
  busy: boolean;
  error: string | undefined;
}

export function useFreeSet(): FreeSet {
  const organization = useOrganization();
  const { run, busy, error, clearError } = useOperation(setModuleFree);
  const [withdrawing, setWithdrawing] = useState<Module | null>(null);
  const cancel = (): void => {
    setWithdrawing(null);
    clearError();
  };
  return {
    modules: (organization?.enabledModules ?? []).map(module => {
      const paid = organization?.plansByModule[module] ? 'sold' : 'unsold';
      return {
        module,
        state: organization?.freeModules.includes(module) ? 'yes' : paid,
      };
    }),
    setFree: (module, free) =>
      free ? run({ module, free }) : setWithdrawing(module),
    withdrawing,
    withdraw: async module =>
      (await run({ module, free: false })).ok && cancel(),
    cancel,
    busy,
    error,
  };
}
