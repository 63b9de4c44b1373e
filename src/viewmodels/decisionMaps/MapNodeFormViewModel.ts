import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftNode, MapDraft } from '@models/decisionMaps/DecisionMap';
import {
  deleteMapNode,
  NEW_NODE,
  nodeFormSchema,
  type NodeFormValues,
  type NodeKind,
  saveMapNode,
} from '@models/decisionMaps/MapOperations';
import type { StoredFile } from '@models/media/StoredFile';
import { useNavigator, useParams } from '@navigation/hooks';
import { mediaPicker } from '@services/device/mediaPicker';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import {
  type FileUpload,
  useFileUpload,
} from '@viewmodels/media/FileUploadViewModel';
import {
  type RivalEdit,
  useRevisedSave,
} from '@viewmodels/plans/RevisionViewModel';

export interface MapNodeForm {
  nodeId: string | undefined;
  control: Control<NodeFormValues>;
  kind: NodeKind;
  /** The saved image. A file in `upload` replaces it. */
  image: StoredFile | undefined;
  upload: FileUpload;
  removeImage(): void;
  /** A colleague has deleted the node. Saving restores it. */
  isDeleted: boolean;
  conflict: RivalEdit | null;
  submitForm(): void;
  busy: boolean;
  error: string | undefined;
  /** Null for a new node and for the start node. */
  requestDeletion: (() => void) | null;
  deletionDialog: Confirmation<unknown>['dialog'];
  guard: LeaveGuard;
}

const toFormValues = (
  node: DraftNode | null,
  defaultLabels: string[],
): NodeFormValues => ({
  kind: node?.outcome ?? 'question',
  text: node?.text ?? '',
  options: node?.options.length
    ? node.options
    : defaultLabels.map(label => ({ label, nextId: NEW_NODE })),
  partId: node?.part?.id ?? null,
  imageKey: node?.image?.key ?? null,
  makeStart: false,
});

export function useMapNodeForm(draft: MapDraft): MapNodeForm {
  const { t } = useTranslation('decisionMaps');
  const navigator = useNavigator();
  const { mapId, nodeId } = useParams<'MapNodeForm'>();
  const node = draft.nodes.find(({ id }) => id === nodeId) ?? null;
  const storedValues = toFormValues(node, [t('node.yes'), t('node.no')]);
  const { control, formState, handleSubmit, reset, setValue } = useSchemaForm(
    nodeFormSchema,
    storedValues,
  );
  const [kind, imageKey] = useWatch({ control, name: ['kind', 'imageKey'] });
  const upload = useFileUpload(() => mediaPicker.pickOne('photo'));
  const hasChanges = formState.isDirty || upload.file !== null;
  const guard = useLeaveGuard(hasChanges);
  const leaveForm = (): void => guard.leave(navigator.goBack);
  const save = useRevisedSave(saveMapNode, node, {
    isTouched: hasChanges,
    startOver() {
      if (node) {
        reset(storedValues);
        upload.giveUp();
      }
    },
  });
  const deletion = useConfirmation(deleteMapNode, leaveForm);

  async function saveValues(values: NodeFormValues): Promise<void> {
    const uploadedKey = await upload.send();
    if (upload.file && !uploadedKey) {
      return;
    }
    const outcome = await save.run({
      ...values,
      imageKey: uploadedKey ?? values.imageKey,
      mapId,
      nodeId: nodeId ?? null,
      revision: save.revision,
    });
    if (outcome.ok) {
      leaveForm();
    }
  }

  return {
    nodeId,
    control,
    kind,
    image: draft.images.find(({ key }) => key === imageKey),
    upload,
    removeImage() {
      upload.giveUp();
      setValue('imageKey', null, { shouldDirty: true });
    },
    isDeleted: !!nodeId && !node && !deletion.pending,
    conflict: node && save.rival,
    submitForm() {
      if (kind !== 'question') {
        // The options are hidden, so an error in them could not be shown.
        setValue('options', storedValues.options);
      }
      void handleSubmit(saveValues)();
    },
    busy: upload.busy || save.busy,
    error: upload.sendError ?? save.error,
    requestDeletion:
      node && node.id !== draft.startId
        ? () =>
            deletion.request({
              mapId,
              nodeId: node.id,
              revision: node.revision,
            })
        : null,
    deletionDialog: deletion.dialog,
    guard,
  };
}
