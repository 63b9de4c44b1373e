import { defineCollection } from '@models/common/Collection';
import type { Referenced } from './Named';

export interface MachineModel extends Referenced {
  catalogueId: string | null;
}

export const machineModels = defineCollection<MachineModel>('machineModels');
