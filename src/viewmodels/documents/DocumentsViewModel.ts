import { mayRun } from '@models/common/Operation';
import {
  documentsByTitle,
  type ManualDocument,
} from '@models/manuals/Document';
import { addDocument } from '@models/manuals/DocumentOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface Documents {
  list: LiveList<ManualDocument>;
  modelId: string | undefined;
  filterBy(modelId?: string): void;
  open(document: ManualDocument): void;
  /** Null for someone who may only read. */
  upload: (() => void) | null;
  goBack(): void;
}

export function useDocuments(): Documents {
  const navigator = useNavigator();
  const member = useMember();
  const { modelId } = useParams<'Documents'>();
  return {
    list: useList(
      documentsByTitle({ orgId: member.orgId }, { containing: modelId }),
    ),
    modelId,
    filterBy: chosen => navigator.setParams({ modelId: chosen }),
    open: ({ id }) => navigator.navigate('Document', { documentId: id }),
    upload: mayRun(member, addDocument)
      ? () => navigator.navigate('DocumentForm', { modelId })
      : null,
    goBack: navigator.goBack,
  };
}
