import { CommonActions, useRoute } from '@react-navigation/native';
import { ticketIdOf } from '@models/history/EventWording';
import { type EventTopic, topicOf } from '@models/history/HistoryEvent';
import type { Happening } from '@models/history/Voice';
import { chatTurns } from '@models/manuals/Chat';
import { viewerParamsOf } from '@models/manuals/DocumentPlace';
import { sourceRefOf } from '@models/manuals/Source';
import { useNavigator } from '@navigation/hooks';
import type { RouteParams } from '@navigation/routes';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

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
  manual: getCitedSourceLink,
  alarm: ({ refId }) => ({ name: 'Alarm', params: { alarmId: refId } }),
  workOrder: ({ refId }) => ({
    name: 'WorkOrder',
    params: { workOrderId: refId },
  }),
};

function getRecordLink(event: Happening): RecordLink | null {
  const ticketId = ticketIdOf(event);
  if (ticketId) {
    return { name: 'Ticket', params: { ticketId } };
  }
  return (LINKS_BY_TOPIC[topicOf(event.kind)] ?? getMachineLink)(event);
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

/** Opens the event's record. Undefined if the member has no route to it, or is already on that screen. */
export function useRecordOpener(event: Happening): (() => void) | undefined {
  const navigator = useNavigator();
  const currentRoute = useRoute();
  const link = useConversationLink(event) ?? getRecordLink(event);
  const isReachable =
    link !== null &&
    link.name !== currentRoute.name &&
    navigator.getState().routeNames.includes(link.name);
  return isReachable
    ? () => navigator.dispatch(CommonActions.navigate(link.name, link.params))
    : undefined;
}
