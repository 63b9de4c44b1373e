import { isStaff } from '@models/accounts/Access';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import { buildPrefetchQuery } from '@models/prefetch/Prefetch';
import { getPrefetchBundle } from '@models/prefetch/PrefetchOperations';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import {
  decodeRecords,
  getBundleId,
  invalidateBundle,
  prefetchBundles,
} from './bundles';

/** A request for an older bundle has the sweep refresh its volatile fields. */
const REFRESH_AGE_MS = DAY;

async function requirePartsAccess(context: Context): Promise<void> {
  if (!isStaff(context.caller)) {
    throw new Refusal('forbidden');
  }
  const { enabledModules } = await loadOrganization(context);
  if (!enabledModules.includes('maintenance')) {
    throw new Refusal('moduleOff');
  }
}

export const bundleHandler = handle(getPrefetchBundle, {
  async apply(context, { knownRevision }) {
    const { work, caller, now } = context;
    if (caller.customerId === null) {
      await requirePartsAccess(context);
    }
    const bundle = await work.get(prefetchBundles, getBundleId(caller));
    const revision = bundle?.revision ?? invalidateBundle(work, caller);
    if (bundle?.content && now - bundle.content.builtAt > REFRESH_AGE_MS) {
      work.update(prefetchBundles, bundle.id, { needsBuild: true });
    }
    if (revision === knownRevision) {
      return null;
    }
    const records = bundle?.content
      ? decodeRecords(bundle.content.records)
      : await work.query(buildPrefetchQuery(caller));
    return { revision, records };
  },
});
