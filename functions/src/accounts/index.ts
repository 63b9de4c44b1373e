import { readServerTime } from '@models/accounts/AccountOperations';
import { handle } from '@server/pipeline/handler';
import type { Subject } from '@server/pipeline/subject';
import { inviteHandlers, removeExpiredInvites } from './invites';
import { sendInvitesHandler } from './mailedInvites';
import { membershipHandlers } from './membership';
import { organizationHandlers } from './organizations';

export const accounts: Subject = {
  handlers: [
    ...organizationHandlers,
    ...inviteHandlers,
    sendInvitesHandler,
    ...membershipHandlers,
    handle(readServerTime, { apply: async () => null }),
  ],
  sweeps: [removeExpiredInvites],
};
