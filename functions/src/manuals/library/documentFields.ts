import { Refusal } from '@models/common/Refusal';
import { customers } from '@models/machines/Customer';
import { machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { nameKeyOf } from '@models/machines/Named';
import type { DocumentFields } from '@models/manuals/DocumentOperations';
import { type Context, loadInOrganization } from '@server/pipeline/context';

/** Each pair of a model and a reader is a listing, and all are written in one commit. */
const MAX_LISTINGS = 1000;

/** The fields as stored, once every record that they name is known to be the organisation's. */
export async function checkedFields(
  context: Context,
  { title, modelIds, audience, ...readers }: DocumentFields,
): Promise<DocumentFields & { titleKey: string; modelId: string }> {
  const customerId = audience === 'customer' ? readers.customerId : null;
  const machineIds = audience === 'machines' ? readers.machineIds : [];
  if (modelIds.length * machineIds.length > MAX_LISTINGS) {
    throw new Refusal('tooManyReaders');
  }
  const [listed] = await Promise.all([
    Promise.all(
      machineIds.map(id => loadInOrganization(context, machines, id)),
    ),
    ...modelIds.map(id => loadInOrganization(context, machineModels, id)),
    customerId && loadInOrganization(context, customers, customerId),
  ]);
  const stray = listed.find(machine => !modelIds.includes(machine.modelId));
  if (stray) {
    throw new Refusal('machineOfOtherModel', { serial: stray.serial });
  }
  const [modelId = ''] = modelIds;
  return {
    title,
    titleKey: nameKeyOf(title),
    modelId,
    modelIds,
    audience,
    customerId,
    machineIds,
  };
}
