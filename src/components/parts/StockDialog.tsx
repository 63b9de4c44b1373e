import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOnHand, type Part } from '@models/parts/Part';
import { Dialog, FormText } from '@ui';
import {
  type StockAction,
  useStockForm,
} from '@viewmodels/parts/PartViewModel';

interface Props {
  action: StockAction;
  part: Part;
  onClose(): void;
}

export default function StockDialog({
  action,
  part,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['parts', 'common']);
  const { control, submit, busy, error } = useStockForm(
    action,
    part.id,
    onClose,
  );
  return (
    <Dialog
      visible
      title={t(`${action}.title`)}
      error={error}
      action={{ label: t('common:save'), onPress: submit, busy }}
      onClose={onClose}
    >
      <FormText
        autoFocus
        required
        control={control}
        name="quantity"
        inputMode="numeric"
        label={t(`${action}.quantity`)}
        hint={t(`${action}.hint`, { quantity: getOnHand(part) })}
      />
      <FormText control={control} name="note" label={t('note')} />
    </Dialog>
  );
}
