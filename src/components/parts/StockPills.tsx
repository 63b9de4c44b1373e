import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { glyphs, Pill } from '@ui';
import { BACKORDER_ICON } from './partIcons';

export function StockPill({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation('parts');
  return stock > 0 ? (
    <Pill
      tone="success"
      icon={glyphs.success}
      label={t('inStock', { quantity: stock })}
    />
  ) : (
    <Pill icon="circle-off-outline" label={t('outOfStock')} />
  );
}

export function BackorderPill({ quantity }: { quantity: number }): ReactNode {
  const { t } = useTranslation('parts');
  return (
    quantity > 0 && (
      <Pill
        tone="warning"
        icon={BACKORDER_ICON}
        label={t('backorderCount', { quantity })}
      />
    )
  );
}
