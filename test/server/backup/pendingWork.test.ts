import { beforeAll, describe, expect, test, vi } from 'vitest';
import { alerts } from '@models/alerts/Alert';
import { HOUR } from '@models/common/Time';
import { webhookDeliveries } from '@models/erp/WebhookDelivery';
import { importRuns } from '@models/imports/ImportRun';
import { documents } from '@models/manuals/Document';
import { erasures } from '@models/privacy/Erasure';
import { deliverDueAlerts } from '@server/alerts/deliverySweep';
import { pendingEffects } from '@server/effects/effect';
import { processImportJob } from '@server/imports/processImportJob';
import { sweepImports } from '@server/imports/sweepImports';
import { addSampleImport } from '../../../dev/sample/sampleImport';
import { copyOrganization, openEmptyServer } from '../../support/backup';
import { connectErp } from '../../support/erp';
import { composeMail } from '../../support/mailSamples';
import { runIndexJobs, submitManual } from '../../support/manuals';
import { confirmErasure, drainEffects } from '../../support/privacy';
import {
  getServerAt,
  listRecords,
  listTickets,
  openMailWorkshop,
  receiveSource,
} from '../../support/serviceMailbox';
import { raise, reply } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

describe('with a mail, a webhook and an alert pending at the backup', () => {
  let source: Buffer;
  let restored;

  beforeAll(async () => {
    const workshop = await openMailWorkshop();
    const { agent, operator, contact, machineId } = workshop;
    (await connectErp(workshop)).stop();
    source = await composeMail({ from: contact.email, text: 'It stops.' });
    await receiveSource(workshop, source);
    await reply(agent, await raise(operator, machineId), 'Check the oil.');

    const effects = await listRecords(workshop, pendingEffects);
    expect(effects.map(({ task }) => task.kind)).toEqual(
      expect.arrayContaining(['ticketMail', 'webhook']),
    );
    expect(await listRecords(workshop, alerts)).toContainEqual(
      expect.objectContaining({ deliverAt: expect.any(Number) }),
    );
    restored = await copyOrganization(workshop);
  });

  test('nothing is queued for sending', async () => {
    await deliverDueAlerts(getServerAt(restored, Date.now() + HOUR));
    expect(await listRecords(restored, pendingEffects)).toEqual([]);
  });

  test('the webhooks are listed as failed, for an admin to resend', async () => {
    const deliveries = await listRecords(restored, webhookDeliveries);
    const states = new Set(deliveries.map(({ state }) => state));
    expect(states).toEqual(new Set(['failed']));
  });

  test('a mail that was imported before the backup is not imported again', async () => {
    await receiveSource(restored, source);
    expect(await listTickets(restored)).toHaveLength(2);
  });
});

test('a running erasure completes without a second confirmation mail', async () => {
  const workshop = await openWorkshop(openEmptyServer());
  await confirmErasure(workshop, workshop.operator);
  const mailer = { send: vi.fn(async () => {}) };
  const restored = await copyOrganization(
    workshop,
    openEmptyServer({ mailer }),
  );
  await drainEffects(restored, 'erasure');

  expect(await listRecords(restored, erasures)).toMatchObject([
    { completedAt: expect.any(Number) },
  ]);
  expect(mailer.send).not.toHaveBeenCalled();
});

test('a manual that awaited indexing is indexed', async () => {
  const workshop = await openWorkshop(openEmptyServer());
  await submitManual(workshop, ['Tighten the flange bolts to 45 Nm.']);
  const restored = await copyOrganization(workshop);
  await runIndexJobs(restored.server);

  expect(await listRecords(restored, documents)).toMatchObject([
    { indexState: 'indexed' },
  ]);
});

test('a running import is resumed by the sweep', async () => {
  const workshop = await openWorkshop(openEmptyServer());
  await addSampleImport(workshop.server, workshop.admin);
  const restored = await copyOrganization(workshop);
  await sweepImports(getServerAt(restored, Date.now() + HOUR));
  const [{ jobId }] = await listRecords(restored, importRuns);
  await processImportJob(restored.server, jobId);

  expect(await listRecords(restored, importRuns)).toMatchObject([
    { state: 'done' },
  ]);
});
