import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import UndeliveredNotice from '@components/erp/UndeliveredNotice';
import EventCard from '@components/history/EventCard';
import LineCard from '@components/orders/LineCard';
import OrderStatusPill, {
  ORDER_STYLES,
} from '@components/orders/OrderStatusPill';
import SourceRows from '@components/orders/SourceRows';
import Totals from '@components/orders/Totals';
import { BACKORDER_ICON } from '@components/parts/partIcons';
import { BackorderPill } from '@components/parts/StockPills';
import { useFormats } from '@i18n/formats';
import {
  countBackordered,
  formatOrderNumber,
  type Order,
} from '@models/orders/Order';
import {
  Button,
  ConfirmDialog,
  DetailFrame,
  type Fact,
  glyphs,
  Notice,
  PagedList,
  Pill,
  RecordCard,
  RowCard,
  SectionHeading,
} from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useCustomerName } from '@viewmodels/orders/OrdersViewModel';
import {
  type OrderPage,
  useOrderPage,
} from '@viewmodels/orders/OrderViewModel';

interface SectionProps {
  order: Order;
  page: OrderPage;
}

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const page = useOrderPage();
  const order = page.order.record;
  return (
    <DetailFrame
      body={order ? 'list' : 'scroll'}
      title={t('order')}
      onBack={page.goBack}
      banner={<ConnectionBanner />}
      summary={order && <Summary order={order} />}
    >
      {order ? (
        <PagedList
          list={page.events}
          keyOf={({ id }) => id}
          header={<Details order={order} page={page} />}
          renderItem={event => <EventCard event={event} />}
          empty={null}
        />
      ) : (
        <AbsentRecord {...page.order} />
      )}
    </DetailFrame>
  );
}

function Summary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const { dateTime } = useFormats();
  const facts: Fact[] = [
    { icon: glyphs.serial, label: t('machine'), value: order.serial },
    {
      icon: glyphs.company,
      label: t('customer'),
      value: useCustomerName(order) ?? '',
    },
    {
      icon: glyphs.person,
      label: t('orderedBy'),
      value: usePersonName(order.orderedBy),
    },
    {
      icon: glyphs.date,
      label: t('orderedAt'),
      value: dateTime(order.createdAt),
    },
    { icon: 'pound', label: t('erpRef'), value: order.erpRef ?? '' },
    { icon: glyphs.document, label: t('reference'), value: order.reference },
    {
      icon: glyphs.place,
      label: t('deliverySite'),
      value: order.deliverySite,
      wide: true,
    },
  ];
  return (
    <RecordCard
      id={formatOrderNumber(order.number)}
      status={<OrderStatusPill status={order.status} />}
      badges={
        countBackordered(order) > 0 && (
          <Pill tone="warning" icon={BACKORDER_ICON} label={t('backorder')} />
        )
      }
      facts={facts.filter(({ value }) => value !== '')}
    />
  );
}

function Details({ order, page }: SectionProps): ReactElement {
  const { t } = useTranslation('orders');
  const { openPart, openMachine } = page;
  return (
    <>
      <UndeliveredNotice recordId={order.id} />
      <SectionHeading title={t('parts')} />
      {order.lines.map(line => (
        <LineCard
          key={line.partId}
          line={line}
          badges={
            line.backordered > 0 && (
              <BackorderPill quantity={line.backordered} />
            )
          }
          onPress={openPart && (() => openPart(line.partId))}
        />
      ))}
      <Totals lines={order.lines} />
      <StatusActions order={order} page={page} />
      {openMachine && (
        <>
          <SectionHeading title={t('related')} />
          <RowCard
            icon={glyphs.machine}
            title={t('machine')}
            subtitle={order.serial}
            onPress={openMachine}
          />
        </>
      )}
      <SourceRows source={order} />
      <SectionHeading title={t('progress')} />
    </>
  );
}

function StatusActions({ order, page }: SectionProps): ReactElement {
  const { t } = useTranslation('orders');
  const { request, pending, dialog } = page.statusChange;
  const pendingStatus = pending?.status;
  return (
    <>
      {page.nextStatuses.map((status, index) => (
        <Button
          key={status}
          variant={
            index === 0 && status !== 'cancelled' ? 'primary' : 'outline'
          }
          icon={ORDER_STYLES[status].icon}
          label={t(`change.${status}.action`)}
          onPress={() => request({ orderId: order.id, status })}
        />
      ))}
      {pendingStatus && (
        <ConfirmDialog
          {...dialog}
          destructive={pendingStatus === 'cancelled'}
          icon={ORDER_STYLES[pendingStatus].icon}
          title={t(`change.${pendingStatus}.action`)}
          message={t(`change.${pendingStatus}.message`)}
          confirmLabel={t(`change.${pendingStatus}.action`)}
          cancelLabel={t('notNow')}
        >
          {pendingStatus === 'shipped' && countBackordered(order) > 0 && (
            <Notice tone="warning" message={t('shipsBackorder')} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
