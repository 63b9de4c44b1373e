import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PartDialog from '@components/parts/PartDialog';
import { PART_ICON } from '@components/parts/partIcons';
import WorkOrderPartOrders from '@components/workOrders/WorkOrderPartOrders';
import WorkOrderSectionFrame, {
  type SectionProps,
} from '@components/workOrders/WorkOrderSectionFrame';
import { integerTextSchema } from '@models/maintenance/MaintenanceForms';
import type { Part } from '@models/parts/Part';
import {
  type PartUsage,
  WORK_ORDER_LIMITS,
} from '@models/workOrders/WorkOrder';
import {
  Button,
  EmptyState,
  glyphs,
  IconButton,
  PromptDialog,
  RowCard,
  Text,
} from '@ui';

export default function WorkOrderPartsScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  return <WorkOrderSectionFrame title={t('parts.title')} Content={PartsUsed} />;
}

function PartsUsed({
  workOrder,
  fieldWork: { canEdit, run },
}: SectionProps): ReactElement {
  const { t } = useTranslation(['workOrders', 'media']);
  const [isPicking, setIsPicking] = useState(false);
  const [edited, setEdited] = useState<PartUsage | null>(null);
  const { partsUsed } = workOrder;

  function editPickedPart({ id: partId, number, name }: Part): void {
    const existing = partsUsed.find(usage => usage.partId === partId);
    setEdited(existing ?? { partId, number, name, quantity: 1 });
  }

  function saveUsage(part: PartUsage): void {
    setEdited(null);
    void run({ kind: 'setPart', part });
  }

  return (
    <>
      {partsUsed.length === 0 && (
        <EmptyState icon={PART_ICON} title={t('parts.empty')} />
      )}
      {partsUsed.map(usage => (
        <RowCard
          key={usage.partId}
          icon={PART_ICON}
          title={`${usage.quantity} × ${usage.name}`}
          subtitle={usage.number}
          onPress={canEdit ? () => setEdited(usage) : undefined}
          trailing={
            canEdit && (
              <IconButton
                variant="danger"
                icon={glyphs.remove}
                label={t('media:remove', { name: usage.name })}
                onPress={() => saveUsage({ ...usage, quantity: 0 })}
              />
            )
          }
        />
      ))}
      {canEdit && (
        <>
          <Button
            icon={glyphs.add}
            label={t('parts.add')}
            onPress={() => setIsPicking(true)}
          />
          <Text variant="caption">{t('parts.stockHint')}</Text>
        </>
      )}
      <WorkOrderPartOrders workOrder={workOrder} canOrder={canEdit} />
      {isPicking && (
        <PartDialog
          onPick={editPickedPart}
          onClose={() => setIsPicking(false)}
        />
      )}
      {edited && (
        <QuantityDialog
          usage={edited}
          onSave={saveUsage}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}

function QuantityDialog({
  usage,
  onSave,
  onClose,
}: {
  usage: PartUsage;
  onSave(usage: PartUsage): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const [error, setError] = useState<string>();
  const limit = WORK_ORDER_LIMITS.partQuantity;

  function submitQuantity(text: string): void {
    const quantity = integerTextSchema.safeParse(text).data ?? 0;
    if (quantity >= 1 && quantity <= limit) {
      onSave({ ...usage, quantity });
    } else {
      setError(t('parts.quantityError', { limit }));
    }
  }

  return (
    <PromptDialog
      visible
      title={usage.name}
      message={usage.number}
      label={t('parts.quantity')}
      initialValue={String(usage.quantity)}
      input={{ inputMode: 'numeric', selectTextOnFocus: true }}
      confirmLabel={t('common:save')}
      error={error}
      onConfirm={submitQuantity}
      onClose={onClose}
    />
  );
}
