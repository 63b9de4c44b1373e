import { compact, sortBy } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { type Machine, machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { TELEMETRY_LIMITS } from '@models/telemetry/Sensor';
import { type LimitSet, limitSets } from '@models/telemetry/SensorLimit';
import { deleteLimit, saveLimit } from '@models/telemetry/TelemetryOperations';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';

/** In order of precedence: the machine's own limits, then its model's. */
export async function loadLimitSets(
  { work }: Context,
  { id, modelId }: Machine,
): Promise<LimitSet[]> {
  return compact(
    await Promise.all([work.get(limitSets, id), work.get(limitSets, modelId)]),
  );
}

export const limitHandlers = [
  handle(saveLimit, {
    reads: ({ targetId }) => [[limitSets, targetId]],
    async apply(context, { targetType, targetId, replaceExisting, ...limit }) {
      const { orgId } =
        targetType === 'model'
          ? await loadInOrganization(context, machineModels, targetId)
          : await loadInOrganization(context, machines, targetId);
      const limits = context.work.current(limitSets, targetId)?.limits ?? [];
      const others = limits.filter(({ sensor }) => sensor !== limit.sensor);
      if (others.length < limits.length && !replaceExisting) {
        throw new Refusal('limitExists', { sensor: limit.sensor });
      }
      const { sensorsPerMachine } = TELEMETRY_LIMITS;
      if (others.length >= sensorsPerMachine) {
        throw new Refusal('tooManySensors', { limit: sensorsPerMachine });
      }
      context.work.put(limitSets, {
        id: targetId,
        orgId,
        targetType,
        limits: sortBy([...others, limit], ['sensor']),
      });
      return null;
    },
  }),

  handle(deleteLimit, {
    reads: ({ targetId }) => [[limitSets, targetId]],
    async apply(context, { targetId, sensor }) {
      const set = await loadInOrganization(context, limitSets, targetId);
      const limits = set.limits.filter(limit => limit.sensor !== sensor);
      if (limits.length > 0) {
        context.work.put(limitSets, { ...set, limits });
      } else {
        context.work.remove(limitSets, targetId);
      }
      return null;
    },
  }),
];
