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

/** Returns `modules` with or without `module`, in the order of MODULES. */
export const toggleModule = (
  modules: readonly Module[],
  module: Module,
  isIncluded: boolean,
): Module[] =>
  MODULES.filter(other =>
    other === module ? isIncluded : modules.includes(other),
  );

export interface Organization {
  id: string;
  name: string;
  enabledModules: Module[];
  /** What every customer gets without a service plan. */
  freeModules: Module[];
  /** The plans that cover each module, kept here so that access needs no read per plan. */
  plansByModule: Partial<Record<Module, string[]>>;
  slaPolicyId: string;
  /** An IANA name. Read it with `getTimeZone`. */
  timeZone?: string;
  /** Set once an admin has hidden the set-up steps on Home. */
  isSetupHidden?: boolean;
  /** Set while a deletion is scheduled. It can be cancelled until then. */
  deletionDueAt?: number | null;
  /** When the sweep starts or continues the deletion. */
  deletionResumeAt?: number | null;
  createdAt: number;
}

export const organizations = defineCollection<Organization>('organizations', {
  unindexed: ['plansByModule'],
});

export const getTimeZone = ({ timeZone }: Organization): string =>
  timeZone ?? 'UTC';
