import { documents } from '@models/manuals/Document';
import type { Subject } from '@server/pipeline/subject';
import { documentCommands } from './documentCommands';
import { editionRequests, requirePublishedFile } from './editions';
import { replaceLapsedJobs } from './indexing/runJob';
import { snippetRequest } from './snippets';

export const library: Subject = {
  handlers: [...documentCommands, ...editionRequests, snippetRequest],
  sweeps: [replaceLapsedJobs],
  fileAccess: { [documents.name]: requirePublishedFile },
};
