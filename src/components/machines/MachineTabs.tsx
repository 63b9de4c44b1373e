import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import MachinePartsHeader from '@components/catalogues/MachinePartsHeader';
import ManualRow from '@components/documents/ManualRow';
import EventCard from '@components/history/EventCard';
import MachineMaintenanceHeader from '@components/maintenance/MachineMaintenanceHeader';
import { OrderCard } from '@components/orders/OrderCards';
import { ORDER_ICON } from '@components/parts/partIcons';
import TicketRowCard from '@components/tickets/TicketRowCard';
import WorkOrderCard from '@components/workOrders/WorkOrderCard';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import { refusalText } from '@i18n/messages';
import type { Stored } from '@models/common/Collection';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import {
  Button,
  ChipRow,
  type EmptyStateProps,
  glyphs,
  type IconName,
  layout,
  type PagedItems,
  PagedList,
  space,
} from '@ui';
import { useMachineOrders } from '@viewmodels/catalogues/MachinePartsViewModel';
import { countLabel } from '@viewmodels/common/CountViewModel';
import { useMachineManuals } from '@viewmodels/documents/MachineManualsViewModel';
import {
  useMachineEventCount,
  useMachineEvents,
} from '@viewmodels/history/EventListViewModel';
import {
  type MachineTab,
  useMachineTabs,
  useMachineTickets,
  useTabLinks,
} from '@viewmodels/machines/MachineTabsViewModel';
import { useMachineWorkOrders } from '@viewmodels/maintenance/MachineMaintenanceViewModel';

interface Row {
  id: string;
  card: ReactElement;
}

interface TabContent {
  list: PagedItems<Row>;
  count: string | null;
  /** Overrides the tab's usual empty state. */
  empty?: Partial<EmptyStateProps>;
  /** Shown between the chips and the list. */
  header?: ReactNode;
}

const TAB_ICONS: Record<MachineTab, IconName> = {
  tickets: glyphs.ticket,
  maintenance: MAINTENANCE_ICONS.workOrder,
  manuals: glyphs.manual,
  parts: ORDER_ICON,
  history: glyphs.history,
};

const LINKS = [
  { tab: 'manuals', name: 'articles', icon: glyphs.article },
  { tab: 'manuals', name: 'documents', icon: glyphs.document },
  { tab: 'history', name: 'fullHistory', icon: glyphs.history },
] as const;

/** A list that is all there counts itself; a longer one needs the server's `total`. */
function contentOf<T extends Stored>(
  list: PagedItems<T>,
  total: number | null,
  cardOf: (item: T) => ReactElement,
): TabContent {
  const { items, phase, hasMore } = list;
  const counted = total === null ? null : countLabel(total);
  const loaded = hasMore ? counted ?? `${items.length}+` : String(items.length);
  return {
    list: {
      ...list,
      items: items.map(item => ({ id: item.id, card: cardOf(item) })),
    },
    count: phase === 'ready' ? loaded : counted,
  };
}

const lockContent = (
  content: TabContent,
  title: string,
  message: string,
): TabContent => ({
  ...content,
  count: null,
  empty: { icon: glyphs.locked, title, message },
});

function useTicketsTab(machine: Machine): TabContent {
  const { t } = useTranslation('machines');
  const { list, count, open } = useMachineTickets(machine);
  return {
    ...contentOf(list, count, row => (
      <TicketRowCard row={row} onPress={() => open(row)} />
    )),
    empty: IN_SERVICE.includes(machine.state)
      ? {}
      : { message: t('refusals.machineArchived') },
  };
}

function useMaintenanceTab(machine: Machine): TabContent {
  const { t, i18n } = useTranslation('maintenance');
  const { barrier, list } = useMachineWorkOrders(machine);
  const content = contentOf(list, null, workOrder => (
    <WorkOrderCard workOrder={workOrder} />
  ));
  if (barrier) {
    const message = refusalText(i18n, { code: barrier, values: {} });
    return lockContent(content, t('locked'), message);
  }
  return { ...content, header: <MachineMaintenanceHeader machine={machine} /> };
}

function useManualsTab(machine: Machine): TabContent {
  const { t } = useTranslation(['machines', 'documents']);
  const { upload } = useTabLinks(machine);
  const { barrier, ...list } = useMachineManuals(machine);
  const content = contentOf(list, null, manual => (
    <ManualRow manual={manual} />
  ));
  if (barrier) {
    return lockContent(content, t('detail.manualsLocked'), barrier);
  }
  const empty = upload && {
    message: t('detail.uploadHint'),
    secondaryAction: {
      label: t('documents:upload'),
      icon: glyphs.upload,
      onPress: upload,
    },
  };
  return { ...content, empty: empty ?? undefined };
}

function usePartsTab(machine: Machine): TabContent {
  const { t, i18n } = useTranslation('catalogues');
  const { barrier, list } = useMachineOrders(machine);
  const content = contentOf(list, null, order => <OrderCard order={order} />);
  if (barrier) {
    const message = refusalText(i18n, { code: barrier, values: {} });
    return lockContent(content, t('locked'), message);
  }
  return { ...content, header: <MachinePartsHeader machine={machine} /> };
}

function useHistoryTab({ id }: Machine): TabContent {
  return contentOf(useMachineEvents(id), useMachineEventCount(id), event => (
    <EventCard event={event} />
  ));
}

/** One list serves every tab, so that swapping keeps the page where it is. `children` go above the chips. */
export default function MachineTabs({
  machine,
  children,
}: {
  machine: Machine;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('machines');
  const { tabs, tab, setTab } = useMachineTabs();
  const contents: Record<MachineTab, TabContent> = {
    tickets: useTicketsTab(machine),
    maintenance: useMaintenanceTab(machine),
    manuals: useManualsTab(machine),
    parts: usePartsTab(machine),
    history: useHistoryTab(machine),
  };
  const { list, empty, header } = contents[tab];
  const chips = tabs.map(value => ({
    value,
    label: t(`detail.tab.${value}`),
    count: contents[value].count,
  }));
  return (
    <PagedList
      list={list}
      keyOf={row => row.id}
      kindOf={() => tab}
      renderItem={row => row.card}
      empty={{
        icon: TAB_ICONS[tab],
        title: t(`detail.${tab}.title`),
        message: t(`detail.${tab}.message`),
        ...empty,
      }}
      header={
        <>
          {children}
          <ChipRow
            label={t('detail.tabs')}
            options={chips}
            value={tab}
            onChange={setTab}
          />
          <TabLinks machine={machine} tab={tab} />
          {header}
        </>
      }
    />
  );
}

function TabLinks({
  machine,
  tab,
}: {
  machine: Machine;
  tab: MachineTab;
}): ReactNode {
  const { t } = useTranslation('machines');
  const openers = useTabLinks(machine);
  const links = LINKS.filter(link => link.tab === tab).flatMap(
    ({ name, icon }) => {
      const open = openers[name];
      return open ? (
        <Button
          key={name}
          variant="link"
          icon={icon}
          label={t(`detail.${name}`)}
          onPress={open}
        />
      ) : (
        []
      );
    },
  );
  return (
    links.length > 0 && <View style={[layout.wrap, styles.links]}>{links}</View>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: space.xl, rowGap: 0, marginVertical: -space.xs },
});
