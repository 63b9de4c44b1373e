import type { OutboxEntry } from '@models/common/OutboxEntry';
import { Refusal } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { Outbox } from '@services/offline/outbox';
import type { OutboxStorage } from '@services/offline/outboxStorage';
import type { Services } from '@services/types';
import { entrySent, outboxChanged, sentEntryForgotten } from './outboxSlice';
import type { Store } from './store';

const JUST_SENT_FOR = 15 * SECOND;

/** One user's outbox, mirrored in the store. It never sends under anyone else's sign-in. */
export function openOutbox(
  { dispatch }: Store,
  services: Services,
  userId: string,
  storage: OutboxStorage,
): Outbox {
  const requireAuthor = async (): Promise<void> => {
    if ((await services.identity.userId()) !== userId) {
      throw new Refusal('signedOut');
    }
  };
  const deliver = async ({
    id,
    type,
    payload,
    files,
  }: OutboxEntry): Promise<unknown> => {
    for (const file of files) {
      await requireAuthor();
      await services.media.put(file.key, await storage.openFile(file));
    }
    await requireAuthor();
    return services.api.send('command', { id, type, payload });
  };
  return new Outbox({
    storage,
    deliver,
    now: () => services.clock.now(),
    onChange: entries => dispatch(outboxChanged(entries)),
    onSent(entry, result) {
      dispatch(entrySent({ ...entry, result }));
      setTimeout(() => dispatch(sentEntryForgotten(entry.id)), JUST_SENT_FOR);
    },
  });
}
