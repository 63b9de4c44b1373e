import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { dotted } from '@models/history/EventWording';
import { formatOrderNumber } from '@models/orders/Order';
import type { StockMovement } from '@models/parts/StockMovement';
import { formatWorkOrderNumber } from '@models/workOrders/WorkOrder';
import { glyphs, palette, Pill, RowCard, Text } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useSourceOpener } from '@viewmodels/parts/PartViewModel';

const NUMBER_FORMATS = {
  order: formatOrderNumber,
  workOrder: formatWorkOrderNumber,
};

export default function MovementCard({
  movement,
}: {
  movement: StockMovement;
}): ReactElement {
  const { t } = useTranslation('parts');
  const { dateTime, number } = useFormats();
  const { reason, quantity, stockAfter, shortfall, source, note, actor, at } =
    movement;
  return (
    <RowCard
      testID="stock-movement"
      title={t(`reason.${reason}`, {
        source: source && NUMBER_FORMATS[source.type](source.number),
      })}
      subtitle={dotted(usePersonName(actor.id), dateTime(at))}
      body={note}
      onPress={useSourceOpener(source)}
      badges={
        <>
          <Pill label={t('movements.stockAfter', { quantity: stockAfter })} />
          {shortfall > 0 && (
            <Pill
              tone="warning"
              icon={glyphs.warning}
              label={t('movements.shortfall', { quantity: shortfall })}
            />
          )}
        </>
      }
      trailing={
        <Text
          variant="bar"
          color={quantity > 0 ? palette.success : palette.ink}
        >
          {quantity > 0 ? `+${number(quantity)}` : number(quantity)}
        </Text>
      }
    />
  );
}
