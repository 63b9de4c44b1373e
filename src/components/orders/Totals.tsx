import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { getTotals, type PartLine } from '@models/orders/Order';
import { Card, layout, Text } from '@ui';

export default function Totals({
  lines,
}: {
  lines: readonly PartLine[];
}): ReactElement {
  const { t } = useTranslation(['orders', 'parts']);
  const { money } = useFormats();
  const totals = getTotals(lines);
  return (
    <Card testID="order-totals">
      {totals.map(({ amount, currency }) => (
        <TotalRow
          key={currency}
          label={totals.length > 1 ? t('totalIn', { currency }) : t('total')}
          value={money(amount, currency)}
        />
      ))}
      {totals.length === 0 && (
        <TotalRow label={t('total')} value={t('parts:priceOnRequest')} />
      )}
      {totals.length > 0 && lines.some(line => line.price === null) && (
        <Text variant="caption">{t('unpriced')}</Text>
      )}
    </Card>
  );
}

function TotalRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View style={[layout.wrap, layout.apart]}>
      <Text variant="cardTitle">{label}</Text>
      <Text selectable variant="bar">
        {value}
      </Text>
    </View>
  );
}
