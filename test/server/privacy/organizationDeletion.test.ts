import { beforeAll, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { users } from '@models/accounts/User';
import { DAY, HOUR, SECOND } from '@models/common/Time';
import {
  cancelOrganizationDeletion,
  scheduleOrganizationDeletion,
} from '@models/privacy/PrivacyOperations';
import { prepareRecord } from '@server/backup/prepareRecord';
import { pendingEffects } from '@server/effects/effect';
import { rateWindows } from '@server/pipeline/rateLimit';
import { sweepOrganizationDeletions } from '@server/privacy/organization/deletionHandlers';
import { signUp } from '../../../dev/sample/actors';
import {
  type FullWorkshop,
  openFullWorkshop,
  purgeDiscardedUploads,
} from '../../support/fullWorkshop';
import { openIsolatedWorkshop } from '../../support/maintenance';
import { loadRecord } from '../../support/orders';
import { searchDatabase } from '../../support/privacy';
import { getServerAt, listRecords } from '../../support/serviceMailbox';
import { openWorkshop, refusalOf } from '../../support/workshop';

const SCHEDULED_AT = Date.now();
const DUE_AT = SCHEDULED_AT + 7 * DAY;

const scheduleDeletion = ({ admin }, name = ' example machines') =>
  admin.run(scheduleOrganizationDeletion, { name }, { at: SCHEDULED_AT });

const sweepAt = (workshop, at: number) =>
  sweepOrganizationDeletions(getServerAt(workshop, at));

const loadOrganization = workshop =>
  loadRecord(workshop, organizations, workshop.orgId);

/** Omits rate windows, which hold only a count and expire. */
async function listDocumentPaths({ server: { db } }) {
  const collections = (await db.listCollections()).filter(
    ({ id }) => id !== rateWindows.name,
  );
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs.map(({ ref }) => ref.path))
    .sort();
}

async function openScheduledWorkshop() {
  const workshop = await openIsolatedWorkshop();
  await scheduleDeletion(workshop);
  return workshop;
}

describe('a deleted organisation that used every module', () => {
  let workshop: FullWorkshop;
  let otherOrganizationPaths: string[];

  beforeAll(async () => {
    workshop = await openFullWorkshop();
    const ownPaths = await listDocumentPaths(workshop);
    await openWorkshop(workshop.server);
    otherOrganizationPaths = (await listDocumentPaths(workshop)).filter(
      path => !ownPaths.includes(path),
    );
    await workshop.server.auth.createUser({ uid: workshop.admin.id });

    await scheduleDeletion(workshop);
    await sweepAt(workshop, DUE_AT);
    await purgeDiscardedUploads({
      ...workshop,
      server: getServerAt(workshop, DUE_AT),
    });
  });

  test("leaves only its users' blank documents, and other organisations", async () => {
    const { admin, agent, operator, other } = workshop;
    const userPaths = [admin, agent, operator, other.operator].map(
      ({ id }) => `${users.name}/${id}`,
    );

    expect(await listDocumentPaths(workshop)).toEqual(
      [...userPaths, ...otherOrganizationPaths].sort(),
    );
  });

  test('leaves nothing that names it or its last admin', async () => {
    const { orgId, admin } = workshop;
    const pathsWithOrgId = await searchDatabase(workshop, [orgId]);

    expect(await searchDatabase(workshop, [admin.email])).toEqual([]);
    // A rate window's id can contain `orgId`. It holds only a count, and expires.
    expect(
      pathsWithOrgId.filter(path => !path.startsWith(`${rateWindows.name}/`)),
    ).toEqual([]);
    expect(await loadRecord(workshop, users, admin.id)).toMatchObject({
      displayName: '',
      erasedAt: DUE_AT,
    });
  });

  test('leaves no sign-in or API key', async () => {
    const { server, admin, api } = workshop;

    await expect(server.auth.getUser(admin.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect((await api.get('/machines')).status).toBe(401);
    expect((await signUp(server, admin)).id).not.toBe(admin.id);
  });
});

test('a wrong name schedules nothing', async () => {
  const workshop = await openIsolatedWorkshop();

  expect(await refusalOf(scheduleDeletion(workshop, 'Example'))).toBe(
    'wrongOrganizationName',
  );
});

test('the admin who schedules it gets a mail too', async () => {
  const workshop = await openScheduledWorkshop();

  expect(await listRecords(workshop, pendingEffects)).toMatchObject([
    { task: { mail: { to: workshop.admin.email } } },
  ]);
});

test('nothing is deleted within 7 days, or after a cancellation', async () => {
  const workshop = await openScheduledWorkshop();

  await sweepAt(workshop, DUE_AT - 1);
  await workshop.admin.run(cancelOrganizationDeletion, {}, { at: DUE_AT - 1 });
  await sweepAt(workshop, DUE_AT);

  expect(await loadOrganization(workshop)).toMatchObject({
    deletionDueAt: null,
  });
});

test('it cannot be cancelled once it is due', async () => {
  const { admin } = await openScheduledWorkshop();

  expect(
    await refusalOf(admin.run(cancelOrganizationDeletion, {}, { at: DUE_AT })),
  ).toBe('organizationDeletionStarted');
});

test('a later sweep finishes a deletion that ran out of time', async () => {
  const workshop = await openScheduledWorkshop();
  let now = DUE_AT;
  await sweepOrganizationDeletions({
    ...workshop.server,
    now: () => (now += 3 * SECOND),
  });
  expect(await loadOrganization(workshop)).not.toBeNull();

  await sweepAt(workshop, DUE_AT + HOUR);

  expect(await listDocumentPaths(workshop)).toEqual(
    Array(4).fill(expect.stringMatching(/^users\//)),
  );
});

test('a backup holds no scheduled deletion', async () => {
  const organization = await loadOrganization(await openScheduledWorkshop());

  expect(prepareRecord(organizations, organization)).toMatchObject({
    deletionDueAt: null,
    deletionResumeAt: null,
  });
});
