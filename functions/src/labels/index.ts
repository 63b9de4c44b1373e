import { Refusal } from '@models/common/Refusal';
import { buildLabelLink } from '@models/labels/LabelLink';
import { MAX_LABEL_SHEETS, printLabels } from '@models/labels/LabelOperations';
import { countLabelsPerSheet, LABEL_STOCKS } from '@models/labels/LabelStock';
import type { Machine } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { storeFile } from '@server/media/attachments';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { Subject } from '@server/pipeline/subject';
import type { Label } from './drawLabel';
import { selectMachines } from './selectMachines';

const buildLabel = async (
  { server, work }: Context,
  { id, serial, modelId }: Machine,
): Promise<Label> => ({
  link: buildLabelLink(server.settings.APP_URL, id),
  serial,
  model: (await work.get(machineModels, modelId))?.name ?? '',
});

const printHandler = handle(printLabels, {
  async apply(
    context,
    { selection, stockCode, skipCount, language, fromSerial },
  ) {
    const stock = LABEL_STOCKS[stockCode];
    const limit = MAX_LABEL_SHEETS * countLabelsPerSheet(stock) - skipCount;
    const [organization, { selected, nextSerial }] = await Promise.all([
      loadOrganization(context),
      selectMachines(context, selection, { fromSerial, limit }),
    ]);
    const [first] = selected;
    if (!first) {
      throw new Refusal('noMachinesToLabel');
    }
    // Imported on demand, to keep PDFKit and its fonts out of a cold start.
    const { renderLabelSheets } = await import('./renderLabelSheets');
    const bytes = await renderLabelSheets({
      labels: await Promise.all(
        selected.map(machine => buildLabel(context, machine)),
      ),
      organizationName: organization.name,
      stock,
      skipCount,
      language,
    });
    const file = {
      name: `labels-${first.serial.replace(/[^\p{L}\p{N}-]+/gu, '_')}.pdf`,
      contentType: 'application/pdf',
    };
    const key = await storeFile(context.server, context.caller, {
      ...file,
      bytes,
    });
    return {
      file: { ...file, key, size: bytes.length },
      labelCount: selected.length,
      nextSerial,
    };
  },
});

export const labels: Subject = { handlers: [printHandler] };
