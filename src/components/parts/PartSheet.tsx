import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import QuantityField from '@components/orders/QuantityField';
import { ORDER_LIMITS } from '@models/orders/Order';
import type { PartOffer } from '@models/parts/Part';
import {
  Button,
  ErrorState,
  layout,
  LoadingState,
  Notice,
  OfflineState,
  ValueRows,
} from '@ui';
import { useAddToCartForm } from '@viewmodels/parts/PartSheetViewModel';
import {
  usePartOffers,
  usePriceFormat,
} from '@viewmodels/parts/PriceViewModel';
import { CART_ICON } from './partIcons';
import { StockPill } from './StockPills';

interface Props {
  machineId: string;
  partId: string;
  onAdded?(): void;
}

/** The content of a part's dialog: number, price, stock, and adding it to the machine's cart. */
export default function PartSheet(props: Props): ReactElement {
  const { t } = useTranslation(['parts', 'common']);
  const { result, phase, error, isRefused, retry } = usePartOffers(
    props.machineId,
    [props.partId],
  );
  const offer = result?.[0];
  if (offer) {
    return <OfferForm key={offer.id} {...props} offer={offer} />;
  }
  if (phase === 'loading') {
    return <LoadingState />;
  }
  if (phase === 'offline') {
    return <OfflineState message={t('sheet.offline')} />;
  }
  return phase === 'error' && !isRefused ? (
    <ErrorState message={error} onRetry={retry} />
  ) : (
    <Notice
      tone="warning"
      title={t('sheet.unavailable')}
      message={error ?? t('common:refusals.notFound')}
    />
  );
}

function OfferForm({
  machineId,
  offer,
  onAdded,
}: Props & { offer: PartOffer }): ReactElement {
  const { t } = useTranslation(['orders', 'parts']);
  const formatPrice = usePriceFormat();
  const { quantityInCart, ...form } = useAddToCartForm(
    machineId,
    offer,
    onAdded,
  );
  return (
    <View style={layout.stack}>
      <ValueRows
        rows={[
          { label: t('parts:number'), value: offer.number },
          { label: t('parts:price'), value: formatPrice(offer) },
          { label: t('parts:stock'), value: <StockPill stock={offer.stock} /> },
        ]}
      />
      <QuantityField
        value={form.quantityText}
        stock={offer.stock}
        onChange={form.setQuantityText}
      />
      {!!quantityInCart && (
        <Notice
          tone="success"
          message={t('cart.contains', { quantity: quantityInCart })}
        />
      )}
      {form.isCartFull && (
        <Notice
          tone="warning"
          message={t('cart.full', { limit: ORDER_LIMITS.lineCount })}
        />
      )}
      <Button
        icon={CART_ICON}
        label={t(quantityInCart === undefined ? 'cart.add' : 'cart.update')}
        disabled={!form.canSubmit}
        onPress={form.submit}
      />
    </View>
  );
}
