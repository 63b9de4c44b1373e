import { STAFF_ROLES } from '@models/accounts/User';
import type { ImportKind } from '@models/imports/ImportOptions';
import type { LabelSelection } from '@models/labels/LabelOperations';
import type { RouteTable } from '@navigation/Route';
import ImportFormScreen from '@views/imports/ImportFormScreen';
import ImportScreen from '@views/imports/ImportScreen';
import ImportsScreen from '@views/imports/ImportsScreen';
import LabelsScreen from '@views/labels/LabelsScreen';

export type ImportParams = {
  Imports: undefined;
  ImportForm: { kind?: ImportKind } | undefined;
  Import: { importId: string };
  Labels: LabelSelection | undefined;
};

const roles = ['admin'] as const;

export const importRoutes: RouteTable<ImportParams> = {
  Imports: { screen: ImportsScreen, path: 'imports', roles },
  ImportForm: { screen: ImportFormScreen, path: 'imports/new', roles },
  Import: { screen: ImportScreen, path: 'imports/:importId', roles },
  Labels: { screen: LabelsScreen, path: 'labels', roles: STAFF_ROLES },
};
