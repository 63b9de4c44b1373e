import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { lineSchema } from '@models/common/Fields';

/** `claimed` is registered by a customer and not yet confirmed; `rejected` has given up its serial. */
export type MachineState = 'claimed' | 'active' | 'archived' | 'rejected';

export const IN_SERVICE: readonly MachineState[] = ['claimed', 'active'];
export const OUT_OF_SERVICE: readonly MachineState[] = ['archived', 'rejected'];

/** In these states at most one machine of an organisation has a given serial. */
export const HOLDING_SERIAL: readonly MachineState[] = [
  ...IN_SERVICE,
  'archived',
];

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
  /** When it last left a customer. Customers get no sensor data from before. Absent if it never has. */
  transferredAt?: number;
  /** Their later requests about the machine go to triage. Absent until its first transfer. */
  formerCustomerIds?: string[];
  createdAt: number;
}

export const machines = defineCollection<Machine>('machines');

export const SERIAL_LENGTH = 80;

/** Invisible characters come with pasted text, and would make a twin of a serial that looks the same. */
export const normalizeSerial = (typed: string): string =>
  typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toUpperCase()
    .normalize('NFC');

export const serialSchema = z
  .string()
  .overwrite(normalizeSerial)
  .pipe(lineSchema(SERIAL_LENGTH).min(1));
