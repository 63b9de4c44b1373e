import { doc, getDocFromServer } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { changeMemberRole } from '@models/accounts/MemberOperations';
import { startConversation } from '../../support/chat';
import { connectDevice } from '../../support/headlessApp';
import { isAllowed } from '../../support/isAllowed';
import { openWorkshop, refusalOf } from '../../support/workshop';

const QUESTION = 'Which oil does it take?';

test.each(['agent', 'operator'])(
  "an %s who becomes another customer's user loses their conversations",
  async name => {
    const { admin, machineId, other, [name]: user } = await openWorkshop();
    const ask = startConversation(user, { machineId });
    const { id: turnId, conversationId } = await ask(QUESTION);
    const device = await connectDevice(user);
    onTestFinished(() => device.disconnect());

    await admin.run(changeMemberRole, {
      userId: user.id,
      role: 'customer',
      customerId: other.customerId,
    });

    for (const path of [
      `chatTurns/${turnId}`,
      `conversations/${conversationId}`,
    ]) {
      expect(
        await isAllowed(getDocFromServer(doc(device.clients.db, path))),
      ).toBe(false);
    }
    expect(await refusalOf(ask(QUESTION, { turnId }))).toBe('notFound');
  },
);
