import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ActionPair from '@components/machines/ActionPair';
import MovementCard from '@components/parts/MovementCard';
import {
  BACKORDER_ICON,
  ORDER_ICON,
  PRICE_ICON,
  STOCK_ICON,
} from '@components/parts/partIcons';
import StockDialog from '@components/parts/StockDialog';
import { useFormats } from '@i18n/formats';
import type { Part } from '@models/parts/Part';
import {
  DetailFrame,
  glyphs,
  IconButton,
  PagedList,
  RecordCard,
  SectionHeading,
} from '@ui';
import { usePartPage } from '@viewmodels/parts/PartViewModel';
import { usePriceFormat } from '@viewmodels/parts/PriceViewModel';

export default function PartScreen(): ReactElement {
  const { t } = useTranslation('parts');
  const { part, movements, stockAction, setStockAction, ...page } =
    usePartPage();
  const frame = {
    title: t('part'),
    onBack: page.goBack,
    banner: <ConnectionBanner />,
  };
  if (!part.record) {
    return (
      <DetailFrame {...frame}>
        <AbsentRecord {...part} />
      </DetailFrame>
    );
  }
  return (
    <DetailFrame
      {...frame}
      body="list"
      actions={
        <IconButton
          variant="onHeader"
          icon={glyphs.edit}
          label={t('edit')}
          onPress={page.editPart}
        />
      }
      summary={<Summary part={part.record} />}
      footer={
        <ActionPair
          main={{
            icon: glyphs.add,
            label: t('restock.title'),
            onPress: () => setStockAction('restock'),
          }}
          second={{
            label: t('count.title'),
            onPress: () => setStockAction('count'),
          }}
        />
      }
    >
      <PagedList
        list={movements}
        keyOf={({ id }) => id}
        header={<SectionHeading title={t('movements.title')} />}
        renderItem={movement => <MovementCard movement={movement} />}
        empty={{
          icon: STOCK_ICON,
          title: t('movements.empty'),
          message: t('movements.emptyHint'),
        }}
      />
      {stockAction && (
        <StockDialog
          action={stockAction}
          part={part.record}
          onClose={() => setStockAction(null)}
        />
      )}
    </DetailFrame>
  );
}

function Summary({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation('parts');
  const { number } = useFormats();
  const formatPrice = usePriceFormat();
  return (
    <RecordCard
      id={part.number}
      title={part.name}
      facts={[
        { icon: PRICE_ICON, label: t('price'), value: formatPrice(part) },
        { icon: STOCK_ICON, label: t('available'), value: number(part.stock) },
        {
          icon: ORDER_ICON,
          label: t('reserved'),
          value: number(part.reserved),
        },
        {
          icon: BACKORDER_ICON,
          label: t('backordered'),
          value: number(part.backordered),
        },
      ]}
    />
  );
}
