import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { BackorderPill } from '@components/parts/StockPills';
import { useFormats } from '@i18n/formats';
import { dotted } from '@models/history/EventWording';
import { machines } from '@models/machines/Machine';
import type { Cart } from '@models/orders/Cart';
import {
  countBackordered,
  formatOrderNumber,
  getTotals,
  type Order,
} from '@models/orders/Order';
import { layout, StripCard, Text } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useCustomerName,
  useOrderOpener,
} from '@viewmodels/orders/OrdersViewModel';
import { useCartLink } from '@viewmodels/orders/StoredCartViewModel';
import OrderStatusPill, { ORDER_STYLES } from './OrderStatusPill';

function useLinesTitle([first, ...others]: readonly {
  name: string;
}[]): string {
  const { t } = useTranslation('orders');
  const name = first?.name ?? '';
  return others.length > 0
    ? t('andMore', { name, quantity: others.length })
    : name;
}

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { date, money } = useFormats();
  const backordered = countBackordered(order);
  const totals = getTotals(order.lines).map(({ amount, currency }) =>
    money(amount, currency),
  );
  return (
    <StripCard
      testID="order-card"
      id={formatOrderNumber(order.number)}
      tone={backordered > 0 ? 'warning' : ORDER_STYLES[order.status].tone}
      badge={<OrderStatusPill status={order.status} />}
      title={useLinesTitle(order.lines)}
      subtitle={dotted(
        order.serial,
        useCustomerName(order),
        date(order.createdAt),
      )}
      onPress={useOrderOpener(order.id)}
    >
      <View style={[layout.wrap, layout.apart]}>
        <Text variant="label">{totals.join(' + ')}</Text>
        <BackorderPill quantity={backordered} />
      </View>
    </StripCard>
  );
}

export function DraftCard({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <StripCard
      id={t('cart.title')}
      tone={ORDER_STYLES.draft.tone}
      badge={<OrderStatusPill status="draft" />}
      title={useLinesTitle(cart.lines)}
      subtitle={useRecord(machines, cart.machineId).record?.serial}
      onPress={useCartLink(cart.machineId).openCart}
    />
  );
}
