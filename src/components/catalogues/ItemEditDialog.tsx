import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PartSelect from '@components/parts/PartSelect';
import { getItemName } from '@models/catalogues/Catalogue';
import { CATALOGUE_LIMITS } from '@models/catalogues/CatalogueLimits';
import { Button, Dialog, glyphs, SwitchRow, TextField } from '@ui';
import {
  type ItemFormProps,
  useManualItemForm,
  useMatchForm,
} from '@viewmodels/catalogues/CatalogueItemViewModel';

/** Renders nothing unless the draft has an item with `itemId`. */
export default function ItemEditDialog({
  itemId,
  ...props
}: Omit<ItemFormProps, 'item'> & {
  itemId: string | null;
}): ReactElement | null {
  const item = props.draft.items.find(({ id }) => id === itemId);
  if (!item) {
    return null;
  }
  return item.kind === 'manual' ? (
    <ManualItemDialog {...props} item={item} />
  ) : (
    <MatchDialog {...props} item={item} />
  );
}

function MatchDialog(props: ItemFormProps): ReactElement {
  const { t } = useTranslation(['catalogues', 'common']);
  const { item, onClose } = props;
  const form = useMatchForm(props);
  const isAssembly = item.kind === 'assembly';
  return (
    <Dialog
      visible
      title={item.cadName ?? ''}
      message={item.cadNumber}
      error={form.error}
      action={{ label: t('common:save'), busy: form.busy, onPress: form.save }}
      onClose={onClose}
    >
      <PartSelect
        value={form.partId}
        hint={isAssembly ? t('item.assemblyHint') : undefined}
        onChange={part => form.setPartId(part.id)}
      />
      {form.partId !== null && (
        <Button
          variant="link"
          icon="link-variant-off"
          label={t('item.unmatch')}
          onPress={() => form.setPartId(null)}
        />
      )}
      <SwitchRow
        label={t('item.hide')}
        hint={t(isAssembly ? 'item.hideAssemblyHint' : 'item.hideHint')}
        value={form.isHidden}
        onChange={form.setIsHidden}
      />
    </Dialog>
  );
}

function ManualItemDialog(props: ItemFormProps): ReactElement {
  const { t } = useTranslation(['catalogues', 'common']);
  const { item, onClose } = props;
  const form = useManualItemForm(props);
  const limit = CATALOGUE_LIMITS.occurrenceCount;
  return (
    <Dialog
      visible
      title={getItemName(item)}
      message={item.part?.number}
      error={form.error}
      action={{
        label: t('common:save'),
        busy: form.busy,
        disabled: !form.isValid,
        onPress: form.save,
      }}
      onClose={onClose}
    >
      <TextField
        label={t('item.quantity')}
        inputMode="numeric"
        value={form.quantityText}
        error={form.isValid ? undefined : t('item.invalidQuantity', { limit })}
        onChangeText={form.setQuantityText}
      />
      {form.openHotspots && (
        <Button
          compact
          variant="outline"
          icon={glyphs.place}
          label={t('hotspots.title')}
          onPress={form.openHotspots}
        />
      )}
      <Button
        variant="link"
        icon={glyphs.remove}
        label={t('item.remove')}
        onPress={form.remove}
      />
    </Dialog>
  );
}
