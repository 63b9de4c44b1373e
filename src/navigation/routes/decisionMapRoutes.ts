import type { RouteTable } from '@navigation/Route';
import DecisionMapsScreen from '@views/decisionMaps/DecisionMapsScreen';
import MapDraftsScreen from '@views/decisionMaps/MapDraftsScreen';
import MapEditorScreen from '@views/decisionMaps/MapEditorScreen';
import MapNodeFormScreen from '@views/decisionMaps/MapNodeFormScreen';
import MapOverviewScreen from '@views/decisionMaps/MapOverviewScreen';
import MapRunnerScreen from '@views/decisionMaps/MapRunnerScreen';
import MapRunScreen from '@views/decisionMaps/MapRunScreen';
import MapTrialScreen from '@views/decisionMaps/MapTrialScreen';
import NewMapScreen from '@views/decisionMaps/NewMapScreen';

export type DecisionMapParams = {
  DecisionMaps: { machineId?: string } | undefined;
  MapRunner: { machineId: string; mapId: string };
  MapRun: { runId: string };
  MapDrafts: undefined;
  NewMap: undefined;
  MapEditor: { mapId: string };
  /** Without `nodeId` it adds a node. */
  MapNodeForm: { mapId: string; nodeId?: string };
  MapOverview: { mapId: string };
  MapTrial: { mapId: string };
};

const allRoles = { module: 'decisionMaps' } as const;
const adminOnly = { ...allRoles, roles: ['admin'] } as const;

export const decisionMapRoutes: RouteTable<DecisionMapParams> = {
  DecisionMaps: { screen: DecisionMapsScreen, path: 'maps', ...allRoles },
  MapRunner: {
    screen: MapRunnerScreen,
    path: 'machines/:machineId/maps/:mapId',
    ...allRoles,
  },
  MapRun: { screen: MapRunScreen, path: 'map-runs/:runId', ...allRoles },
  MapDrafts: { screen: MapDraftsScreen, path: 'map-editor', ...adminOnly },
  NewMap: { screen: NewMapScreen, path: 'new-map', ...adminOnly },
  MapEditor: {
    screen: MapEditorScreen,
    path: 'map-editor/:mapId',
    ...adminOnly,
  },
  MapNodeForm: {
    screen: MapNodeFormScreen,
    path: 'map-editor/:mapId/step',
    ...adminOnly,
  },
  MapOverview: {
    screen: MapOverviewScreen,
    path: 'map-editor/:mapId/overview',
    ...adminOnly,
  },
  MapTrial: {
    screen: MapTrialScreen,
    path: 'map-editor/:mapId/trial',
    ...adminOnly,
  },
};
