import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import AddPartButtons from '@components/orders/AddPartButtons';
import LineCard from '@components/orders/LineCard';
import QuantityField from '@components/orders/QuantityField';
import SourceRows from '@components/orders/SourceRows';
import Totals from '@components/orders/Totals';
import { CART_ICON } from '@components/parts/partIcons';
import { ORDER_LIMITS } from '@models/orders/Order';
import {
  BarFrame,
  Button,
  EmptyState,
  FormCard,
  glyphs,
  IconButton,
  Notice,
  TextField,
} from '@ui';
import { useIsSaveFailing } from '@viewmodels/common/StorageViewModel';
import {
  type CartPage,
  type CartRow,
  useCartPage,
} from '@viewmodels/orders/CartViewModel';
import { usePriceFormat } from '@viewmodels/parts/PriceViewModel';

export default function CartScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const page = useCartPage();
  const { machine, offers, rows } = page;
  const isBlocked = offers.isRefused || machine.phase === 'missing';
  const scrollRef = useRef<ScrollView>(null);

  function submitCart(): void {
    if (!page.deliverySite.trim()) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    page.submit();
  }

  return (
    <BarFrame
      title={t('cart.title')}
      subtitle={machine.record?.serial}
      onBack={page.goBack}
      scrollRef={scrollRef}
      banner={<ConnectionBanner />}
      footer={
        machine.record &&
        !isBlocked &&
        rows.length > 0 && <SubmitBar {...page} submit={submitCart} />
      }
    >
      <Content {...page} />
      {isBlocked && rows.length > 0 && (
        <Button
          variant="quiet"
          label={t('cart.discard')}
          onPress={page.discard}
        />
      )}
    </BarFrame>
  );
}

function Content(page: CartPage): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { machine, cart, offers, rows } = page;
  const isSaveFailing = useIsSaveFailing();
  if (!machine.record) {
    return <AbsentRecord {...machine} />;
  }
  if (offers.isRefused) {
    return (
      <EmptyState
        icon={glyphs.locked}
        title={t('cart.unavailable')}
        message={offers.error}
      />
    );
  }
  return (
    <>
      {!page.isOnline && (
        <Notice
          tone="warning"
          icon={glyphs.offline}
          message={t(isSaveFailing ? 'cart.offlineNotSaved' : 'cart.offline')}
        />
      )}
      {!!offers.error && (
        <Notice
          tone="danger"
          message={offers.error}
          action={{ label: t('common:retry'), onPress: offers.retry }}
        />
      )}
      {cart && (
        <SourceRows
          source={cart}
          onUnlink={field => page.setFields({ [field]: null })}
        />
      )}
      {rows.length === 0 && (
        <EmptyState
          icon={CART_ICON}
          title={t('cart.empty')}
          message={t('cart.emptyHint')}
        />
      )}
      {rows.map(row => (
        <Row key={row.partId} row={row} page={page} />
      ))}
      <AddPartButtons machine={machine.record} />
      {rows.length > 0 && <Checkout {...page} />}
    </>
  );
}

function Row({ row, page }: { row: CartRow; page: CartPage }): ReactElement {
  const { t } = useTranslation('orders');
  const formatPrice = usePriceFormat();
  const { partId, name, previousPrice } = row;
  return (
    <LineCard
      line={row}
      trailing={
        <IconButton
          icon={glyphs.remove}
          label={t('cart.remove', { name })}
          onPress={() => page.removeLine(partId)}
        />
      }
    >
      {previousPrice && (
        <Notice
          tone="warning"
          message={t('cart.priceChanged', {
            price: formatPrice(previousPrice),
          })}
        />
      )}
      <QuantityField
        value={row.quantityText}
        stock={row.stock}
        onChange={text => page.setQuantityText(partId, text)}
      />
    </LineCard>
  );
}

function Checkout({
  cart,
  rows,
  deliverySite,
  hasFieldErrors,
  setFields,
}: CartPage): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  return (
    <>
      <Totals lines={rows} />
      <FormCard icon={glyphs.place} title={t('delivery')}>
        <TextField
          required
          multiline
          minLines={3}
          maxLength={ORDER_LIMITS.deliverySiteLength}
          label={t('deliverySite')}
          hint={t('deliverySiteHint')}
          error={
            hasFieldErrors && !deliverySite.trim()
              ? t('common:validation.required')
              : null
          }
          value={deliverySite}
          onChangeText={text => setFields({ deliverySite: text })}
        />
        <TextField
          maxLength={ORDER_LIMITS.referenceLength}
          autoCorrect={false}
          label={t('reference')}
          value={cart?.reference}
          onChangeText={reference => setFields({ reference })}
        />
      </FormCard>
    </>
  );
}

function SubmitBar(page: CartPage): ReactElement {
  const { t } = useTranslation('orders');
  const error = page.hasFieldErrors ? t('cart.checkFields') : page.error;
  return (
    <>
      {!!error && <Notice tone="danger" message={error} />}
      <Button
        icon={page.isOnline ? glyphs.send : glyphs.offline}
        label={t('cart.submit')}
        busy={page.busy}
        disabled={!page.isOnline}
        onPress={page.submit}
      />
    </>
  );
}
