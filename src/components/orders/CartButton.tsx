import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CART_ICON } from '@components/parts/partIcons';
import { IconButton } from '@ui';
import { useCartLink } from '@viewmodels/orders/StoredCartViewModel';

/** For a header. */
export default function CartButton({
  machineId,
}: {
  machineId: string;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { lineCount, openCart } = useCartLink(machineId);
  return (
    <IconButton
      variant="onHeader"
      icon={CART_ICON}
      label={t('cart.title')}
      count={lineCount}
      onPress={openCart}
    />
  );
}
