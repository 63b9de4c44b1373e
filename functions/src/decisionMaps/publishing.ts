import { omit, pick, uniq } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import {
  type DecisionMap,
  decisionMaps,
  getVersionId,
  mapDrafts,
  mapVersions,
} from '@models/decisionMaps/DecisionMap';
import { publishMap, withdrawMap } from '@models/decisionMaps/MapOperations';
import { findMapProblems } from '@models/decisionMaps/MapValidation';
import { loadAtRevision, loadInOrganization } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { publishImages } from './images';

const reads = ({ mapId }: { mapId: string }): Read[] => [
  [mapDrafts, mapId],
  [decisionMaps, mapId],
];

export const publishingHandlers = [
  handle(publishMap, {
    reads,
    async apply(context, payload) {
      const { work, now } = context;
      const draft = await loadAtRevision(
        context,
        mapDrafts,
        payload.mapId,
        payload.revision,
      );
      if (draft.publishedRevision === draft.revision) {
        return { version: draft.lastVersion };
      }
      const faultyIds = uniq(
        findMapProblems(draft).map(({ nodeId }) => nodeId),
      );
      if (faultyIds.length > 0) {
        throw new Refusal('mapHasProblems', { steps: faultyIds.join(', ') });
      }
      const version = draft.lastVersion + 1;
      const map: DecisionMap = {
        ...pick(draft, ['id', 'orgId', 'modelId', 'title', 'titleKey']),
        startId: draft.startId,
        nodes: draft.nodes.map(node => omit(node, ['revision'])),
        version,
        publishedAt: now,
      };
      work.put(decisionMaps, map);
      work.put(mapVersions, { ...map, id: getVersionId(map.id, version) });
      work.put(mapDrafts, {
        ...draft,
        lastVersion: version,
        publishedRevision: draft.revision,
        images: await publishImages(context, draft),
      });
      return { version };
    },
  }),

  handle(withdrawMap, {
    reads,
    async apply(context, { mapId }) {
      const draft = await loadInOrganization(context, mapDrafts, mapId);
      context.work.remove(decisionMaps, mapId);
      context.work.put(mapDrafts, { ...draft, publishedRevision: null });
      return null;
    },
  }),
];
