import { defineCollection } from '@models/common/Collection';
import { lineSchema } from '@models/common/Fields';

/** `claimed` is registered by a customer and not yet confirmed; `rejected` has given up its serial. */
export type MachineState = 'claimed' | 'active' | 'archived' | 'rejected';

export const IN_SERVICE: readonly MachineState[] = ['claimed', 'active'];

export interface Machine {
  id: string;
  orgId: string;
  serial: string;
  modelId: string;
  /** Without a customer, only staff see the machine. */
  customerId: string | null;
  /** YYYY-MM-DD. */
  installDate: string | null;
  site: string;
  lat: number | null;
  lng: number | null;
  operatingHours: number;
  subscriptionId: string | null;
  state: MachineState;
  createdAt: number;
}

export const machines = defineCollection<Machine>('machines');

export const SERIAL_LENGTH = 80;

export const normalizeSerial = (typed: string): string =>
  typed.trim().toUpperCase().normalize('NFC');

export const serialSchema = lineSchema(SERIAL_LENGTH)
  .min(1)
  .overwrite(normalizeSerial);
