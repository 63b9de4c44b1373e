import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import RecordGate from '@components/common/RecordGate';
import NodeFormFields from '@components/decisionMaps/NodeFormFields';
import RivalNotice from '@components/plans/RivalNotice';
import type { MapDraft } from '@models/decisionMaps/DecisionMap';
import { ConfirmDialog, FormFrame, glyphs, IconButton, Notice } from '@ui';
import { useRouteDraft } from '@viewmodels/decisionMaps/MapEditorViewModel';
import { useMapNodeForm } from '@viewmodels/decisionMaps/MapNodeFormViewModel';

export default function MapNodeFormScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const source = useRouteDraft();
  return (
    <RecordGate source={source} title={t('editor.title')}>
      {draft => <FormPage draft={draft} onBack={source.goBack} />}
    </RecordGate>
  );
}

function FormPage({
  draft,
  onBack,
}: {
  draft: MapDraft;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation(['decisionMaps', 'common']);
  const form = useMapNodeForm(draft);
  const { nodeId, requestDeletion } = form;
  return (
    <FormFrame
      title={nodeId ? t('step', { number: nodeId }) : t('editor.addStep')}
      subtitle={draft.title}
      onBack={onBack}
      banner={<ConnectionBanner />}
      actions={
        requestDeletion && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('node.delete')}
            onPress={requestDeletion}
          />
        )
      }
      error={form.error}
      submit={{
        label: t('common:save'),
        busy: form.busy,
        onPress: form.submitForm,
      }}
    >
      <NodeFormFields draft={draft} form={form} />
      {form.isDeleted && <Notice tone="warning" message={t('node.deleted')} />}
      <RivalNotice rival={form.conflict} />
      <ConfirmDialog
        {...form.deletionDialog}
        destructive
        title={t('node.deleteTitle')}
        message={t('node.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}
