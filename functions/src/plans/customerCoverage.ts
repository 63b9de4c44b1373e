import type { Module } from '@models/accounts/Organization';
import {
  coversModule,
  type Entitlement,
  entitlementsOfCustomer,
} from '@models/plans/Entitlement';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';

interface CustomerCoverage {
  hasConfirmedMachine: boolean;
  /** The models of the confirmed machines for which the module is free or in the plan. */
  coveredModelIds: string[];
}

/** Where the caller, a user of `customerId`, may use `module`. */
export async function loadCustomerCoverage(
  context: Context,
  customerId: string,
  module: Module,
): Promise<CustomerCoverage> {
  const { caller, server } = context;
  const organization = await loadOrganization(context);
  const query = entitlementsOfCustomer({ orgId: caller.orgId, customerId });
  const owned: Entitlement[] = [];
  for await (const page of readPages(server.db, query)) {
    owned.push(...page);
  }
  return {
    hasConfirmedMachine: owned.length > 0,
    coveredModelIds: owned
      .filter(entitlement => coversModule(entitlement, organization, module))
      .map(({ modelId }) => modelId),
  };
}
