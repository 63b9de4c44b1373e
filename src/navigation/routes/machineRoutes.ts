import type { RouteTable } from '@navigation/Route';

export type MachineParams = {
  Machines: undefined;
  Scanner: undefined;
  Machine: { machineId: string; tab?: 'tickets' | 'manuals' | 'history' };
  MachineForm: { machineId?: string; serial?: string } | undefined;
};

export const machineRoutes: RouteTable<MachineParams> = {};
