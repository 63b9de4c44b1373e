import { useEffect } from 'react';
import pMap from 'p-map';
import { useUserSession } from '@context/ServicesContext';
import { isStaff } from '@models/accounts/Access';
import {
  type DecisionMap,
  decisionMaps,
  decisionMapsByTitle,
  listMapImages,
} from '@models/decisionMaps/DecisionMap';
import { useStoreSelector, useWholeStore } from '@store/hooks';
import { liveUpdated } from '@store/recordsSlice';
import { selectTable } from '@store/selectors';
import { useMergedList } from '@viewmodels/common/MergedListViewModel';
import {
  useIsOnline,
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useCoveredModels } from '@viewmodels/plans/CoveredModelsViewModel';

const DOWNLOAD_CONCURRENCY = 2;

/** A failed download is repeated on reconnecting, and when its step is shown. */
function useImageDownloads(maps: Record<string, DecisionMap>): void {
  const { attachments } = useUserSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    let isCurrent = isOnline;
    void pMap(
      Object.values(maps).flatMap(listMapImages),
      image => (isCurrent ? attachments.fetch(image).catch(() => null) : null),
      { concurrency: DOWNLOAD_CONCURRENCY },
    );
    return () => {
      isCurrent = false;
    };
  }, [attachments, maps, isOnline]);
}

/** No listener remains to report these maps as denied, so they are removed here. */
function useEviction(mapIds: string[]): void {
  const { dispatch } = useWholeStore();
  const joinedIds = mapIds.join(' ');
  useEffect(() => {
    if (joinedIds) {
      const collection = decisionMaps.name;
      const goneIds = joinedIds.split(' ');
      dispatch(liveUpdated({ key: '', collection, changed: [], goneIds }));
    }
  }, [dispatch, joinedIds]);
}

/** Caches the maps of a customer's models, and the images of every cached map, for offline runs. */
export function useMapPrefetch(): void {
  const member = useMember();
  const isModuleOff =
    useOrganization()?.enabledModules.includes('decisionMaps') === false;
  const { modelIds, isComplete } = useCoveredModels('decisionMaps');
  useMergedList(
    decisionMaps,
    modelIds.map(modelId =>
      decisionMapsByTitle({ orgId: member.orgId, modelId }),
    ),
  );
  const cached = useStoreSelector(state =>
    selectTable<DecisionMap>(state, decisionMaps.name),
  );
  const isInaccessible = ({ modelId }: DecisionMap): boolean =>
    isModuleOff ||
    (!isStaff(member) && isComplete && !modelIds.includes(modelId));
  useEviction(
    Object.values(cached)
      .filter(isInaccessible)
      .map(({ id }) => id),
  );
  useImageDownloads(cached);
}
