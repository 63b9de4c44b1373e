import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { BACKORDER_ICON } from '@components/parts/partIcons';
import { parseQuantity } from '@models/orders/Cart';
import { ORDER_LIMITS } from '@models/orders/Order';
import { Field, glyphs, IconButton, layout, Notice, sizes, TextBox } from '@ui';

interface Props {
  /** As typed. */
  value: string;
  /** Null if unknown. */
  stock: number | null;
  onChange(value: string): void;
}

export default function QuantityField({
  value,
  stock,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('orders');
  const quantity = parseQuantity(value) ?? 0;
  const error =
    quantity === 0
      ? t('cart.quantityError', { limit: ORDER_LIMITS.quantity })
      : undefined;
  const shortage = stock === null ? 0 : quantity - stock;
  return (
    <>
      <Field label={t('cart.quantity')} error={error}>
        <View style={[layout.row, styles.stepper]}>
          <IconButton
            variant="tinted"
            size={sizes.field}
            icon="minus"
            label={t('cart.decrease')}
            disabled={quantity <= 1}
            onPress={() => onChange(String(quantity - 1))}
          />
          <TextBox
            selectTextOnFocus
            aria-label={t('cart.quantity')}
            accessibilityHint={error}
            inputMode="numeric"
            invalid={!!error}
            maxLength={10}
            value={value}
            onChangeText={onChange}
            boxStyle={layout.fill}
            style={styles.input}
          />
          <IconButton
            variant="tinted"
            size={sizes.field}
            icon={glyphs.add}
            label={t('cart.increase')}
            disabled={quantity >= ORDER_LIMITS.quantity}
            onPress={() => onChange(String(quantity + 1))}
          />
        </View>
      </Field>
      {shortage > 0 && (
        <Notice
          tone="warning"
          icon={BACKORDER_ICON}
          message={t('cart.shortStock', { quantity: shortage })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { maxWidth: 380 },
  input: { textAlign: 'center' },
});
