import { useMemo } from 'react';
import {
  type CatalogueDraft,
  catalogueDraftsByModel,
  createEmptyDraft,
} from '@models/catalogues/Catalogue';
import { machineModels } from '@models/machines/MachineModel';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveRecord,
  useFirstRecord,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface DraftSource extends LiveRecord<CatalogueDraft> {
  modelName: string;
  goBack(): void;
}

/** The draft of the model that the route names. It is empty until the first edit. */
export function useCatalogueDraft(): DraftSource {
  const { modelId } = useParams<'CatalogueEditor'>();
  const { orgId } = useMember();
  const { goBack } = useNavigator();
  const model = useRecord(machineModels, modelId);
  const draft = useFirstRecord(catalogueDraftsByModel({ orgId, modelId }));
  const emptyDraft = useMemo(
    () => createEmptyDraft(orgId, modelId),
    [orgId, modelId],
  );
  const source =
    draft.phase === 'missing'
      ? { ...model, record: model.record && emptyDraft }
      : draft;
  return { ...source, modelName: model.record?.name ?? '', goBack };
}
