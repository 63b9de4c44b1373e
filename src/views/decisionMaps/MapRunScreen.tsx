import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import FollowUpButtons from '@components/decisionMaps/FollowUpButtons';
import NodeHeroCard from '@components/decisionMaps/NodeHeroCard';
import MachineLinkRow from '@components/machines/MachineLinkRow';
import UnsentRow from '@components/outbox/UnsentRow';
import { useFormats } from '@i18n/formats';
import { type RunResult, traceChoices } from '@models/decisionMaps/MapRun';
import { machines } from '@models/machines/Machine';
import { ticketLabel } from '@models/tickets/Ticket';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  Card,
  DetailFrame,
  glyphs,
  PagedList,
  palette,
  Pill,
  RecordCard,
  RowCard,
  SectionHeading,
  Text,
} from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import {
  type LoadedRun,
  useFollowUps,
  useMapRun,
  useRunTickets,
} from '@viewmodels/decisionMaps/MapRunViewModel';

export default function MapRunScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const { goBack } = useNavigator();
  const { queued, ...source } = useMapRun(useParams<'MapRun'>().runId);
  return (
    <RecordGate source={{ ...source, goBack }} title={t('run.title')}>
      {run => <RunPage run={run} queued={queued} onBack={goBack} />}
    </RecordGate>
  );
}

function RunPage({
  run,
  queued,
  onBack,
}: Pick<LoadedRun, 'queued'> & {
  run: RunResult;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation(['decisionMaps', 'thread']);
  const { dateTime } = useFormats();
  const serial = useRecord(machines, run.machineId).record?.serial;
  const userName = usePersonName(run.userId);
  const { steps = [], current } = traceChoices(run, run.choices) ?? {};
  const { navigate } = useNavigator();
  const tickets = useRunTickets(run.id);
  const followUps = useFollowUps(run, current?.part ?? null, 'push');
  return (
    <DetailFrame
      body="list"
      title={t('run.title')}
      onBack={onBack}
      banner={<ConnectionBanner />}
      summary={
        <RecordCard
          id={serial ?? ''}
          title={run.title}
          status={<Pill label={t('version', { version: run.version })} />}
          facts={[
            { icon: glyphs.person, label: t('run.user'), value: userName },
            {
              icon: glyphs.time,
              label: t('run.finishedAt'),
              value: dateTime(run.finishedAt),
            },
          ]}
        />
      }
    >
      <PagedList
        list={{
          items: steps.map((step, index) => ({ ...step, number: index + 1 })),
          phase: 'ready',
        }}
        keyOf={({ number }) => String(number)}
        renderItem={({ node, answer, number }) => (
          <Card testID="run-step">
            <Text variant="overline">{t('step', { number })}</Text>
            <Text selectable>{node.text}</Text>
            <Text variant="cardTitle" color={palette.action}>
              {answer}
            </Text>
          </Card>
        )}
        empty={null}
        header={
          <>
            {queued && <UnsentRow entry={queued} onDiscarded={onBack} />}
            {current && (
              <NodeHeroCard node={current} caption={t(`kind.${run.outcome}`)} />
            )}
            <FollowUpButtons {...followUps} outcome={run.outcome} />
            {tickets.map(ticket => (
              <RowCard
                key={ticket.id}
                icon={glyphs.ticket}
                title={t('thread:numbered', { number: ticketLabel(ticket) })}
                subtitle={ticket.title}
                onPress={() => navigate('Ticket', { ticketId: ticket.id })}
              />
            ))}
            <MachineLinkRow machineId={run.machineId} />
            {steps.length > 0 && <SectionHeading title={t('run.path')} />}
          </>
        }
      />
    </DetailFrame>
  );
}
