import { buffer } from 'node:stream/consumers';
import pMap from 'p-map';
import { profiles } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import type { StoredFile } from '@models/media/StoredFile';
import { formatWorkOrderNumber } from '@models/workOrders/WorkOrder';
import { createServiceReport } from '@models/workOrders/WorkOrderOperations';
import { loadExportLabels } from '@server/history/exportLabels';
import { requireModule } from '@server/machines/loadMachine';
import { storeFile } from '@server/media/attachments';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { loadWorkOrder } from '../workOrderRecords';
import type { ReportFile } from './serviceReport';

const MAX_PHOTO_BYTES = 3 * 2 ** 20;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8]);

/** Only JPEG is embedded: PDFKit copies it undecoded, but would inflate a PNG of any size. */
async function loadReportFile(
  { server, work }: Context,
  { key, name, contentType, size }: StoredFile,
): Promise<ReportFile> {
  const isEmbeddable = contentType === 'image/jpeg' && size <= MAX_PHOTO_BYTES;
  const upload = isEmbeddable ? await work.get(uploads, key) : null;
  const bytes = upload && (await buffer(readBytes(server, upload)));
  const isJpeg = bytes
    ?.subarray(0, JPEG_SIGNATURE.length)
    .equals(JPEG_SIGNATURE);
  return { name, jpeg: isJpeg ? bytes : null };
}

export const serviceReportHandler = handle(createServiceReport, {
  async apply(context, { language, ...reference }) {
    const { machine, workOrder } = await loadWorkOrder(context, reference);
    await requireModule(context, machine, 'maintenance');
    if (!workOrder.signedBy) {
      throw new Refusal('workOrderNotDone');
    }
    // Imported on demand, to keep PDFKit and its fonts out of a cold start.
    const [{ renderServiceReport }, labels, signer, files] = await Promise.all([
      import('./renderServiceReport'),
      loadExportLabels(context, machine, []),
      context.work.get(profiles, workOrder.signedBy),
      pMap(workOrder.files, file => loadReportFile(context, file), {
        concurrency: 4,
      }),
    ]);
    const bytes = await renderServiceReport({
      workOrder,
      serial: machine.serial,
      labels,
      signerName: signer?.displayName ?? null,
      files,
      language,
    });
    const file = {
      name: `service-report-${formatWorkOrderNumber(workOrder.number)}.pdf`,
      contentType: 'application/pdf',
    };
    const key = await storeFile(context.server, context.caller, {
      ...file,
      bytes,
    });
    return { ...file, key, size: bytes.length };
  },
});
