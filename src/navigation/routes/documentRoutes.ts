import { STAFF_ROLES } from '@models/accounts/User';
import type { ViewerParams } from '@models/manuals/DocumentPlace';
import type { RouteTable } from '@navigation/Route';
import DocumentFormScreen from '@views/documents/DocumentFormScreen';
import DocumentScreen from '@views/documents/DocumentScreen';
import DocumentsScreen from '@views/documents/DocumentsScreen';
import ViewerScreen from '@views/documents/ViewerScreen';

export type DocumentParams = {
  Documents: { modelId?: string } | undefined;
  Document: { documentId: string };
  DocumentForm: { documentId?: string; modelId?: string } | undefined;
  Viewer: ViewerParams;
};

export const documentRoutes: RouteTable<DocumentParams> = {
  Documents: {
    screen: DocumentsScreen,
    path: 'documents',
    roles: STAFF_ROLES,
    module: 'manuals',
  },
  DocumentForm: {
    screen: DocumentFormScreen,
    path: 'documents/form',
    roles: ['admin'],
    module: 'manuals',
  },
  Document: {
    screen: DocumentScreen,
    path: 'documents/:documentId',
    roles: STAFF_ROLES,
    module: 'manuals',
  },
  Viewer: {
    screen: ViewerScreen,
    path: 'manuals/:documentId',
    module: 'manuals',
    slidesUp: true,
  },
};
