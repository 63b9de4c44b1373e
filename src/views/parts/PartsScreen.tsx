import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { IMPORT_ICON } from '@components/imports/importIcons';
import { PART_ICON } from '@components/parts/partIcons';
import { BackorderPill, StockPill } from '@components/parts/StockPills';
import { type Part, PART_LIMITS } from '@models/parts/Part';
import {
  glyphs,
  IconButton,
  ListFrame,
  PagedList,
  SearchField,
  StripCard,
  type Tone,
} from '@ui';
import { usePartsPage } from '@viewmodels/parts/PartsViewModel';
import { usePriceFormat } from '@viewmodels/parts/PriceViewModel';

function getStockTone({ stock, backordered }: Part): Tone {
  if (backordered > 0) {
    return 'warning';
  }
  return stock > 0 ? 'success' : 'neutral';
}

export default function PartsScreen(): ReactElement {
  const { t } = useTranslation(['parts', 'imports']);
  const formatPrice = usePriceFormat();
  const page = usePartsPage();
  const addAction = {
    icon: glyphs.add,
    label: t('add'),
    onPress: page.addPart,
  };
  const importAction =
    page.importParts &&
    ({
      icon: IMPORT_ICON,
      label: t('imports:formTitle.parts'),
      onPress: page.importParts,
    } as const);
  const noParts = {
    icon: PART_ICON,
    title: t('empty'),
    message: t('emptyHint'),
    action: addAction,
    secondaryAction: importAction,
  };
  const noMatch = {
    icon: glyphs.search,
    title: t('noMatch'),
    message: t('noMatchHint'),
  };
  return (
    <ListFrame
      body="list"
      title={t('title')}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
      actions={
        <>
          {importAction && <IconButton variant="onHeader" {...importAction} />}
          <IconButton variant="onHeader" {...addAction} />
        </>
      }
      summary={
        <SearchField
          label={t('search')}
          maxLength={PART_LIMITS.nameLength}
          value={page.text}
          onChangeText={page.setText}
        />
      }
    >
      <PagedList
        list={page.matches}
        keyOf={({ id }) => id}
        renderItem={part => (
          <StripCard
            testID="part-card"
            id={part.number}
            tone={getStockTone(part)}
            title={part.name}
            subtitle={formatPrice(part)}
            badge={
              part.backordered > 0 ? (
                <BackorderPill quantity={part.backordered} />
              ) : (
                <StockPill stock={part.stock} />
              )
            }
            onPress={() => page.openPart(part)}
          />
        )}
        empty={page.text ? noMatch : noParts}
      />
    </ListFrame>
  );
}
