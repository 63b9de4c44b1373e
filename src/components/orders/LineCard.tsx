import type { ComponentProps, ReactElement } from 'react';
import { useFormats } from '@i18n/formats';
import { getLineTotal, type PartLine } from '@models/orders/Order';
import { RowCard } from '@ui';
import { usePriceFormat } from '@viewmodels/parts/PriceViewModel';

interface Props
  extends Pick<
    ComponentProps<typeof RowCard>,
    'badges' | 'trailing' | 'onPress' | 'children'
  > {
  line: PartLine;
}

/** A line of a cart or an order. */
export default function LineCard({ line, ...card }: Props): ReactElement {
  const { money } = useFormats();
  const unitPrice = usePriceFormat()(line);
  const total = line.quantity > 1 && getLineTotal(line);
  const product =
    line.quantity > 0 ? `${line.quantity} × ${unitPrice}` : unitPrice;
  return (
    <RowCard
      {...card}
      testID="order-line"
      title={line.name}
      subtitle={line.number}
      body={
        total ? `${product} = ${money(total.amount, total.currency)}` : product
      }
    />
  );
}
