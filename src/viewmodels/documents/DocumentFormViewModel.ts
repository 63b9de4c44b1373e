import { useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  type DocumentAudience,
  documents,
  type ManualDocument,
  titleFromFileName,
} from '@models/manuals/Document';
import {
  addDocument,
  type DocumentFields,
  documentFieldsSchema,
  editDocument,
} from '@models/manuals/DocumentOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  type FileUpload,
  pickPdf,
  useFileUpload,
} from '@viewmodels/media/FileUploadViewModel';

export interface DocumentForm {
  /** Null for a new document. */
  edited: LiveRecord<ManualDocument> | null;
  control: Control<
    z.input<typeof documentFieldsSchema>,
    unknown,
    DocumentFields
  >;
  audience: DocumentAudience;
  modelIds: string[];
  upload: FileUpload;
  pickFile(): void;
  fileError: string | undefined;
  save(): void;
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
  goBack(): void;
}

export function useDocumentForm(): DocumentForm {
  const { t } = useTranslation('documents');
  const navigator = useNavigator();
  const { documentId, modelId } = useParams<'DocumentForm'>();
  const edited = useRecord(documents, documentId);
  const upload = useFileUpload(pickPdf);
  const adding = useOperation(addDocument);
  const editing = useOperation(editDocument);

  const { control, formState, handleSubmit, reset, setValue } = useSchemaForm(
    documentFieldsSchema,
    {
      title: '',
      modelIds: modelId ? [modelId] : [],
      audience: 'everyone',
      customerId: null,
      machineIds: [],
    },
  );
  const [audience, modelIds] = useWatch({
    control,
    name: ['audience', 'modelIds'],
  });
  const { dirtyFields, isSubmitted } = formState;
  const guard = useLeaveGuard(
    upload.file !== null || Object.keys(dirtyFields).length > 0,
  );

  useEffect(() => {
    if (edited.record) {
      reset(edited.record, { keepDirtyValues: true, keepErrors: true });
    }
  }, [edited.record, reset]);

  async function pickFile(): Promise<void> {
    const picked = await upload.pick();
    if (picked && !dirtyFields.title) {
      setValue('title', titleFromFileName(picked.name), {
        shouldValidate: true,
      });
    }
  }

  async function add(fields: DocumentFields): Promise<void> {
    const fileKey = await upload.send();
    const outcome = fileKey ? await adding.run({ ...fields, fileKey }) : null;
    if (outcome?.ok) {
      guard.leave(() => navigator.replace('Document', outcome.result));
    }
  }

  async function save(fields: DocumentFields): Promise<void> {
    if (!documentId) {
      await add(fields);
    } else if ((await editing.run({ ...fields, documentId })).ok) {
      guard.leave(navigator.goBack);
    }
  }

  return {
    edited: documentId ? edited : null,
    control,
    audience,
    modelIds,
    upload,
    pickFile,
    fileError:
      upload.pickError ??
      (isSubmitted && !upload.file ? t('form.noFile') : undefined),
    save: () => handleSubmit(save)(),
    busy: upload.busy || adding.busy || editing.busy,
    error: upload.sendError ?? adding.error ?? editing.error,
    guard,
    goBack: navigator.goBack,
  };
}
