import { useEffect } from 'react';
import { useServices, useUserSession } from '@context/ServicesContext';
import { isStaff } from '@models/accounts/Access';
import type { Stored } from '@models/common/Collection';
import {
  buildPrefetchQuery,
  haveSameStableFields,
} from '@models/prefetch/Prefetch';
import { getPrefetchBundle } from '@models/prefetch/PrefetchOperations';
import { useWholeStore } from '@store/hooks';
import { selectTable } from '@store/selectors';
import {
  useIsOnline,
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

/** The cached record's volatile fields are probably newer than the bundle's. */
const preferCached = (bundled: Stored, cached: Stored | undefined): Stored =>
  cached && haveSameStableFields(bundled, cached) ? cached : bundled;

/** Caches the member's prefetch bundle on connecting and when the app enters the foreground. */
export function useBundlePrefetch(): void {
  const { api, onForeground } = useServices();
  const { live } = useUserSession();
  const store = useWholeStore();
  const member = useMember();
  const { orgId, customerId } = member;
  const hasMaintenance =
    useOrganization()?.enabledModules.includes('maintenance');
  const isEnabled = useIsOnline() && (!isStaff(member) || hasMaintenance);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    let knownRevision: string | null = null;
    async function refreshBundle(): Promise<void> {
      // On failure the cache is kept until the next refresh.
      const bundle = await api
        .call(getPrefetchBundle, { knownRevision })
        .catch(() => null);
      if (bundle && isCurrent) {
        knownRevision = bundle.revision;
        const query = buildPrefetchQuery({ orgId, customerId });
        const cached = selectTable(store.getState(), query.collection);
        live.cachePage(
          query,
          bundle.records.map(record => preferCached(record, cached[record.id])),
        );
      }
    }
    void refreshBundle();
    const unsubscribe = onForeground(refreshBundle);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [api, onForeground, live, store, orgId, customerId, isEnabled]);
}
