import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PartSheet from '@components/parts/PartSheet';
import { type CatalogueItem, getItemName } from '@models/catalogues/Catalogue';
import { Button, Dialog, glyphs } from '@ui';

interface Props {
  machineId: string;
  item: CatalogueItem;
  onOpenTicket(title: string): void;
  onClose(): void;
}

export default function ItemSheetDialog({
  machineId,
  item,
  onOpenTicket,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['catalogues', 'machines']);
  const name = getItemName(item);
  return (
    <Dialog
      visible
      title={name}
      message={item.part ? null : t('noNumberHint')}
      onClose={onClose}
    >
      {item.part ? (
        <PartSheet
          machineId={machineId}
          partId={item.part.id}
          onAdded={onClose}
        />
      ) : (
        <Button
          icon={glyphs.ticket}
          label={t('machines:detail.newTicket')}
          onPress={() => onOpenTicket(t('enquiryTitle', { name }))}
        />
      )}
    </Dialog>
  );
}
