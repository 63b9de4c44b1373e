import { isStaff, scopeOf } from '@models/accounts/Access';
import type { Module } from '@models/accounts/Organization';
import { mapRuns } from '@models/decisionMaps/MapRun';
import { articlesOfTicket } from '@models/knowledge/Article';
import { machines } from '@models/machines/Machine';
import { moduleBarrier } from '@models/plans/Entitlement';
import { alarmsOfTicket } from '@models/telemetry/Alarm';
import type { Ticket } from '@models/tickets/Ticket';
import { useNavigator } from '@navigation/hooks';
import { useList, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useTelemetryFormats } from '@viewmodels/telemetry/TelemetryFormatsViewModel';

export interface RelatedRecord {
  id: string;
  kind: 'alarm' | 'mapRun' | 'article';
  title: string;
  open(): void;
}

/** The alarm or decision map run that led to `ticket`, and for staff the articles written from it. */
export function useRelatedRecords(ticket: Ticket): RelatedRecord[] {
  const { id: ticketId, orgId, machineId } = ticket;
  const { navigate } = useNavigator();
  const { formatTitle } = useTelemetryFormats();
  const member = useMember();
  const organization = useOrganization();
  const machine = useRecord(machines, machineId).record;
  const canUse = (module: Module): boolean =>
    !!organization &&
    !!machine &&
    !moduleBarrier(member, organization, machine, module);

  const alarms = useList(
    ticket.channel === 'iot' && canUse('iot')
      ? alarmsOfTicket({ ...scopeOf(member), machineId, ticketId })
      : null,
  ).items;
  const run = useRecord(
    mapRuns,
    canUse('decisionMaps') ? ticket.mapRunId : null,
  ).record;
  const articles = useList(
    ticket.resolvedAt !== null && isStaff(member) && canUse('knowledge')
      ? articlesOfTicket({ orgId, ticketId })
      : null,
  ).items;

  return [
    ...alarms
      .filter(({ mergedInto }) => !mergedInto)
      .map(
        (alarm): RelatedRecord => ({
          id: alarm.id,
          kind: 'alarm',
          title: formatTitle(alarm),
          open: () => navigate('Alarm', { alarmId: alarm.id }),
        }),
      ),
    ...(run ? [run] : []).map(
      ({ id, title }): RelatedRecord => ({
        id,
        kind: 'mapRun',
        title,
        open: () => navigate('MapRun', { runId: id }),
      }),
    ),
    ...articles.map(
      ({ id, title }): RelatedRecord => ({
        id,
        kind: 'article',
        title,
        open: () => navigate('Article', { articleId: id }),
      }),
    ),
  ];
}
