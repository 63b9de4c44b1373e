import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import TriageRow from '@components/triage/TriageRow';
import {
  Button,
  Chip,
  ChipRow,
  glyphs,
  layout,
  Notice,
  sizes,
  space,
  Text,
} from '@ui';
import { countLabel } from '@viewmodels/common/CountViewModel';
import type { TicketDesk } from '@viewmodels/tickets/TicketsViewModel';

/** Says what the rows below are: which queue or search, under which filters, in what order. */
export default function QueueHeader({
  desk,
}: {
  desk: TicketDesk;
}): ReactElement {
  const { t } = useTranslation('tickets');
  const { filters, searched } = desk;
  const tabs = desk.tabs.map(({ queue, count }) => ({
    value: queue,
    label:
      queue === 'waiting' && !filters.isForStaff
        ? t('list.waitingForYou')
        : t(`queue.${queue}`),
    count: count && countLabel(count),
  }));
  return (
    <>
      {!searched && (
        <ChipRow
          label={t('list.queues')}
          options={tabs}
          value={filters.queue}
          onChange={desk.showQueue}
        />
      )}
      {!searched && <TriageRow />}
      {filters.applied.length > 0 && (
        <View style={layout.wrap}>
          {filters.applied.map(({ field, label }) => (
            <Chip
              key={field}
              label={label}
              aria-label={t('filter.remove', { name: label })}
              icon={glyphs.filter}
              trailingIcon={glyphs.close}
              onPress={() => filters.change({ [field]: undefined })}
            />
          ))}
        </View>
      )}
      {searched === 'cache' && (
        <Notice icon={glyphs.offline} message={t('list.searchedCache')} />
      )}
      {desk.rows.items.length > 0 && <OrderLine {...desk} />}
    </>
  );
}

function OrderLine({ filters, searched, bulk }: TicketDesk): ReactElement {
  const { t } = useTranslation('tickets');
  const queueOrder = filters.queue === 'finished' ? 'finished' : 'deadline';
  const action = bulk.isSelecting
    ? {
        label: t(bulk.isComplete ? 'assign.selectNone' : 'assign.selectAll'),
        onPress: bulk.toggleAll,
      }
    : { label: t('assign.select'), onPress: bulk.start };
  return (
    <View style={[layout.row, layout.apart, styles.line]}>
      <Text variant="caption" style={[layout.shrink, styles.order]}>
        {t(`list.order.${searched ? 'search' : queueOrder}`)}
      </Text>
      {bulk.isOffered && (
        <Button
          {...action}
          variant="link"
          icon="checkbox-multiple-marked-outline"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  order: { paddingVertical: space.sm },
  line: { minHeight: sizes.target, marginVertical: -space.sm },
});
