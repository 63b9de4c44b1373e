import { isStaff } from '@models/accounts/Access';
import { Refusal, type RefusalCode } from '@models/common/Refusal';
import { type Machine, machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { machinesBySerial } from '@models/machines/MachineQueries';
import {
  isStaffOnly,
  mayReadSource,
  SOURCE_MODULES,
  type SourceCard,
  type SourceKind,
} from '@models/manuals/Source';
import { moduleBarrier } from '@models/plans/Entitlement';
import type { Source } from '@server/manuals/engine';
import {
  type Context,
  loadInOrganization,
  loadOrganization,
  loadVisible,
} from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';
import { readPage, readPages } from '@server/pipeline/runQuery';
import { openIndex } from './openedIndexes';
import { entriesIn, manifests, publishedSources } from './records';

/** One machine or, for staff alone, a whole model. */
export type SourceScope = { machineId: string } | { modelId: string };

export interface VisibleSource extends Source {
  kind: SourceKind;
  staffOnly: boolean;
}

/** For a handler's `reads`. With both ids, a warm `sourcesFor` adds no round trip. */
export function sourceReads({
  machineId,
  modelId,
}: Partial<Record<'machineId' | 'modelId', string | null>>): Read[] {
  const reads: Read[] = machineId ? [[machines, machineId]] : [];
  return modelId
    ? [...reads, [manifests, modelId], [machineModels, modelId]]
    : reads;
}

async function barrierTo(
  context: Context,
  kind: SourceKind,
  machine: Machine | null,
): Promise<RefusalCode | null> {
  const organization = await loadOrganization(context);
  const module = SOURCE_MODULES[kind];
  if (machine) {
    return moduleBarrier(context.caller, organization, machine, module);
  }
  if (!isStaff(context.caller)) {
    return 'forbidden';
  }
  return organization.enabledModules.includes(module) ? null : 'moduleOff';
}

async function placeOf(
  context: Context,
  scope: SourceScope,
): Promise<{ machine: Machine | null; modelId: string }> {
  if ('machineId' in scope) {
    const machine = await loadVisible(context, machines, scope.machineId);
    return { machine, modelId: machine.modelId };
  }
  await loadInOrganization(context, machineModels, scope.modelId);
  return { machine: null, modelId: scope.modelId };
}

/**
 * The sources that the caller may see. Refuses where manuals are barred to them, and leaves
 * articles out where those are. With `only`, that kind alone decides and is given.
 */
export async function sourcesFor(
  context: Context,
  scope: SourceScope,
  only?: SourceKind,
): Promise<VisibleSource[]> {
  const { machine, modelId } = await placeOf(context, scope);
  const [manifest, document, article] = await Promise.all([
    context.work.get(manifests, modelId),
    barrierTo(context, 'document', machine),
    barrierTo(context, 'article', machine),
  ]);
  const barriers = { document, article };
  const barrier = barriers[only ?? 'document'];
  if (barrier) {
    throw new Refusal(barrier);
  }
  return Promise.all(
    entriesIn(manifest)
      .filter(({ kind }) => (only ? kind === only : !barriers[kind]))
      .filter(entry => mayReadSource(context.caller, entry, machine))
      .map(async entry => ({
        id: entry.id,
        title: entry.title,
        kind: entry.kind,
        staffOnly: isStaffOnly(entry),
        segment: await openIndex(context.work, entry.index),
      })),
  );
}

/** The first machine usually grants access, so it is read on its own. It is yielded twice. */
async function* readOwnMachines(
  { server: { db }, caller: { orgId, customerId } }: Context,
  modelIds: string[],
): AsyncGenerator<Machine> {
  const query = machinesBySerial({
    orgId,
    customerId,
    state: 'active',
    modelId: modelIds,
  });
  yield* await readPage(db, { ...query, pageSize: 1 });
  for await (const page of readPages(db, query)) {
    yield* page;
  }
}

/** A customer needs one machine at which the source is theirs to read. */
async function barrierAtEveryMachine(
  context: Context,
  card: SourceCard,
): Promise<RefusalCode | null> {
  let barrier: RefusalCode | null = 'notFound';
  for await (const machine of readOwnMachines(context, card.modelIds)) {
    if (mayReadSource(context.caller, card, machine)) {
      barrier = await barrierTo(context, card.kind, machine);
    }
    if (!barrier) {
      return null;
    }
  }
  return barrier;
}

/** The published revision of a document or article, unless the caller may not read it. */
export async function loadReadableSource(
  context: Context,
  recordId: string,
): Promise<SourceCard> {
  const { card } = await loadInOrganization(
    context,
    publishedSources,
    recordId,
  );
  const barrier = isStaff(context.caller)
    ? await barrierTo(context, card.kind, null)
    : await barrierAtEveryMachine(context, card);
  if (barrier) {
    throw new Refusal(barrier);
  }
  return card;
}
