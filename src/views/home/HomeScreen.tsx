import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import HomeSection from '@components/home/HomeSection';
import ShortcutTiles from '@components/home/ShortcutTiles';
import MachineCard from '@components/machines/MachineCard';
import { STATE_LOOKS } from '@components/machines/MachineStatePill';
import OnCallHomeSection from '@components/onCall/OnCallHomeSection';
import TicketRowCard from '@components/tickets/TicketRowCard';
import TriageRow from '@components/triage/TriageRow';
import {
  Button,
  type Figure,
  glyphs,
  IconButton,
  ListFrame,
  RowCard,
  SectionHeading,
  SummaryCard,
  Text,
  type Tone,
} from '@ui';
import { countLabel } from '@viewmodels/common/CountViewModel';
import {
  type Home,
  type QueueFigure,
  useHome,
} from '@viewmodels/home/HomeViewModel';
import { useRegistrationOffer } from '@viewmodels/machines/RegistrationViewModel';

const FIGURE_TONES: Record<QueueFigure['queue'], Tone> = {
  open: 'info',
  atRisk: 'danger',
  unassigned: 'info',
  waiting: 'warning',
};

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'machines']);
  const home = useHome();
  const figures = home.figures.map(
    ({ queue, count }): Figure => ({
      label: t(`figure.${queue}`),
      value: count === null ? '–' : countLabel(count),
      tone: count ? FIGURE_TONES[queue] : 'neutral',
      onPress: () => home.openQueue(queue),
    }),
  );
  return (
    <ListFrame
      title={home.organizationName}
      subtitle={home.userName}
      banner={<ConnectionBanner />}
      summary={<SummaryCard figures={figures} />}
      actions={
        <>
          <IconButton
            variant="onHeader"
            icon={glyphs.alerts}
            label={t('alerts')}
            count={home.unreadAlerts}
            onPress={() => home.open('Alerts')}
          />
          <IconButton
            variant="onHeader"
            icon={glyphs.person}
            label={t('account')}
            onPress={() => home.open('Account')}
          />
        </>
      }
      footer={
        <Button
          icon={glyphs.scan}
          label={t('machines:scanner.title')}
          onPress={() => home.open('Scanner')}
        />
      }
    >
      {home.claimsToConfirm > 0 && (
        <RowCard
          {...STATE_LOOKS.claimed}
          title={t('claims', { count: home.claimsToConfirm })}
          onPress={() => home.openMachines('claims')}
        />
      )}
      <TriageRow />
      <TicketSection {...home} />
      <OnCallHomeSection
        onOpenRota={() => home.open('OnCall')}
        onOpenNotifications={() => home.open('Notifications')}
      />
      <MachineSection {...home} />
      <SectionHeading title={t('shortcuts')} />
      <ShortcutTiles />
    </ListFrame>
  );
}

function TicketSection({ tickets, openTicket, openQueue }: Home): ReactElement {
  const { t } = useTranslation('home');
  return (
    <HomeSection
      title={t('tickets.title')}
      list={tickets}
      onSeeAll={() => openQueue('open')}
      empty={
        <RowCard
          icon={glyphs.success}
          tone="success"
          title={t('tickets.none')}
          body={t('tickets.hint')}
        />
      }
    >
      {tickets.items.map(row => (
        <TicketRowCard key={row.id} row={row} onPress={() => openTicket(row)} />
      ))}
    </HomeSection>
  );
}

function MachineSection({
  machines,
  openMachine,
  openMachines,
}: Home): ReactElement {
  const { t } = useTranslation('machines');
  const { title, message, action } = useRegistrationOffer();
  return (
    <HomeSection
      title={t('list.title')}
      list={machines}
      onSeeAll={() => openMachines()}
      empty={
        <RowCard icon={glyphs.machine} title={title}>
          <Text>{message}</Text>
          {action && <Button {...action} icon={glyphs.add} />}
        </RowCard>
      }
    >
      {machines.items.map(machine => (
        <MachineCard
          key={machine.id}
          machine={machine}
          onPress={() => openMachine(machine)}
        />
      ))}
    </HomeSection>
  );
}
