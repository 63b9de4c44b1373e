import { viewerParamsOf } from '@models/manuals/DocumentPlace';
import { sourceRefOf } from '@models/manuals/Source';
import type { MessageCitation } from '@models/tickets/TicketMessage';
import { useNavigator } from '@navigation/hooks';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

interface TicketLinks {
  openTicket(ticketId: string): void;
  openMachine(machineId: string): void;
  /** False while the source's module is switched off. */
  canOpen(citation: MessageCitation): boolean;
  openCitation(citation: MessageCitation, machineId?: string): void;
}

/** The screens that a ticket leads to. */
export function useTicketLinks(): TicketLinks {
  const navigator = useNavigator();
  const modules = useOrganization()?.enabledModules;
  return {
    openTicket: ticketId => navigator.push('Ticket', { ticketId }),
    openMachine: machineId => navigator.navigate('Machine', { machineId }),
    canOpen: ({ kind }) =>
      modules?.includes(kind === 'article' ? 'knowledge' : 'manuals') ?? true,
    openCitation: (citation, machineId) =>
      citation.kind === 'article'
        ? navigator.navigate('Article', {
            articleId: sourceRefOf(citation.sourceId).recordId,
            machineId,
          })
        : navigator.navigate('Viewer', viewerParamsOf(citation, machineId)),
  };
}
