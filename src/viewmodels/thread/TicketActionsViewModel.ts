import { useState } from 'react';
import { mayRun } from '@models/common/Operation';
import type { Ticket } from '@models/tickets/Ticket';
import { legalMoves } from '@models/tickets/TicketMoves';
import {
  assignTicket,
  changeStatus,
  followTicket,
} from '@models/tickets/TicketOperations';
import { useNavigator } from '@navigation/hooks';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { listRedactables, type RedactionSource } from './redactables';
import type { TicketDetail } from './TicketViewModel';

const STATUS_MOVES = [
  'resume',
  'wait',
  'resolve',
  'reopen',
  'closeDuplicate',
] as const;
export type StatusMove = (typeof STATUS_MOVES)[number];

type AskingAction =
  | 'status'
  | 'assign'
  | 'priority'
  | 'rename'
  | 'tags'
  | 'link'
  | 'merge'
  | 'move'
  | 'redact';
export type TicketAction =
  | AskingAction
  | 'take'
  | 'logCall'
  | 'workOrder'
  | 'follow'
  | 'unfollow'
  | 'article';

interface OpenDialog {
  name: AskingAction | 'menu' | 'wait' | 'closeDuplicate';
  /** What is to be redacted, if not the ticket's own texts and files. */
  redactionSource?: RedactionSource;
}

export interface TicketActions {
  ticket: Ticket;
  tags: string[];
  offered: TicketAction[];
  moves: StatusMove[];
  start(action: TicketAction | StatusMove | 'menu'): void;
  startRedaction(source: RedactionSource): void;
  assign(assigneeId: string | null): void;
  dialog: OpenDialog | null;
  close(): void;
  /** Of the actions that take one tap. */
  busy: boolean;
  error: string | undefined;
  clearError(): void;
}

/** What staff can do to the ticket as it stands. Null for a customer, and while there is no ticket. */
export function useTicketActions({
  ticket,
  internals,
  side,
}: TicketDetail): TicketActions | null {
  const navigator = useNavigator();
  const member = useMember();
  const hasKnowledge = useOrganization()?.enabledModules.includes('knowledge');
  const hasMaintenance =
    useOrganization()?.enabledModules.includes('maintenance');
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const assigning = useOperation(assignTicket);
  const moving = useOperation(changeStatus);
  const following = useOperation(followTicket);
  if (!ticket || !mayRun(member, assignTicket)) {
    return null;
  }

  const tasks = [assigning, moving, following];
  const reference = { ticketId: ticket.id, machineId: ticket.machineId };
  const legal = legalMoves(ticket.status, side);
  const moves = STATUS_MOVES.filter(move => legal.includes(move));
  const follows = internals?.followerIds.includes(member.id);
  const isOffered: Record<TicketAction, boolean> = {
    status: moves.length > 0,
    take: legal.includes('assign') && ticket.assigneeId !== member.id,
    assign: legal.includes('assign'),
    priority: legal.includes('priority'),
    rename: true,
    logCall: legal.includes('staffReply'),
    workOrder: Boolean(hasMaintenance),
    tags: true,
    follow: follows === false,
    unfollow: follows === true,
    article: Boolean(hasKnowledge) && ticket.resolvedAt !== null,
    link: true,
    merge: legal.includes('closeDuplicate'),
    move: legal.includes('terms'),
    redact: listRedactables(ticket).length > 0,
  };
  const assign = (assigneeId: string | null): unknown =>
    assigning.run({ ...reference, assigneeId });

  return {
    ticket,
    tags: internals?.tags ?? [],
    offered: (Object.keys(isOffered) as TicketAction[]).filter(
      action => isOffered[action],
    ),
    moves,
    start(action) {
      switch (action) {
        case 'take':
          return assign(member.id);
        case 'follow':
        case 'unfollow':
          return following.run({ ...reference, following: !follows });
        case 'resume':
        case 'resolve':
        case 'reopen':
          return moving.run({ ...reference, move: action });
        case 'logCall':
          return navigator.navigate('LogCall', { ticketId: ticket.id });
        case 'workOrder':
          return navigator.navigate('WorkOrderForm', reference);
        case 'article':
          return navigator.navigate('ArticleEditor', { ticketId: ticket.id });
        default:
          return setDialog({ name: action });
      }
    },
    startRedaction: redactionSource =>
      setDialog({ name: 'redact', redactionSource }),
    assign,
    dialog,
    close: () => setDialog(null),
    busy: tasks.some(({ busy }) => busy),
    error: tasks.find(({ error }) => error)?.error,
    clearError: () => tasks.forEach(task => task.clearError()),
  };
}

/** What starts the action, where it is offered. */
export const starterOf = (
  actions: TicketActions | null,
  action: TicketAction,
): (() => void) | undefined =>
  actions?.offered.includes(action) ? () => actions.start(action) : undefined;
