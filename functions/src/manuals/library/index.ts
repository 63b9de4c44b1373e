import { documents } from '@models/manuals/Document';
import type { Subject } from '@server/pipeline/subject';
import { documentCommands } from './documentCommands';
import { editionRequests, requirePublishedFile } from './editions';
import { replaceLapsedJobs } from './indexing/runJob';

export const library: Subject = {
  handlers: [...documentCommands, ...editionRequests],
  sweeps: [replaceLapsedJobs],
  fileAccess: { [documents.name]: requirePublishedFile },
};
