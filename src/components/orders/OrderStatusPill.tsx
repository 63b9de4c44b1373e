import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CART_ICON } from '@components/parts/partIcons';
import type { OrderStatus } from '@models/orders/Order';
import { glyphs, type IconName, Pill, type Tone } from '@ui';

type Status = OrderStatus | 'draft';

export const ORDER_STYLES: Record<Status, { icon: IconName; tone: Tone }> = {
  draft: { icon: CART_ICON, tone: 'neutral' },
  submitted: { icon: glyphs.send, tone: 'info' },
  confirmed: { icon: glyphs.success, tone: 'info' },
  shipped: { icon: 'truck-outline', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'danger' },
};

export default function OrderStatusPill({
  status,
}: {
  status: Status;
}): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <Pill
      {...ORDER_STYLES[status]}
      variant="solid"
      label={t(`status.${status}`)}
    />
  );
}
