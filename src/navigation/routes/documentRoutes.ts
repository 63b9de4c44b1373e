import type { ViewerParams } from '@models/manuals/DocumentPlace';
import type { RouteTable } from '@navigation/Route';

export type DocumentParams = {
  Documents: { modelId?: string } | undefined;
  Document: { documentId: string };
  DocumentForm: { documentId?: string; modelId?: string } | undefined;
  Viewer: ViewerParams;
};

export const documentRoutes: RouteTable<DocumentParams> = {};
