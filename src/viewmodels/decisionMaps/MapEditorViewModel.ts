import { useMemo, useState } from 'react';
import type { InputOf } from '@models/common/Operation';
import { type MapDraft, mapDrafts } from '@models/decisionMaps/DecisionMap';
import {
  deleteMap,
  publishMap,
  renameMap,
  withdrawMap,
} from '@models/decisionMaps/MapOperations';
import {
  findMapProblems,
  type MapProblem,
} from '@models/decisionMaps/MapValidation';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  type NameEditor,
  useNameEditor,
} from '@viewmodels/common/DialogFormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

export interface RouteDraft extends LiveRecord<MapDraft> {
  /** Opens the form for a new node if `nodeId` is omitted. */
  openNode(nodeId?: string): void;
  goBack(): void;
}

/** The draft that the route names. */
export function useRouteDraft(): RouteDraft {
  const navigator = useNavigator();
  const { mapId } = useParams<'MapEditor'>();
  return {
    ...useRecord(mapDrafts, mapId),
    openNode: nodeId => navigator.navigate('MapNodeForm', { mapId, nodeId }),
    goBack: navigator.goBack,
  };
}

export interface MapEditor {
  problems: MapProblem[];
  showsProblems: boolean;
  hideProblems(): void;
  /** Shows the problems if there are any, and otherwise asks for confirmation. */
  requestPublication(): void;
  publication: Confirmation<InputOf<typeof publishMap>>;
  withdrawal: Confirmation<InputOf<typeof withdrawMap>>;
  deletion: Confirmation<InputOf<typeof deleteMap>>;
  renaming: NameEditor;
  openOverview(): void;
  openTrial(): void;
}

function useMapRenaming({ id: mapId, title }: MapDraft): NameEditor {
  const operation = useOperation(renameMap);
  const [previousTitle, setPreviousTitle] = useState(title);
  const editor = useNameEditor(title, {
    ...operation,
    run: ({ name }) => operation.run({ mapId, title: name, previousTitle }),
  });
  return {
    ...editor,
    open() {
      setPreviousTitle(title);
      editor.open();
    },
  };
}

export function useMapEditor(draft: MapDraft): MapEditor {
  const navigator = useNavigator();
  const { id: mapId, revision } = draft;
  const problems = useMemo(() => findMapProblems(draft), [draft]);
  const [showsProblems, setShowsProblems] = useState(false);
  const publication = useConfirmation(publishMap);
  return {
    problems,
    showsProblems,
    hideProblems: () => setShowsProblems(false),
    requestPublication: () =>
      problems.length > 0
        ? setShowsProblems(true)
        : publication.request({ mapId, revision }),
    publication,
    withdrawal: useConfirmation(withdrawMap),
    deletion: useConfirmation(deleteMap, navigator.goBack),
    renaming: useMapRenaming(draft),
    openOverview: () => navigator.navigate('MapOverview', { mapId }),
    openTrial: () => navigator.navigate('MapTrial', { mapId }),
  };
}
