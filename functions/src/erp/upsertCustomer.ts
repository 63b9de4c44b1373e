import { Refusal } from '@models/common/Refusal';
import { customers } from '@models/machines/Customer';
import {
  findCustomerByErpRef,
  findOrAddCustomer,
  updateCustomer,
} from '@server/machines/namedRecords';
import { type Context, loadInOrganization } from '@server/pipeline/context';

/** Updates the customer with `erpRef`, else the one with `name`, else adds one. Returns its id. */
export async function upsertCustomer(
  context: Context,
  { name, erpRef }: { name: string; erpRef: string },
): Promise<string> {
  const { id } =
    (await findCustomerByErpRef(context, erpRef)) ??
    (await findOrAddCustomer(context, name, erpRef));
  const stored = await loadInOrganization(context, customers, id);
  if (stored.erpRef && stored.erpRef !== erpRef) {
    throw new Refusal('erpRefConflict', {
      name: stored.name,
      erpRef: stored.erpRef,
    });
  }
  await updateCustomer(context, { id, name, erpRef });
  return id;
}
