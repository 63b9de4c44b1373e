import { CommonActions, useRoute } from '@react-navigation/native';
import { ticketIdOf } from '@models/history/EventWording';
import {
  type EventKind,
  type EventTopic,
  topicOf,
} from '@models/history/HistoryEvent';
import type { Happening } from '@models/history/Voice';
import { chatTurns } from '@models/manuals/Chat';
import { viewerParamsOf } from '@models/manuals/DocumentPlace';
import { sourceRefOf } from '@models/manuals/Source';
import { useNavigator } from '@navigation/hooks';
import type { RouteParams } from '@navigation/routes';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useIsRemoteSupportEnabled } from '@viewmodels/remote/SpokenLanguageViewModel';

type RecordLink = {
  [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] };
}[keyof RouteParams];

type LinkBuilder = (event: Happening) => RecordLink | null;

const getMachineLink: LinkBuilder = ({ machineId }) => ({
  name: 'Machine',
  params: { machineId },
});

const getCitedSourceLink: LinkBuilder = ({ machineId, facts }) => {
  const { sourceId, sourceKind, page } = facts;
  if (typeof sourceId !== 'string') {
    return null;
  }
  if (sourceKind === 'article') {
    const articleId = sourceRefOf(sourceId).recordId;
    return { name: 'Article', params: { articleId, machineId } };
  }
  const params = viewerParamsOf({ sourceId, page: Number(page) }, machineId);
  return { name: 'Viewer', params };
};

/** For events that belong to no ticket. A topic without an entry opens the machine. */
const LINKS_BY_TOPIC: Partial<Record<EventTopic, LinkBuilder>> = {
  triage: ({ refId }) => ({ name: 'TriageItem', params: { itemId: refId } }),
  privacy: ({ refId }) => ({ name: 'Erasure', params: { personId: refId } }),
  manual: getCitedSourceLink,
  mapRun: ({ refId }) => ({ name: 'MapRun', params: { runId: refId } }),
  alarm: ({ refId }) => ({ name: 'Alarm', params: { alarmId: refId } }),
  order: ({ refId }) => ({ name: 'Order', params: { orderId: refId } }),
  maintenance: ({ kind, refId }) =>
    kind === 'maintenance.planDeleted'
      ? null
      : { name: 'MaintenancePlan', params: { planId: refId } },
  planner: () => ({ name: 'Planner', params: undefined }),
  workOrder: ({ refId }) => ({
    name: 'WorkOrder',
    params: { workOrderId: refId },
  }),
};

/** These take precedence over their topic's link. */
const LINKS_BY_KIND: Partial<Record<EventKind, LinkBuilder>> = {
  'privacy.accountRecovered': ({ refId }) => ({
    name: 'Person',
    params: { userId: refId },
  }),
};

function getRecordLink(event: Happening): RecordLink | null {
  const ticketId = ticketIdOf(event);
  if (ticketId) {
    return { name: 'Ticket', params: { ticketId } };
  }
  const buildLink =
    LINKS_BY_KIND[event.kind] ??
    LINKS_BY_TOPIC[topicOf(event.kind)] ??
    getMachineLink;
  return buildLink(event);
}

/** Only the user who asked a question may read its conversation. */
function useConversationLink(event: Happening): RecordLink | null {
  const { kind, actor, refId, machineId } = event;
  const member = useMember();
  const isOwnQuestion = topicOf(kind) === 'manual' && actor.id === member.id;
  const turn = useRecord(chatTurns, isOwnQuestion ? refId : null).record;
  return (
    turn && {
      name: 'ManualChat',
      params: { machineId, conversationId: turn.conversationId },
    }
  );
}

/** Null while remote support is off, so that the event opens its ticket. */
function useVideoCallLink({
  refId,
  facts: { sessionId },
}: Happening): RecordLink | null {
  return useIsRemoteSupportEnabled() && typeof sessionId === 'string'
    ? { name: 'RemoteCall', params: { ticketId: refId, sessionId } }
    : null;
}

/** Opens the event's record. Undefined if the member has no route to it, or is already on that screen. */
export function useRecordOpener(event: Happening): (() => void) | undefined {
  const navigator = useNavigator();
  const currentRoute = useRoute();
  const callLink = useVideoCallLink(event);
  const link = useConversationLink(event) ?? callLink ?? getRecordLink(event);
  const isReachable =
    link !== null &&
    link.name !== currentRoute.name &&
    navigator.getState().routeNames.includes(link.name);
  return isReachable
    ? () => navigator.dispatch(CommonActions.navigate(link.name, link.params))
    : undefined;
}
