import { defineCollection } from '@models/common/Collection';
import type { Context } from '@server/pipeline/context';
import { uniqueKeyId } from '@server/pipeline/uniqueKeys';

/** Maps a Message-ID or a subject tag to its ticket. */
export interface MailReference {
  id: string;
  orgId: string;
  ticketId: string;
  /** Set for the Message-ID of a mail that the server sent. */
  outbound: { recipientId: string; messageId: string | null } | null;
}

export const mailReferences = defineCollection<MailReference>('mailReferences');

const getReferenceId = ({ caller }: Context, key: string): string =>
  uniqueKeyId(caller.orgId, mailReferences, key);

/** The stored references among `keys`, in their order. */
export async function findReferences(
  context: Context,
  keys: readonly (string | null)[],
): Promise<MailReference[]> {
  const references = await Promise.all(
    keys
      .filter(key => key !== null)
      .map(key =>
        context.work.get(mailReferences, getReferenceId(context, key)),
      ),
  );
  return references.filter(reference => reference !== null);
}

export function putReference(
  context: Context,
  key: string,
  ticketId: string,
  outbound: MailReference['outbound'] = null,
): void {
  context.work.merge(mailReferences, getReferenceId(context, key), {
    orgId: context.caller.orgId,
    ticketId,
    outbound,
  });
}
