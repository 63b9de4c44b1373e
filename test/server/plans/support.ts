import type { InputOf } from '@models/common/Operation';
import { savePlan, savePolicy } from '@models/plans/PlanOperations';
import { slaPolicies } from '@models/plans/Subscription';
import { DEFAULT_SLA_RULES, type SlaRules } from '@models/sla/SlaPolicy';
import type { Actor } from '../../../dev/sample/actors';
import { stored } from '../../support/workshop';

export const PREMIUM: InputOf<typeof savePlan> = {
  name: 'Premium',
  coveredModules: ['manuals'],
  ownPolicy: false,
  monthlyFee: '249',
  currency: 'EUR',
};

/** Gives the new plan's id. */
export const addPlan = async (
  admin: Actor,
  fields: Partial<typeof PREMIUM> = {},
) => (await admin.run(savePlan, { ...PREMIUM, ...fields })).planId;

/** Replaces the organisation's rules, or those of a plan that has its own. */
export async function setPolicy(
  admin: Actor,
  rules: Partial<SlaRules>,
  { planId }: { planId?: string } = {},
) {
  const policyId = planId ?? admin.orgId;
  const { revision } = (await stored(slaPolicies, policyId))!;
  await admin.run(savePolicy, {
    policyId,
    revision,
    rules: { ...DEFAULT_SLA_RULES, ...rules },
  });
}

/** The default rules with another response target for normal tickets. */
export function respondingIn(responseMinutes: number): SlaRules {
  const { targets } = DEFAULT_SLA_RULES;
  return {
    calendar: null,
    targets: { ...targets, normal: { ...targets.normal, responseMinutes } },
  };
}
