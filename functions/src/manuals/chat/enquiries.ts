import { users } from '@models/accounts/User';
import { DEFAULT_LANGUAGE } from '@models/common/Language';
import { machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import type { Citation } from '@models/manuals/Answer';
import type { ChatCitation } from '@models/manuals/Chat';
import type { ChatPlace } from '@models/manuals/ChatOperations';
import type { Enquiry } from '@server/manuals/engine';
import {
  sourcesFor,
  type VisibleSource,
} from '@server/manuals/library/sources';
import {
  type Context,
  loadInOrganization,
  loadVisible,
} from '@server/pipeline/context';
import { glossarySheet } from './sheets';

export interface ChatEnquiry extends Enquiry {
  modelId: string;
  sources: VisibleSource[];
}

/** The engine is large, so only the calls that use it load it. */
export const loadAnswering = (): Promise<typeof import('./answering')> =>
  import('./answering');

export const languageOf = ({ work, caller }: Context): string =>
  work.current(users, caller.id)?.language ?? DEFAULT_LANGUAGE;

export const sourcesAt = (
  context: Context,
  { machineId, modelId }: ChatPlace,
): Promise<VisibleSource[]> =>
  sourcesFor(context, machineId ? { machineId } : { modelId: modelId ?? '' });

/** All that the engine may know of a question. Refuses where the caller may not ask. */
export async function loadEnquiry(
  context: Context,
  place: ChatPlace,
  question: string,
): Promise<ChatEnquiry> {
  const { modelId } = place.machineId
    ? await loadVisible(context, machines, place.machineId)
    : place;
  const [sources, model, terms] = await Promise.all([
    sourcesAt(context, place),
    loadInOrganization(context, machineModels, modelId ?? ''),
    glossarySheet(context.caller.orgId).load(context.work),
  ]);
  return {
    question,
    language: languageOf(context),
    modelId: model.id,
    modelName: model.name,
    sources,
    glossary: terms.map(({ words }) => words),
  };
}

export function chatCitation(
  citation: Citation,
  sources: VisibleSource[],
): ChatCitation {
  const source = sources.find(({ id }) => id === citation.sourceId);
  if (!source) {
    throw new Error('The engine cited a source that it was not given.');
  }
  return { ...citation, kind: source.kind, staffOnly: source.staffOnly };
}
