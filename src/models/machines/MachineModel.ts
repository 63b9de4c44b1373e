import { defineCollection } from '@models/common/Collection';
import type { Named } from './Named';

export interface MachineModel extends Named {
  catalogueId: string | null;
}

export const machineModels = defineCollection<MachineModel>('machineModels');
