import type { RouteTable } from '@navigation/Route';
import CatalogueEditorScreen from '@views/catalogues/CatalogueEditorScreen';
import CataloguePreviewScreen from '@views/catalogues/CataloguePreviewScreen';
import CatalogueScreen from '@views/catalogues/CatalogueScreen';
import CataloguesScreen from '@views/catalogues/CataloguesScreen';
import HotspotsScreen from '@views/catalogues/HotspotsScreen';

export type CatalogueParams = {
  Catalogue: { machineId: string };
  Catalogues: undefined;
  CatalogueEditor: { modelId: string };
  CataloguePreview: { modelId: string };
  Hotspots: { modelId: string; itemId: string };
};

const adminOnly = { module: 'parts', roles: ['admin'] } as const;

export const catalogueRoutes: RouteTable<CatalogueParams> = {
  Catalogue: {
    screen: CatalogueScreen,
    path: 'machines/:machineId/catalogue',
    hasDragGestures: true,
    module: 'parts',
  },
  Catalogues: { screen: CataloguesScreen, path: 'catalogues', ...adminOnly },
  CatalogueEditor: {
    screen: CatalogueEditorScreen,
    path: 'catalogues/:modelId',
    ...adminOnly,
  },
  CataloguePreview: {
    screen: CataloguePreviewScreen,
    path: 'catalogues/:modelId/preview',
    hasDragGestures: true,
    ...adminOnly,
  },
  Hotspots: {
    screen: HotspotsScreen,
    path: 'catalogues/:modelId/hotspots/:itemId',
    ...adminOnly,
  },
};
