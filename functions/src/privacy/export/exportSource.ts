import type { Member } from '@models/accounts/User';
import type { Collection, Stored } from '@models/common/Collection';
import type { EqualityFilter } from '@models/common/Query';
import { dataExports } from '@models/privacy/DataExport';
import type { Upload } from '@server/media/upload';
import type { Server } from '@server/server';

export interface Exporter {
  server: Server;
  member: Member;
}

/** One collection of an export. The source for `uploads` yields the files themselves. */
export interface ExportSource<T extends Stored = Stored> {
  collection: Collection<T>;
  getFilters(member: Member): EqualityFilter[];
  /** Returns the value to export for `record`, or null to omit it. */
  convert(
    record: T,
    exporter: Exporter,
  ): Promise<object | null> | object | null;
}

export const isAttachment = ({ holder, discarded }: Upload): boolean =>
  holder !== null && holder.collection !== dataExports.name && !discarded;
