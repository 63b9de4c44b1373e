import { catalogues as publishedCatalogues } from '@models/catalogues/Catalogue';
import type { Subject } from '@server/pipeline/subject';
import { sweepConversions } from './cadJobs';
import { itemHandlers } from './itemHandlers';
import { publishingHandlers } from './publishingHandlers';
import { sweepRenamedParts } from './renamedParts';
import { requireViewAccess, viewHandlers } from './viewHandlers';

export const catalogues: Subject = {
  handlers: [...viewHandlers, ...itemHandlers, ...publishingHandlers],
  sweeps: [sweepConversions, sweepRenamedParts],
  fileAccess: { [publishedCatalogues.name]: requireViewAccess },
};
