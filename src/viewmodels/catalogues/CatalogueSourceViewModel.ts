import {
  type CadConversion,
  conversionsByModel,
} from '@models/catalogues/CadConversion';
import type { ModelRecord } from '@models/catalogues/Catalogue';
import { checkCadFileSize } from '@models/catalogues/CatalogueLimits';
import {
  cancelConversion,
  convertCadFile,
  setCataloguePicture,
} from '@models/catalogues/CatalogueOperations';
import type { LocalFile } from '@models/media/LocalFile';
import { filePicker } from '@services/device/filePicker';
import { mediaPicker } from '@services/device/mediaPicker';
import { useFirstRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  type FileUpload,
  useFileUpload,
} from '@viewmodels/media/FileUploadViewModel';

export interface SourceUpload {
  upload: FileUpload;
  error: string | undefined;
  pickAndSend(): Promise<void>;
  /** Resumes after an error. */
  send(): Promise<void>;
  cancel(): void;
}

export interface CatalogueSource {
  cad: SourceUpload;
  picture: SourceUpload;
  conversion: CadConversion | null;
  /** An upload or a conversion is in progress. */
  isBusy: boolean;
  cancellation: { run(): void; busy: boolean; error: string | undefined };
}

async function pickCadFile(): Promise<LocalFile[]> {
  const files = await filePicker.pickFiles({ pdfOnly: false, multiple: false });
  files.forEach(checkCadFileSize);
  return files;
}

const pickPicture = (): Promise<LocalFile[]> => mediaPicker.pickOne('photo');

function useSourceUpload(
  modelId: string,
  pickFiles: () => Promise<LocalFile[]>,
  operation: typeof setCataloguePicture,
): SourceUpload {
  const upload = useFileUpload(pickFiles);
  const command = useOperation(operation);

  async function send(): Promise<void> {
    command.clearError();
    const fileKey = await upload.send();
    if (fileKey && (await command.run({ modelId, fileKey })).ok) {
      upload.giveUp();
    }
  }

  return {
    upload,
    error: upload.pickError ?? upload.sendError ?? command.error,
    send,
    async pickAndSend() {
      if (await upload.pick()) {
        await send();
      }
    },
    cancel() {
      upload.giveUp();
      command.clearError();
    },
  };
}

export function useCatalogueSource({
  orgId,
  modelId,
}: ModelRecord): CatalogueSource {
  const cad = useSourceUpload(modelId, pickCadFile, convertCadFile);
  const picture = useSourceUpload(modelId, pickPicture, setCataloguePicture);
  const conversion = useFirstRecord(
    conversionsByModel({ orgId, modelId }),
  ).record;
  const cancellation = useOperation(cancelConversion);
  return {
    cad,
    picture,
    conversion,
    isBusy: Boolean(
      cad.upload.file ?? picture.upload.file ?? conversion?.jobId,
    ),
    cancellation: { ...cancellation, run: () => cancellation.run({ modelId }) },
  };
}
