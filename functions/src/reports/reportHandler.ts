import { isStaff } from '@models/accounts/Access';
import { profiles } from '@models/accounts/User';
import { customers } from '@models/machines/Customer';
import { machineModels } from '@models/machines/MachineModel';
import type { ReportGroup } from '@models/reports/Report';
import { getReport } from '@models/reports/ReportOperations';
import { handle } from '@server/pipeline/handler';
import { buildReport, resolvePeriod } from './buildReport';
import { loadRows } from './loadRows';

const addNames = (
  groups: ReportGroup[],
  namedGroupCount: number,
  loadName: (id: string) => Promise<string | undefined>,
): Promise<ReportGroup[]> =>
  Promise.all(
    groups.map(async (group, index) => ({
      ...group,
      name:
        group.key && index < namedGroupCount
          ? (await loadName(group.key)) ?? null
          : null,
    })),
  );

export const reportHandler = handle(getReport, {
  async apply({ server, work, caller, now }, request) {
    const { namedGroupCount = Infinity } = request;
    const period = resolvePeriod(request, now);
    const orgRows = await loadRows(
      server.db,
      caller.orgId,
      period.start.toMillis(),
    );
    const visibleRows = isStaff(caller)
      ? orgRows
      : orgRows.filter(({ customerId }) => customerId === caller.customerId);
    const { groups, ...report } = buildReport(
      visibleRows,
      period,
      request.filters,
    );
    const [customerId, modelId, assigneeId] = await Promise.all([
      addNames(
        groups.customerId,
        namedGroupCount,
        async id => (await work.get(customers, id))?.name,
      ),
      addNames(
        groups.modelId,
        namedGroupCount,
        async id => (await work.get(machineModels, id))?.name,
      ),
      addNames(
        groups.assigneeId,
        namedGroupCount,
        async id => (await work.get(profiles, id))?.displayName,
      ),
    ]);
    return {
      ...report,
      groups: { ...groups, customerId, modelId, assigneeId },
    };
  },
});
