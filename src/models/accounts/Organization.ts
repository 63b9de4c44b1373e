import { defineCollection } from '@models/common/Collection';

/** What can be switched off or sold. Machines, tickets and history are always on and free. */
export const MODULES = [
  'manuals',
  'knowledge',
  'maintenance',
  'decisionMaps',
  'parts',
  'iot',
  'onCall',
  'academy',
  'remoteSupport',
] as const;
export type Module = (typeof MODULES)[number];

export interface Organization {
  id: string;
  name: string;
  enabledModules: Module[];
  /** What every customer gets without a service plan. */
  freeModules: Module[];
  /** The plans that cover each module, kept here so that access needs no read per plan. */
  plansByModule: Partial<Record<Module, string[]>>;
  slaPolicyId: string;
  createdAt: number;
}

export const organizations = defineCollection<Organization>('organizations', {
  unindexed: ['plansByModule'],
});
