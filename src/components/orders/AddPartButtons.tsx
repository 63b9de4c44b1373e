import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { CATALOGUE_ICONS } from '@components/catalogues/catalogueStyles';
import PartDialog from '@components/parts/PartDialog';
import { type Machine, SERIAL_LENGTH } from '@models/machines/Machine';
import { ORDER_LIMITS } from '@models/orders/Order';
import { Button, glyphs, layout, Notice, PromptDialog } from '@ui';
import { useCatalogueLinks } from '@viewmodels/catalogues/MachinePartsViewModel';
import { useAddPart } from '@viewmodels/orders/AddPartViewModel';

export default function AddPartButtons({
  machine,
}: {
  machine: Machine;
}): ReactElement {
  const { t } = useTranslation(['orders', 'parts']);
  const { canSearch, isDialogOpen, lookup, ...adding } = useAddPart(machine.id);
  const { openCatalogue } = useCatalogueLinks(machine);
  if (adding.isCartFull) {
    return (
      <Notice message={t('cart.full', { limit: ORDER_LIMITS.lineCount })} />
    );
  }
  return (
    <View style={layout.wrap}>
      {openCatalogue && (
        <Button
          compact
          variant="outline"
          icon={CATALOGUE_ICONS.catalogue}
          label={t('cart.openCatalogue')}
          onPress={openCatalogue}
          style={styles.button}
        />
      )}
      <Button
        compact
        variant="outline"
        icon={glyphs.add}
        label={t(canSearch ? 'parts:add' : 'cart.addByNumber')}
        onPress={adding.openDialog}
        style={styles.button}
      />
      {isDialogOpen && canSearch && (
        <PartDialog onPick={adding.addOffer} onClose={adding.closeDialog} />
      )}
      <PromptDialog
        visible={isDialogOpen && !canSearch}
        title={t('cart.addByNumber')}
        label={t('parts:number')}
        input={{
          autoCapitalize: 'characters',
          autoCorrect: false,
          maxLength: SERIAL_LENGTH,
        }}
        confirmLabel={t('cart.add')}
        busy={lookup.busy}
        error={lookup.error}
        onConfirm={lookup.run}
        onClose={adding.closeDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
