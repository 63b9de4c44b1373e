import { chunk, compact, sortBy } from 'es-toolkit';
import type { Query } from '@models/common/Query';
import { matching } from '@models/common/QueryMatch';
import { importRuns } from '@models/imports/ImportRun';
import type { LabelSelection } from '@models/labels/LabelOperations';
import { IN_SERVICE, type Machine, machines } from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { readBatches } from '@server/imports/readBatches';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { readPage } from '@server/pipeline/runQuery';

interface MachinePage {
  selected: Machine[];
  nextSerial: string | null;
}

interface PageBounds {
  fromSerial: string | null;
  limit: number;
}

/** Pages by the serials as they were imported, so that a later edit neither skips nor repeats a machine. */
async function selectImportedMachines(
  context: Context,
  importId: string,
  query: Query<Machine>,
  { fromSerial, limit }: PageBounds,
): Promise<MachinePage> {
  const { orgId } = await loadInOrganization(context, importRuns, importId);
  const batches = await readBatches(context.server.db, { orgId, importId });
  const entries = sortBy(
    batches.flatMap(({ added }) => added),
    ['key'],
  ).filter(({ key }) => key >= (fromSerial ?? ''));
  const matches: { machine: Machine; key: string }[] = [];
  for (const page of chunk(entries, limit + 1)) {
    const pageMatches = await Promise.all(
      page.map(async ({ id, key }) => {
        const stored = compact([await context.work.get(machines, id)]);
        return matching(query, stored).map(machine => ({ machine, key }));
      }),
    );
    matches.push(...pageMatches.flat());
    if (matches.length > limit) {
      break;
    }
  }
  return {
    selected: matches.slice(0, limit).map(({ machine }) => machine),
    nextSerial: matches[limit]?.key ?? null,
  };
}

export async function selectMachines(
  context: Context,
  { machineId, importId, modelId, customerId }: LabelSelection,
  bounds: PageBounds,
): Promise<MachinePage> {
  const filter = {
    orgId: context.caller.orgId,
    state: IN_SERVICE,
    modelId,
    customerId,
  };
  if (machineId) {
    const machine = await loadInOrganization(context, machines, machineId);
    return {
      selected: matching(machinesBySerial(filter), [machine]),
      nextSerial: null,
    };
  }
  if (importId) {
    return selectImportedMachines(
      context,
      importId,
      machinesBySerial(filter),
      bounds,
    );
  }
  const { fromSerial, limit } = bounds;
  const page = await readPage(context.server.db, {
    ...machinesBySerial(filter, { from: fromSerial ?? undefined }),
    pageSize: limit + 1,
  });
  return {
    selected: page.slice(0, limit),
    nextSerial: page[limit]?.serial ?? null,
  };
}
