import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DirectoryDialog from '@components/machines/DirectoryDialog';
import { MachineRow } from '@components/machines/MachineSelect';
import { DraftCard, OrderCard } from '@components/orders/OrderCards';
import { ORDER_ICON } from '@components/parts/partIcons';
import { IN_SERVICE, machines } from '@models/machines/Machine';
import { ChipRow, glyphs, IconButton, ListFrame, PagedList } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { machineDirectory } from '@viewmodels/machines/PickerViewModel';
import {
  ORDER_FILTERS,
  useOrdersPage,
} from '@viewmodels/orders/OrdersViewModel';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { orders, drafts, ...page } = useOrdersPage();
  const orderAction = {
    icon: glyphs.add,
    label: t('orderParts'),
    onPress: page.startOrder,
  };
  const noOrders = {
    icon: ORDER_ICON,
    title: t('empty'),
    message: t('emptyHint'),
    action: orderAction,
  };
  return (
    <ListFrame
      body="list"
      title={t('title')}
      subtitle={useRecord(machines, page.machineId).record?.serial}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton variant="onHeader" {...orderAction} />}
    >
      <PagedList
        list={orders}
        keyOf={({ id }) => id}
        renderItem={order => <OrderCard order={order} />}
        empty={drafts.length > 0 ? null : noOrders}
        header={
          <>
            <ChipRow
              label={t('title')}
              options={ORDER_FILTERS.map(value => ({
                value,
                label: t(`filter.${value}`),
              }))}
              value={page.filter}
              onChange={page.setFilter}
            />
            {drafts.map(cart => (
              <DraftCard key={cart.id} cart={cart} />
            ))}
          </>
        }
      />
      {page.isChoosingMachine && (
        <DirectoryDialog
          kind="machine"
          title={t('machine')}
          directory={machineDirectory(IN_SERVICE, {})}
          Row={MachineRow}
          chosen={[]}
          onPick={page.openCart}
          onClose={page.closeMachineDialog}
        />
      )}
    </ListFrame>
  );
}
