import { randomUUID } from 'node:crypto';
import { courses } from '@models/academy/Course';
import { invites } from '@models/accounts/Invite';
import { users } from '@models/accounts/User';
import { apiKeys } from '@models/api/ApiKey';
import { cadConversions } from '@models/catalogues/CadConversion';
import { catalogueDrafts } from '@models/catalogues/Catalogue';
import type { Collection } from '@models/common/Collection';
import { buildEqualityQuery } from '@models/common/Query';
import { defineQuery } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import { contacts } from '@models/contacts/Contact';
import { mapDrafts } from '@models/decisionMaps/DecisionMap';
import { mapRuns } from '@models/decisionMaps/MapRun';
import { importRuns } from '@models/imports/ImportRun';
import { kbArticles } from '@models/knowledge/Article';
import { customers } from '@models/machines/Customer';
import { type Machine, machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import type { Referenced } from '@models/machines/Named';
import { modelPlans } from '@models/maintenance/MaintenancePlan';
import { documents } from '@models/manuals/Document';
import { orders } from '@models/orders/Order';
import { limitSets } from '@models/telemetry/SensorLimit';
import { tickets } from '@models/tickets/Ticket';
import { triageItems } from '@models/triage/TriageItem';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { readPage } from '@server/pipeline/runQuery';

/** A field that holds the id of a model or customer. A name that ends in `Ids` is an array. */
export type Reference = [collection: Collection, field: string];

export const MODEL_REFERENCES: Reference[] = [
  [machines, 'modelId'],
  [tickets, 'modelId'],
  [documents, 'modelIds'],
  [kbArticles, 'modelIds'],
  [limitSets, 'id'],
  [mapDrafts, 'modelId'],
  [catalogueDrafts, 'modelId'],
  [cadConversions, 'modelId'],
  [courses, 'modelIds'],
  [modelPlans, 'modelId'],
];

export const CUSTOMER_REFERENCES: Reference[] = [
  machines,
  users,
  invites,
  contacts,
  tickets,
  triageItems,
  documents,
  apiKeys,
  orders,
  mapRuns,
].map(collection => [collection, 'customerId']);

/** Refuses a record of another organisation, and makes a concurrent deletion of it start over. */
export async function addReference<T extends Referenced>(
  context: Context,
  collection: Collection<T>,
  id: string,
): Promise<void> {
  await loadInOrganization(context, collection, id);
  context.work.update(collection, id, { referenceToken: randomUUID() });
}

type MachineLinks = Pick<Machine, 'modelId' | 'customerId'>;

/** Calls `addReference` for the model and customer that `after` has and `before` had not. */
export async function addMachineReferences(
  context: Context,
  before: MachineLinks | null,
  { modelId, customerId }: MachineLinks,
): Promise<void> {
  await Promise.all([
    modelId !== before?.modelId &&
      addReference(context, machineModels, modelId),
    customerId &&
      customerId !== before?.customerId &&
      addReference(context, customers, customerId),
  ]);
}

export const importsByState = defineQuery(importRuns, {
  where: ['orgId', 'state'],
  pageSize: 1,
});

/** A running import would add a deleted model or customer again. */
export async function requireNoRunningImport({
  work,
  caller: { orgId },
}: Context): Promise<void> {
  const [running] = await work.query(
    importsByState({ orgId, state: 'running' }),
  );
  if (running) {
    throw new Refusal('deletionDuringImport');
  }
}

export async function isReferenced(
  { server, caller }: Context,
  references: Reference[],
  id: string,
): Promise<boolean> {
  const pages = await Promise.all(
    references.map(([collection, field]) =>
      readPage(
        server.db,
        buildEqualityQuery(
          collection,
          [
            ['orgId', '==', caller.orgId],
            [field, field.endsWith('Ids') ? 'array-contains' : '==', id],
          ],
          1,
        ),
      ),
    ),
  );
  return pages.some(page => page.length > 0);
}
