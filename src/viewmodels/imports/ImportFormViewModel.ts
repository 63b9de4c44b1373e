import { useState } from 'react';
import { checkImportFileSize } from '@models/imports/ImportLimits';
import { startImport } from '@models/imports/ImportOperations';
import { IMPORT_KINDS, type ImportKind } from '@models/imports/ImportOptions';
import type { LocalFile } from '@models/media/LocalFile';
import { STOCK_MODULES } from '@models/parts/Part';
import { useNavigator, useParams } from '@navigation/hooks';
import { filePicker } from '@services/device/filePicker';
import {
  type LeaveGuard,
  useLeaveGuard,
} from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useOrganization } from '@viewmodels/common/SessionViewModel';
import {
  type FileUpload,
  useFileUpload,
} from '@viewmodels/media/FileUploadViewModel';
import {
  type ImportOptionsEditor,
  useImportOptions,
} from './ImportOptionsViewModel';

export interface ImportForm {
  kind: ImportKind;
  availableKinds: readonly ImportKind[];
  selectKind(kind: ImportKind): void;
  upload: FileUpload;
  chooseFile(): void;
  retryUpload(): void;
  editor: ImportOptionsEditor;
  canSubmit: boolean;
  submit(): void;
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
  goBack(): void;
}

/** Does not filter by type, because Android's providers report CSV under many content types. */
async function pickTableFiles(): Promise<LocalFile[]> {
  const files = await filePicker.pickFiles({ pdfOnly: false, multiple: false });
  files.forEach(checkImportFileSize);
  return files;
}

export function useImportForm(): ImportForm {
  const navigator = useNavigator();
  const params = useParams<'ImportForm'>();
  const enabledModules = useOrganization()?.enabledModules;
  const hasParts = STOCK_MODULES.some(module =>
    enabledModules?.includes(module),
  );
  const [kind, setKind] = useState<ImportKind>(
    params.kind === 'parts' ? 'parts' : 'machines',
  );
  const [fileKey, setFileKey] = useState<string | null>(null);
  const upload = useFileUpload(pickTableFiles);
  const editor = useImportOptions(kind, fileKey);
  const { run, busy, error } = useOperation(startImport);
  const guard = useLeaveGuard(editor.preview !== null);

  async function uploadFile(): Promise<void> {
    const key = await upload.send();
    if (key) {
      setFileKey(key);
    }
  }

  return {
    kind,
    availableKinds: hasParts ? IMPORT_KINDS : ['machines'],
    selectKind(selected) {
      setKind(selected);
      editor.resetOptions();
    },
    upload,
    async chooseFile() {
      if (await upload.pick()) {
        setFileKey(null);
        editor.resetOptions();
        await uploadFile();
      }
    },
    retryUpload: uploadFile,
    editor,
    canSubmit: editor.isComplete && editor.request.phase === 'ready',
    async submit() {
      const outcome = fileKey
        ? await run({ kind, fileKey, options: editor.options })
        : null;
      if (outcome?.ok) {
        guard.leave(() => navigator.replace('Import', outcome.result));
      }
    },
    busy,
    error,
    guard,
    goBack: navigator.goBack,
  };
}
