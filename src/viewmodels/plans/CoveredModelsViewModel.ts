import type { Module } from '@models/accounts/Organization';
import {
  coversModule,
  entitlementsOfCustomer,
} from '@models/plans/Entitlement';
import { type LoadPhase, useList } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

/** Callers open one listener per model. */
const MODEL_LIMIT = 30;

export interface CoveredModels {
  modelIds: string[];
  phase: LoadPhase;
  /** `modelIds` is confirmed by the server, and no limit has cut it short. */
  isComplete: boolean;
}

/** The models of a customer's machines on which they can use `module`. Empty for staff. */
export function useCoveredModels(module: Module): CoveredModels {
  const { orgId, customerId } = useMember();
  const organization = useOrganization();
  const { items, phase, hasMore } = useList(
    customerId ? entitlementsOfCustomer({ orgId, customerId }) : null,
  );
  if (!organization) {
    return { modelIds: [], phase: 'loading', isComplete: false };
  }
  const modelIds = items
    .filter(entitlement => coversModule(entitlement, organization, module))
    .map(({ modelId }) => modelId);
  return {
    modelIds: modelIds.slice(0, MODEL_LIMIT),
    phase,
    isComplete: phase === 'ready' && !hasMore && modelIds.length <= MODEL_LIMIT,
  };
}
