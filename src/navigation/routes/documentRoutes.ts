import type { RouteTable } from '@navigation/Route';

export type DocumentParams = {
  Documents: { modelId?: string } | undefined;
  Viewer: {
    documentId: string;
    machineId?: string;
    page?: string;
    highlight?: string;
  };
};

export const documentRoutes: RouteTable<DocumentParams> = {};
