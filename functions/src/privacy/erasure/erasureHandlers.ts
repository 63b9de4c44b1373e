import {
  type Profile,
  profiles,
  type User,
  users,
} from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { type Contact, contacts } from '@models/contacts/Contact';
import { erasures, isErasable } from '@models/privacy/Erasure';
import {
  deleteOwnAccount,
  erasePerson,
  requestDeletion,
  withdrawDeletionRequest,
} from '@models/privacy/PrivacyOperations';
import {
  changeMembership,
  loadMember,
  requireAnotherAdmin,
} from '@server/accounts/membership';
import { alertAdmins, withdrawAlertsAbout } from '@server/alerts/raiseAlert';
import { findPersonByAddress, moveAddressKey } from '@server/contacts/people';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle, handleForNewcomer } from '@server/pipeline/handler';
import { SCAN_START } from '../scan';
import { deleteAuthUsers, eraseAccount } from './account';
import { describeSubject, findContactOf } from './dataSubject';
import { queueErasureJob } from './erasureJobs';

const REQUEST_ALERT_KIND = 'privacy.deletionRequested';

const requestHandler = handle(requestDeletion, {
  async apply(context) {
    const user = await loadMember(context, context.caller.id);
    if (user.deletionRequestedAt !== null) {
      return null;
    }
    if (user.role === 'admin') {
      await requireAnotherAdmin(context, user);
    }
    context.work.put(users, { ...user, deletionRequestedAt: context.now });
    await alertAdmins(context, REQUEST_ALERT_KIND, user.id);
    return null;
  },
});

const withdrawalHandler = handle(withdrawDeletionRequest, {
  async apply(context) {
    const user = await loadMember(context, context.caller.id);
    context.work.put(users, { ...user, deletionRequestedAt: null });
    await withdrawAlertsAbout(context, user.id, [REQUEST_ALERT_KIND]);
    return null;
  },
});

/** `user` is null for a contact. */
async function loadErasablePerson(
  context: Context,
  personId: string,
): Promise<{ profile: Profile; user: User | null }> {
  const { work } = context;
  const profile = await loadInOrganization(context, profiles, personId);
  if (profile.role === 'apiKey' || (await work.get(erasures, personId))) {
    throw new Refusal('notFound');
  }
  const user = await work.get(users, personId);
  if (user && !isErasable(user)) {
    throw new Refusal('deletionNotRequested');
  }
  return { profile, user };
}

/** The address of a contact who has since joined belongs to an active user, who must request the erasure. */
async function requireNoActiveAccount(
  context: Context,
  { email }: Contact,
): Promise<void> {
  const owner = email ? await findPersonByAddress(context, email) : null;
  if (owner?.type === 'user') {
    throw new Refusal('deletionNotRequested');
  }
}

const erasureHandler = handle(erasePerson, {
  reads: ({ personId }) => [
    [profiles, personId],
    [users, personId],
    [erasures, personId],
  ],
  async apply(context, { personId, includeTypedText }) {
    const { work, caller, now } = context;
    const { profile, user } = await loadErasablePerson(context, personId);
    const contact = await findContactOf(work, profile, user);
    const subject = await describeSubject(work, profile, user, contact);
    if (user) {
      await changeMembership(context, user, { active: false });
      await eraseAccount(context, user);
      await withdrawAlertsAbout(context, user.id, [REQUEST_ALERT_KIND]);
    }
    if (contact) {
      await requireNoActiveAccount(context, contact);
      await moveAddressKey(context, contact.id, contact.email, null);
      work.remove(contacts, contact.id);
    }
    for (const id of subject.ids) {
      work.merge(profiles, id, { displayName: '', active: false });
    }
    work.put(erasures, {
      id: personId,
      orgId: caller.orgId,
      requestedAt: user?.deletionRequestedAt ?? null,
      confirmedBy: caller.id,
      confirmedAt: now,
      completedAt: null,
    });
    queueErasureJob(context, {
      id: personId,
      subject,
      includeTypedText,
      cursor: SCAN_START,
    });
    return null;
  },
});

const ownAccountHandler = handleForNewcomer(deleteOwnAccount, {
  async apply(attempt) {
    // Safe before the commit: the next sign-in recreates the Auth user if the commit fails.
    await deleteAuthUsers(attempt.server, [attempt.user.id]);
    await eraseAccount(attempt, attempt.user);
    return null;
  },
});

export const erasureHandlers = [
  requestHandler,
  withdrawalHandler,
  erasureHandler,
  ownAccountHandler,
];
