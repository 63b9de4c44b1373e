import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import HomeSection from '@components/home/HomeSection';
import HomeShortcuts from '@components/home/HomeShortcuts';
import SetupSection from '@components/home/SetupSection';
import MachineCard from '@components/machines/MachineCard';
import { STATE_LOOKS } from '@components/machines/MachineStatePill';
import DueWorkHomeSection from '@components/maintenance/DueWorkHomeSection';
import OnCallHomeSection from '@components/onCall/OnCallHomeSection';
import DeletionRequestsRow from '@components/privacy/DeletionRequestsRow';
import OrganizationDeletionNotice from '@components/privacy/OrganizationDeletionNotice';
import TicketRowCard from '@components/tickets/TicketRowCard';
import TriageRow from '@components/triage/TriageRow';
import {
  Button,
  type Figure,
  glyphs,
  IconButton,
  ListFrame,
  RowCard,
  SummaryCard,
  Text,
  type Tone,
  useIsDesktop,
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
  const { t } = useTranslation(['home', 'machines', 'settings']);
  const home = useHome();
  // The sidebar has the same links and buttons.
  const hasLinks = !useIsDesktop();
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
        hasLinks && (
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
              icon={glyphs.settings}
              label={t('settings:title')}
              onPress={() => home.open('Settings')}
            />
          </>
        )
      }
      footer={
        hasLinks && (
          <Button
            icon={glyphs.scan}
            label={t('machines:scanner.title')}
            onPress={() => home.open('Scanner')}
          />
        )
      }
    >
      <OrganizationDeletionNotice onOpenPrivacy={() => home.open('Privacy')} />
      {home.claimsToConfirm > 0 && (
        <RowCard
          {...STATE_LOOKS.claimed}
          title={t('claims', { count: home.claimsToConfirm })}
          onPress={() => home.openMachines('claims')}
        />
      )}
      <DeletionRequestsRow />
      <TriageRow />
      <TicketSection {...home} />
      <SetupSection />
      <DueWorkHomeSection />
      <OnCallHomeSection
        onOpenRota={() => home.open('OnCall')}
        onOpenNotifications={() => home.open('Notifications')}
      />
      <MachineSection {...home} />
      {hasLinks && <HomeShortcuts />}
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
