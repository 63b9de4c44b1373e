import { randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { beginUpload } from '@models/media/MediaOperations';
import { PART_BYTES } from '@models/media/StoredFile';
import { openTicket } from '@models/tickets/TicketOperations';
import { hashBytes, type Upload, uploads } from '@server/media/upload';
import { connectDevice, until } from './headlessApp';
import { listRecords } from './serviceMailbox';
import { stack } from './stack';
import { eventsOf } from './tickets';
import { unreliableLink } from './unreliableLink';
import { openWorkshop, refusalOf, stored } from './workshop';

const PART_COUNT = 6;
/** Three parts are sent at once, so the server has acknowledged two when this one is read. */
const INTERRUPTED_PART = 4;

/** A device whose connection is cut in the middle of its first upload. */
async function createFixture() {
  const workshop = await openWorkshop();
  const link = await unreliableLink();
  const device = await connectDevice(workshop.operator, link);
  onTestFinished(() => device.disconnect().then(link.close));
  const key = randomUUID();
  const bytes = randomBytes(PART_COUNT * PART_BYTES - 17);
  const { readPart } = device.disk.files;
  const partsRead: number[] = [];
  let isArmed = true;
  vi.spyOn(device.disk.files, 'readPart').mockImplementation(
    (uri, start, end) => {
      const part = start / PART_BYTES;
      partsRead.push(part);
      if (part === INTERRUPTED_PART && isArmed) {
        isArmed = false;
        link.cut();
      }
      return readPart(uri, start, end);
    },
  );

  async function expectIntactFile() {
    const response = await fetch(await device.media.getUrl(key));
    const downloaded = Buffer.from(await response.arrayBuffer());
    expect(hashBytes(downloaded)).toBe(hashBytes(bytes));
  }

  const file = device.disk.pick('ram.mp4', 'video/mp4', bytes);
  return { workshop, link, device, key, file, partsRead, expectIntactFile };
}

/** Defines the tests for a stack whose uploads go to `store`. */
export function testInterruptedUploads(store: Upload['store']) {
  test('an interrupted upload tells the user that the server is unreachable', async () => {
    const { device, key, file } = await createFixture();
    expect(await refusalOf(device.media.put(key, file))).toBe('unreachable');
  });

  test('a resumed upload sends no acknowledged part again', async () => {
    const { device, link, key, file, partsRead, expectIntactFile } =
      await createFixture();
    await refusalOf(device.media.put(key, file));
    const { partDigests } = (await stored(uploads, key))!;
    const storedParts = range(PART_COUNT).filter(part => partDigests[part]);
    partsRead.length = 0;

    link.mend();
    await device.media.put(key, file);

    expect(storedParts.length).toBeGreaterThanOrEqual(2);
    expect(partsRead.filter(part => storedParts.includes(part))).toEqual([]);
    await expectIntactFile();
  });

  test('a queued ticket whose upload was interrupted arrives once, with its file', async () => {
    const { workshop, device, link, key, file, expectIntactFile } =
      await createFixture();
    const put = vi.spyOn(device.media, 'put');
    const app = await device.launch();
    const { outbox, unsent } = app.sessions.latest!;
    const ticketId = randomUUID();
    await outbox.add(openTicket, {
      id: randomUUID(),
      lane: ticketId,
      payload: {
        ticketId,
        machineId: workshop.machineId,
        title: 'Ram stops halfway',
        attachmentKeys: [key],
      },
      files: [await unsent.keepFile({ key, ...file })],
    });
    await vi.waitUntil(() => put.mock.settledResults[0]?.type === 'rejected', {
      timeout: 60_000,
    });
    expect(app.store.getState().outbox.unsent).toMatchObject([
      { refusal: null },
    ]);

    link.mend();
    await until(app.store, state => state.outbox.unsent.length === 0);
    await app.sessions.close();

    expect(await eventsOf(ticketId)).toMatchObject([{ kind: 'ticket.opened' }]);
    expect(await listRecords(workshop, uploads)).toMatchObject([
      { id: key, store, holder: { id: ticketId } },
    ]);
    await expectIntactFile();
  });

  test('a part whose request ends halfway is not stored', async () => {
    const { workshop, device, key, file, expectIntactFile } =
      await createFixture();
    vi.mocked(device.disk.files.readPart).mockRestore();
    const { path } = await workshop.operator.run(beginUpload, { key, ...file });
    const truncated = request(`${stack().functionsUrl}${path}/0`, {
      method: 'PUT',
      headers: {
        'Content-Length': PART_BYTES,
        'Content-Type': 'application/octet-stream',
      },
    });
    truncated.write(Buffer.alloc(PART_BYTES / 2), () => truncated.destroy());
    await new Promise(resolve => truncated.on('error', resolve));

    await device.media.put(key, file);
    await expectIntactFile();
  });
}
