import { compact, uniq } from 'es-toolkit';
import { isStaff, maySee } from '@models/accounts/Access';
import { profiles } from '@models/accounts/User';
import { namedIn } from '@models/history/EventWording';
import type { EventContent } from '@models/history/HistoryEvent';
import type { ExportLabels } from '@models/history/HistoryExport';
import { customers } from '@models/machines/Customer';
import type { Machine } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import {
  type Context,
  loadInOrganization,
  loadOrganization,
} from '@server/pipeline/context';

/** Only the names that firestore.rules lets the caller read. */
async function loadNames(
  { work, caller }: Context,
  events: EventContent[],
): Promise<ExportLabels['names']> {
  const references = events.map(namedIn);
  const profileIds = uniq(compact(references.flatMap(({ people }) => people)));
  const customerIds = uniq(compact(references.map(({ customer }) => customer)));
  const [foundProfiles, foundCustomers] = await Promise.all([
    Promise.all(profileIds.map(id => work.get(profiles, id))),
    Promise.all(customerIds.map(id => work.get(customers, id))),
  ]);
  return Object.fromEntries([
    ...compact(foundProfiles)
      .filter(profile => profile.orgId === caller.orgId)
      .filter(profile => isStaff(profile) || maySee(caller, profile))
      .map(({ id, displayName }) => [id, displayName]),
    ...compact(foundCustomers)
      .filter(customer => maySee(caller, customer))
      .map(({ id, name }) => [id, name]),
  ]);
}

export async function loadExportLabels(
  context: Context,
  { modelId, customerId }: Machine,
  events: EventContent[],
): Promise<ExportLabels> {
  const [organization, model, customer, names] = await Promise.all([
    loadOrganization(context),
    loadInOrganization(context, machineModels, modelId),
    customerId ? loadInOrganization(context, customers, customerId) : null,
    loadNames(context, events),
  ]);
  return {
    exportedAt: context.now,
    organization: organization.name,
    model: model.name,
    customer: customer?.name ?? null,
    names,
  };
}
