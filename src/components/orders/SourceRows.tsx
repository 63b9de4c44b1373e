import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAP_ICON } from '@components/decisionMaps/mapStyles';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import type { OrderSource } from '@models/orders/Order';
import { glyphs, IconButton, type IconName, RowCard } from '@ui';
import { useSourceLinks } from '@viewmodels/orders/OrderViewModel';

const ICONS: Record<keyof OrderSource, IconName> = {
  ticketId: glyphs.ticket,
  workOrderId: MAINTENANCE_ICONS.workOrder,
  mapRunId: MAP_ICON,
};

interface Props {
  source: OrderSource;
  /** For a cart, whose links can still be removed. */
  onUnlink?(field: keyof OrderSource): void;
}

export default function SourceRows({ source, onUnlink }: Props): ReactNode {
  const { t } = useTranslation('orders');
  return useSourceLinks(source).map(({ field, summary, open }) => (
    <RowCard
      key={field}
      icon={ICONS[field]}
      title={t(`source.${field}`)}
      subtitle={summary}
      body={onUnlink && t('cart.linkedTo')}
      onPress={open}
      trailing={
        onUnlink && (
          <IconButton
            icon="link-off"
            label={t('cart.unlink')}
            onPress={() => onUnlink(field)}
          />
        )
      }
    />
  ));
}
