import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CatalogueBrowser from '@components/catalogues/CatalogueBrowser';
import { CATALOGUE_ICONS } from '@components/catalogues/catalogueStyles';
import ItemSheetDialog from '@components/catalogues/ItemSheetDialog';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import CartButton from '@components/orders/CartButton';
import { CART_ICON } from '@components/parts/partIcons';
import { refusalText } from '@i18n/messages';
import type { Machine } from '@models/machines/Machine';
import { BarFrame, Button, EmptyState, glyphs } from '@ui';
import {
  type CataloguePage,
  useCatalogueMachine,
  useCataloguePage,
} from '@viewmodels/catalogues/CatalogueViewModel';

export default function CatalogueScreen(): ReactElement {
  const { t } = useTranslation('catalogues');
  const source = useCatalogueMachine();
  return (
    <RecordGate source={source} title={t('title')}>
      {machine => <MachineCatalogue machine={machine} onBack={source.goBack} />}
    </RecordGate>
  );
}

function MachineCatalogue({
  machine,
  onBack,
}: {
  machine: Machine;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation('catalogues');
  const page = useCataloguePage(machine);
  return (
    <BarFrame
      body={page.catalogue.record ? 'fixed' : 'scroll'}
      fullWidth={!!page.catalogue.record?.view}
      title={t('title')}
      subtitle={machine.serial}
      onBack={onBack}
      banner={<ConnectionBanner />}
      actions={!page.barrier && <CartButton machineId={machine.id} />}
    >
      <Content {...page} />
      {page.sheetItem && (
        <ItemSheetDialog
          machineId={machine.id}
          item={page.sheetItem}
          onOpenTicket={page.openTicket}
          onClose={page.closeSheet}
        />
      )}
    </BarFrame>
  );
}

function Content({
  barrier,
  catalogue,
  openSheet,
}: CataloguePage): ReactElement {
  const { t, i18n } = useTranslation('catalogues');
  if (barrier) {
    const message = refusalText(i18n, { code: barrier, values: {} });
    return (
      <EmptyState icon={glyphs.locked} title={t('locked')} message={message} />
    );
  }
  if (catalogue.phase === 'missing') {
    return (
      <EmptyState
        icon={CATALOGUE_ICONS.catalogue}
        title={t('missing')}
        message={t('missingHint')}
      />
    );
  }
  if (!catalogue.record) {
    return <AbsentRecord {...catalogue} />;
  }
  return (
    <CatalogueBrowser
      content={catalogue.record}
      renderAction={item =>
        (item.part || item.kind === 'part') && (
          <Button
            compact
            variant={item.part ? 'primary' : 'outline'}
            icon={item.part ? CART_ICON : glyphs.ticket}
            label={t(item.part ? 'openSheet' : 'enquire')}
            onPress={() => openSheet(item)}
          />
        )
      }
    />
  );
}
