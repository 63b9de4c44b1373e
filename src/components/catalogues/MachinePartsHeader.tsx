import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CART_ICON } from '@components/parts/partIcons';
import type { Machine } from '@models/machines/Machine';
import { glyphs, RowCard, RowCardGroup } from '@ui';
import { useCatalogueLinks } from '@viewmodels/catalogues/MachinePartsViewModel';
import { useCartLink } from '@viewmodels/orders/StoredCartViewModel';
import { CATALOGUE_ICONS } from './catalogueStyles';

/** The links above the orders of a machine's Parts tab. */
export default function MachinePartsHeader({
  machine,
}: {
  machine: Machine;
}): ReactElement {
  const { t } = useTranslation(['catalogues', 'orders']);
  const { openCatalogue, openEditor } = useCatalogueLinks(machine);
  const { lineCount, openCart } = useCartLink(machine.id);
  return (
    <RowCardGroup>
      {openCatalogue && (
        <RowCard
          testID="machine-catalogue"
          icon={CATALOGUE_ICONS.catalogue}
          title={t('title')}
          body={t('entryHint')}
          onPress={openCatalogue}
        />
      )}
      {!openCatalogue && openEditor && (
        <RowCard icon={glyphs.add} title={t('create')} onPress={openEditor} />
      )}
      <RowCard
        icon={CART_ICON}
        title={t('orders:cart.title')}
        body={
          lineCount > 0
            ? t('cartCount', { count: lineCount })
            : t('orders:cart.addByNumber')
        }
        onPress={openCart}
      />
    </RowCardGroup>
  );
}
