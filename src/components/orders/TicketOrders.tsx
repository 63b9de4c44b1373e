import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CART_ICON, ORDER_ICON } from '@components/parts/partIcons';
import { dotted } from '@models/history/EventWording';
import { formatOrderNumber } from '@models/orders/Order';
import type { Ticket } from '@models/tickets/Ticket';
import { Button, Chip, layout } from '@ui';
import { useTicketOrders } from '@viewmodels/orders/TicketOrdersViewModel';

/** For a ticket's header: the orders that started from it, and "Order parts". */
export default function TicketOrders({
  ticket,
}: {
  ticket: Ticket;
}): ReactNode {
  const { t } = useTranslation('orders');
  const { orders, openOrder, openCart } = useTicketOrders(ticket);
  return (
    <>
      {orders.map(({ id, number, status }) => (
        <Chip
          key={id}
          icon={ORDER_ICON}
          label={dotted(formatOrderNumber(number), t(`status.${status}`))}
          onPress={() => openOrder(id)}
        />
      ))}
      {openCart && (
        <Button
          compact
          variant="outline"
          style={layout.grow}
          icon={CART_ICON}
          label={t('orderParts')}
          onPress={openCart}
        />
      )}
    </>
  );
}
