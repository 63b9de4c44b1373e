import { partition } from 'es-toolkit';
import {
  type PinnedAnswer,
  pins,
  questionGroups,
} from '@models/manuals/ChatReview';
import {
  type SourceCard,
  sourceIdOf,
  sourceRefOf,
} from '@models/manuals/Source';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { type PinEntry, pinSheet } from './sheets';

export const holdsPin = (sourceId: string, pin: PinEntry): boolean =>
  pin.wholeArticle
    ? sourceRefOf(sourceId).recordId === sourceRefOf(pin.sourceId).recordId
    : sourceId === pin.sourceId;

export async function reopenGroupOf(
  work: UnitOfWork,
  { id, groupId }: PinnedAnswer,
): Promise<void> {
  const group = groupId ? await work.get(questionGroups, groupId) : null;
  if (group?.pinId === id) {
    const state = group.state === 'settled' ? 'open' : group.state;
    work.put(questionGroups, { ...group, state, pinId: null });
  }
}

async function withdraw(work: UnitOfWork, pinId: string): Promise<void> {
  const pin = await work.get(pins, pinId);
  if (pin) {
    work.put(pins, { ...pin, withdrawn: true });
    await reopenGroupOf(work, pin);
  }
}

/** For the commit that replaces or removes a source, or takes it from a model. */
export async function withdrawLapsedPins(
  work: UnitOfWork,
  before: SourceCard,
  after: SourceCard | undefined,
): Promise<void> {
  await Promise.all(
    before.modelIds.map(async modelId => {
      const stillHolds = (pin: PinEntry): boolean =>
        !!after?.modelIds.includes(modelId) && holdsPin(sourceIdOf(after), pin);
      const sheet = pinSheet(modelId);
      const [lapsed, kept] = partition(
        await sheet.load(work),
        pin => holdsPin(sourceIdOf(before), pin) && !stillHolds(pin),
      );
      // Saved even if unchanged, so that a pin made meanwhile starts this commit over.
      sheet.save(work, before.orgId, kept);
      await Promise.all(lapsed.map(({ id }) => withdraw(work, id)));
    }),
  );
}
