import { isEqual } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { getVersionId, mapVersions } from '@models/decisionMaps/DecisionMap';
import { logMapRun } from '@models/decisionMaps/MapOperations';
import { buildRunResult, mapRuns } from '@models/decisionMaps/MapRun';
import { IN_SERVICE } from '@models/machines/Machine';
import { appendModuleEvent } from '@server/history/moduleEvents';
import {
  loadMachineWithLog,
  machineReads,
  requireModule,
} from '@server/machines/loadMachine';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';

export const logRunHandler = handle(logMapRun, {
  reads: payload => [
    ...machineReads(payload),
    [mapVersions, getVersionId(payload.mapId, payload.version)],
    [mapRuns, payload.runId],
  ],
  async apply(context, payload) {
    const { work, caller, now } = context;
    const { runId, machineId, mapId, version, path, choices } = payload;
    const [{ machine }, map, existing] = await Promise.all([
      loadMachineWithLog(context, machineId),
      loadInOrganization(context, mapVersions, getVersionId(mapId, version)),
      work.get(mapRuns, runId),
    ]);
    await requireModule(context, machine, 'decisionMaps');
    if (map.modelId !== machine.modelId) {
      throw new Refusal('notFound');
    }
    if (!IN_SERVICE.includes(machine.state)) {
      throw new Refusal('machineArchived');
    }
    if (existing) {
      throw new Refusal('idempotencyKeyReused');
    }
    const result = buildRunResult(
      { id: runId, machineId, map: { ...map, id: mapId }, choices },
      { userId: caller.id, finishedAt: Math.min(payload.finishedAt, now) },
    );
    if (!result || !isEqual(result.path, path)) {
      throw new Refusal('pathNotInMap', { version });
    }

    const { customerId } = machine;
    const part = result.nodes.at(-1)?.part;
    work.put(mapRuns, { ...result, orgId: caller.orgId, customerId, at: now });
    await appendModuleEvent(context, machine, 'decisionMaps', {
      kind: 'mapRun.completed',
      refId: runId,
      customerId,
      facts: {
        mapId,
        mapVersion: version,
        mapOutcome: result.outcome,
        // Puts the path under the event's hash.
        choices: choices.join(','),
        writtenAt: result.finishedAt,
      },
      texts: {
        title: map.title,
        ...(part && { sparePart: `${part.number} ${part.name}` }),
      },
    });
    return null;
  },
});
