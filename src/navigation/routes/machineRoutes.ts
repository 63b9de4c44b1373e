import type { RouteTable } from '@navigation/Route';
import MachineFormScreen from '@views/machines/MachineFormScreen';
import MachineScreen from '@views/machines/MachineScreen';
import MachinesScreen from '@views/machines/MachinesScreen';
import ScannerScreen from '@views/machines/ScannerScreen';

export type MachineParams = {
  Machines: { group?: 'inService' | 'claims' | 'archived' } | undefined;
  Scanner: undefined;
  Machine: { machineId: string; tab?: 'tickets' | 'manuals' | 'history' };
  MachineForm: { machineId?: string; serial?: string } | undefined;
};

export const machineRoutes: RouteTable<MachineParams> = {
  Machines: { screen: MachinesScreen, path: 'machines' },
  Machine: { screen: MachineScreen, path: 'machines/:machineId' },
  Scanner: { screen: ScannerScreen, path: 'scan', slidesUp: true },
  MachineForm: { screen: MachineFormScreen, path: 'machine-form' },
};
