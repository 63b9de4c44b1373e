import { usersByName } from '@models/accounts/AccountQueries';
import { organizations } from '@models/accounts/Organization';
import { defineQuery } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import { nameKeyOf } from '@models/machines/Named';
import {
  cancelOrganizationDeletion,
  ORGANIZATION_DELETION_DAYS,
  scheduleOrganizationDeletion,
} from '@models/privacy/PrivacyOperations';
import { addEffect } from '@server/effects/effect';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { composeDeletionMail } from './deletionMail';

export const organizationsByDeletionResumeTime = defineQuery(organizations, {
  where: [],
  orderBy: 'deletionResumeAt',
});

/** Includes the caller, whose session someone else may be using, and ignores notification choices. */
async function mailAdmins(context: Context): Promise<void> {
  const { server, work, caller } = context;
  const admins = await work.query(
    usersByName({ orgId: caller.orgId, role: 'admin', active: true }),
  );
  for (const { email, language } of admins) {
    if (email) {
      const mail = composeDeletionMail(
        email,
        language,
        server.settings.APP_URL,
      );
      addEffect(context, { kind: 'mail', mail });
    }
  }
}

export const organizationDeletionHandlers = [
  handle(scheduleOrganizationDeletion, {
    async apply(context, { name }) {
      const organization = await loadOrganization(context);
      if (nameKeyOf(name) !== nameKeyOf(organization.name)) {
        throw new Refusal('wrongOrganizationName');
      }
      if (!organization.deletionDueAt) {
        const dueAt = context.now + ORGANIZATION_DELETION_DAYS * DAY;
        context.work.put(organizations, {
          ...organization,
          deletionDueAt: dueAt,
          deletionResumeAt: dueAt,
        });
        await mailAdmins(context);
      }
      return null;
    },
  }),

  handle(cancelOrganizationDeletion, {
    async apply(context) {
      const organization = await loadOrganization(context);
      if ((organization.deletionDueAt ?? Infinity) <= context.now) {
        throw new Refusal('organizationDeletionStarted');
      }
      context.work.put(organizations, {
        ...organization,
        deletionDueAt: null,
        deletionResumeAt: null,
      });
      return null;
    },
  }),
];

export const sweepOrganizationDeletions = (server: Server): Promise<void> =>
  forEachDue(server, organizationsByDeletionResumeTime, async ({ id }) => {
    // Imported on demand, to keep the list of all collections out of a cold start.
    const { deleteOrganization } = await import('./deleteOrganization');
    await deleteOrganization(server, id);
  });
