import type { Subject } from '@server/pipeline/subject';
import { inviteHandlers, removeExpiredInvites } from './invites';
import { organizationHandlers } from './organizations';
import { signInHandlers } from './signIn';

export const accounts: Subject = {
  handlers: [...signInHandlers, ...organizationHandlers, ...inviteHandlers],
  sweeps: [removeExpiredInvites],
};
