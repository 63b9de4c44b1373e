import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import CustomerScreen from '@views/machines/CustomerScreen';
import CustomersScreen from '@views/machines/CustomersScreen';
import MachineFormScreen from '@views/machines/MachineFormScreen';
import MachineScreen from '@views/machines/MachineScreen';
import MachinesScreen from '@views/machines/MachinesScreen';
import ModelScreen from '@views/machines/ModelScreen';
import ModelsScreen from '@views/machines/ModelsScreen';
import ScannerScreen from '@views/machines/ScannerScreen';
import TransferScreen from '@views/machines/TransferScreen';

export type MachineParams = {
  Machines:
    | {
        group?: 'inService' | 'claims' | 'archived';
        customerId?: string;
        modelId?: string;
      }
    | undefined;
  Scanner: undefined;
  Machine: {
    machineId: string;
    tab?: 'tickets' | 'maintenance' | 'manuals' | 'parts' | 'history';
  };
  MachineForm: { machineId?: string; serial?: string } | undefined;
  MachineTransfer: { machineId: string };
  Models: undefined;
  Model: { id: string };
  Customers: undefined;
  Customer: { id: string };
};

export const machineRoutes: RouteTable<MachineParams> = {
  Machines: { screen: MachinesScreen, path: 'machines' },
  Machine: { screen: MachineScreen, path: 'machines/:machineId' },
  Scanner: { screen: ScannerScreen, path: 'scan', slidesUp: true },
  MachineForm: { screen: MachineFormScreen, path: 'machine-form' },
  MachineTransfer: {
    screen: TransferScreen,
    path: 'machines/:machineId/transfer',
    roles: ['admin'],
  },
  Models: { screen: ModelsScreen, path: 'models', roles: STAFF_ROLES },
  Model: { screen: ModelScreen, path: 'models/:id', roles: STAFF_ROLES },
  Customers: { screen: CustomersScreen, path: 'customers', roles: STAFF_ROLES },
  Customer: {
    screen: CustomerScreen,
    path: 'customers/:id',
    roles: STAFF_ROLES,
  },
};
