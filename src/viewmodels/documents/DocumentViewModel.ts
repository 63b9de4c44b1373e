import { useState } from 'react';
import { mayRun } from '@models/common/Operation';
import { documents, type ManualDocument } from '@models/manuals/Document';
import {
  deleteDocument,
  dropReplacement,
  editDocument,
  replaceDocument,
  retryIndexing,
} from '@models/manuals/DocumentOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  type FileUpload,
  pickPdf,
  useFileUpload,
} from '@viewmodels/media/FileUploadViewModel';

interface Step {
  onPress(): void;
  busy: boolean;
}

interface Question {
  visible: boolean;
  busy: boolean;
  error: string | undefined;
  onConfirm(): void;
  onClose(): void;
}

export interface DocumentUpkeep {
  edit(): void;
  retry: Step;
  keepPublished: Step;
  upload: FileUpload;
  replacing: Question;
  askToDelete(): void;
  deleting: Question;
  error: string | undefined;
}

export interface DocumentDetail extends LiveRecord<ManualDocument> {
  /** Null for someone who may only read. */
  upkeep: DocumentUpkeep | null;
  open(): void;
  goBack(): void;
}

function useReplacing(documentId: string, upload: FileUpload): Question {
  const replacing = useOperation(replaceDocument);
  return {
    visible: upload.file !== null,
    busy: upload.busy || replacing.busy,
    error: upload.sendError ?? replacing.error,
    async onConfirm() {
      const fileKey = await upload.send();
      if (fileKey && (await replacing.run({ documentId, fileKey })).ok) {
        upload.giveUp();
      }
    },
    onClose() {
      upload.giveUp();
      replacing.clearError();
    },
  };
}

function useUpkeep(documentId: string): DocumentUpkeep {
  const navigator = useNavigator();
  const upload = useFileUpload(pickPdf);
  const retrying = useOperation(retryIndexing);
  const dropping = useOperation(dropReplacement);
  const deleting = useOperation(deleteDocument);
  const [isAskingToDelete, setAskingToDelete] = useState(false);
  return {
    edit: () => navigator.navigate('DocumentForm', { documentId }),
    retry: { onPress: () => retrying.run({ documentId }), busy: retrying.busy },
    keepPublished: {
      onPress: () => dropping.run({ documentId }),
      busy: dropping.busy,
    },
    upload,
    replacing: useReplacing(documentId, upload),
    askToDelete() {
      deleting.clearError();
      setAskingToDelete(true);
    },
    deleting: {
      visible: isAskingToDelete,
      busy: deleting.busy,
      error: deleting.error,
      async onConfirm() {
        if ((await deleting.run({ documentId })).ok) {
          setAskingToDelete(false);
          navigator.goBack();
        }
      },
      onClose: () => setAskingToDelete(false),
    },
    error: upload.pickError ?? retrying.error ?? dropping.error,
  };
}

export function useDocument(): DocumentDetail {
  const navigator = useNavigator();
  const { documentId } = useParams<'Document'>();
  const live = useRecord(documents, documentId);
  const upkeep = useUpkeep(documentId);
  const revision = live.record?.published?.number.toString();
  return {
    ...live,
    phase: upkeep.deleting.busy ? 'loading' : live.phase,
    upkeep: mayRun(useMember(), editDocument) ? upkeep : null,
    open: () => navigator.navigate('Viewer', { documentId, revision }),
    goBack: navigator.goBack,
  };
}
