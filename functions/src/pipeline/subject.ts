import type { Server } from '@server/server';
import type { Context } from './context';
import type { Handler } from './handler';

/** Refuses unless the caller may open the files that this record holds. */
export type FileAccess = (
  context: Context,
  recordId: string,
  key: string,
) => Promise<unknown>;

/** What one folder of the server adds to the whole. */
export interface Subject {
  handlers?: Handler[];
  /** Each does the work that has come due. It may run late, twice, or beside itself. */
  sweeps?: ((server: Server) => Promise<void>)[];
  /** By the name of each collection whose records hold files. */
  fileAccess?: Record<string, FileAccess>;
}
