import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { changeMemberRole } from '@models/accounts/MemberOperations';
import { DAY } from '@models/common/Time';
import { linkToMedia } from '@models/media/MediaOperations';
import { PART_BYTES } from '@models/media/StoredFile';
import { DATA_EXPORT_LIMITS, dataExports } from '@models/privacy/DataExport';
import { requestDataExport } from '@models/privacy/PrivacyOperations';
import { storeFile } from '@server/media/attachments';
import { bringIn } from '../../../dev/sample/actors';
import { MAILBOX_PASSWORD } from '../../support/smtpListener';
import {
  createFastClockServer,
  drainEffects,
  exportData,
  listExportedRecords,
} from '../../support/privacy';
import { listRecords, openMailWorkshop } from '../../support/serviceMailbox';
import { note, raise, reply } from '../../support/tickets';
import { openWorkshop, person, refusalOf } from '../../support/workshop';

const PHOTO = randomBytes(2.5 * PART_BYTES);

const storePhoto = ({ server }, user, name: string, bytes = PHOTO) =>
  storeFile(server, user, { name, contentType: 'image/jpeg', bytes });

async function openWorkshopWithThread() {
  const workshop = await openMailWorkshop();
  const { agent, operator, machineId, other } = workshop;
  const photoKey = await storePhoto(workshop, operator, '../../leak.jpg');
  const ticketId = await raise(operator, machineId, {
    attachmentKeys: [photoKey],
  });
  await reply(operator, ticketId, 'Oil drips from the ram.');
  const quote = Buffer.from('Internal price');
  await note(agent, ticketId, 'Out of warranty.', {
    attachmentKeys: [await storePhoto(workshop, agent, 'quote.jpg', quote)],
  });
  await raise(other.operator, other.machineId, { title: 'South fault' });
  return { ...workshop, photoKey };
}

const listFilePaths = ({ entries }) =>
  Object.keys(entries).filter(path => path.startsWith('files/'));

describe("a user's export", () => {
  let workshop;
  let exported;

  beforeAll(async () => {
    workshop = await openWorkshopWithThread();
    exported = await exportData(workshop, workshop.operator, 'user');
  });

  test.each([
    ['users', { displayName: 'North Operator' }],
    ['identities', { kind: 'email' }],
    ['tickets', { title: 'Ram stops halfway' }],
    ['ticketMessages', { body: 'Oil drips from the ram.' }],
  ])('holds their own record in %s, and no other', (name, expected) => {
    expect(listExportedRecords(exported.entries, name)).toMatchObject([
      expected,
    ]);
  });

  test('holds their attachment, byte for byte', () => {
    const [path] = listFilePaths(exported);

    expect(exported.entries[path].equals(PHOTO)).toBe(true);
  });

  test("keeps a file's name from leaving its directory", () => {
    expect(listFilePaths(exported)).toEqual([
      expect.stringMatching(`^files/${workshop.photoKey}/[^/\\\\]*leak.jpg$`),
    ]);
  });

  test('can be downloaded by them alone', async () => {
    const [{ key }] = exported.volumes;

    const refusals = await Promise.all(
      [workshop.operator, workshop.admin].map(user =>
        refusalOf(user.run(linkToMedia, { key })),
      ),
    );

    expect(refusals).toEqual([null, 'notFound']);
  });

  test('expires', async () => {
    const [{ key }] = exported.volumes;
    const at = Date.now() + DATA_EXPORT_LIMITS.retentionDays * DAY;

    expect(
      await refusalOf(workshop.operator.run(linkToMedia, { key }, { at })),
    ).toBe('notFound');
  });

  test('omits the notes and files that a former agent may no longer read', async () => {
    const { admin, agent, customerId } = workshop;
    await admin.run(changeMemberRole, {
      userId: agent.id,
      role: 'customer',
      customerId,
    });

    const { text } = await exportData(workshop, agent, 'user');

    expect(text).toContain(agent.email);
    expect(text).not.toMatch(/Out of warranty|Internal price/);
  });
});

describe("an organisation's export", () => {
  let workshop;
  let stranger;
  let exported;

  beforeAll(async () => {
    workshop = await openWorkshopWithThread();
    stranger = await openWorkshop(workshop.server);
    exported = await exportData(workshop, workshop.admin, 'organization');
  });

  test.each([
    ['organizations', 1],
    ['users', 4],
    ['machines', 2],
    ['tickets', 2],
    ['ticketMessages', 2],
  ])('holds all its %s', (name, count) => {
    expect(listExportedRecords(exported.entries, name)).toHaveLength(count);
  });

  test('holds every attachment', () => {
    expect(listFilePaths(exported)).toHaveLength(2);
  });

  test('names its format', () => {
    expect(JSON.parse(exported.entries['export-1.json'])).toMatchObject({
      format: 'serialwright-data',
      version: 1,
      isLastVolume: true,
    });
  });

  test('holds nothing of another organisation', () => {
    expect(exported.text).not.toContain(stranger.orgId);
  });

  test("does not hold the mailbox's password", () => {
    expect(exported.text).not.toContain(MAILBOX_PASSWORD);
  });

  test('has the same records and files when it is split into volumes', async () => {
    const split = await exportData(
      workshop,
      workshop.admin,
      'organization',
      createFastClockServer(workshop),
    );

    expect(split.volumes.length).toBeGreaterThan(1);
    expect(listFilePaths(split)).toEqual(listFilePaths(exported));
    expect(listExportedRecords(split.entries, 'historyEvents')).toEqual(
      listExportedRecords(exported.entries, 'historyEvents'),
    );
  });

  test.each(['agent', 'operator'])('is refused to the %s', async user => {
    expect(
      await refusalOf(
        workshop[user].run(requestDataExport, { scope: 'organization' }),
      ),
    ).toBe('forbidden');
  });
});

describe('an admin who becomes an agent', () => {
  async function openWorkshopWithDeputy() {
    const workshop = await openMailWorkshop();
    const { server, admin } = workshop;
    const deputy = await bringIn(server, admin, person('Deputy Lead'), 'admin');
    const demoteDeputy = () =>
      admin.run(changeMemberRole, {
        userId: deputy.id,
        role: 'agent',
        customerId: null,
      });
    return { workshop, deputy, demoteDeputy };
  }

  test("can no longer download the organisation's export", async () => {
    const { workshop, deputy, demoteDeputy } = await openWorkshopWithDeputy();
    const { volumes } = await exportData(workshop, deputy, 'organization');

    await demoteDeputy();

    expect(
      await refusalOf(deputy.run(linkToMedia, { key: volumes[0].key })),
    ).toBe('notFound');
  });

  test('loses an export that is still pending', async () => {
    const { workshop, deputy, demoteDeputy } = await openWorkshopWithDeputy();
    await deputy.run(requestDataExport, { scope: 'organization' });
    await demoteDeputy();

    await drainEffects(workshop, 'dataExport');

    expect(await listRecords(workshop, dataExports)).toEqual([]);
  });
});

test('exports past the daily limit are refused', async () => {
  const { operator } = await openMailWorkshop();
  const at = Date.now();
  const requestExport = () =>
    operator.run(requestDataExport, { scope: 'user' }, { at });
  for (let count = 0; count < DATA_EXPORT_LIMITS.perDay; count++) {
    await requestExport();
  }

  expect(await refusalOf(requestExport())).toBe('tooManyExports');
});
