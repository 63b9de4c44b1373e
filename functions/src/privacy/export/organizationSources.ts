import { courses } from '@models/academy/Course';
import { enrolments } from '@models/academy/Enrolment';
import { organizations } from '@models/accounts/Organization';
import { profiles, users } from '@models/accounts/User';
import { apiKeys } from '@models/api/ApiKey';
import { catalogueDrafts, catalogues } from '@models/catalogues/Catalogue';
import type { Collection, Stored } from '@models/common/Collection';
import { contacts } from '@models/contacts/Contact';
import {
  decisionMaps,
  mapDrafts,
  mapVersions,
} from '@models/decisionMaps/DecisionMap';
import { mapRuns } from '@models/decisionMaps/MapRun';
import { erpEndpoints } from '@models/erp/ErpEndpoint';
import { historyEvents } from '@models/history/HistoryEvent';
import { kbArticles } from '@models/knowledge/Article';
import { customers } from '@models/machines/Customer';
import { machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { mailboxes } from '@models/mail/Mailbox';
import { mailOriginals } from '@models/mail/MailOriginal';
import { hourMeters } from '@models/maintenance/HourMeter';
import {
  maintenancePlans,
  modelPlans,
} from '@models/maintenance/MaintenancePlan';
import {
  glossaryTerms,
  pins,
  questionGroups,
} from '@models/manuals/ChatReview';
import { documents } from '@models/manuals/Document';
import { onCallShifts } from '@models/onCall/OnCallShift';
import { orders } from '@models/orders/Order';
import { parts } from '@models/parts/Part';
import { stockMovements } from '@models/parts/StockMovement';
import { slaPolicies, subscriptions } from '@models/plans/Subscription';
import { erasures } from '@models/privacy/Erasure';
import { arSessions } from '@models/remote/ArSession';
import { alarms } from '@models/telemetry/Alarm';
import { machineTelemetry } from '@models/telemetry/Sensor';
import { limitSets } from '@models/telemetry/SensorLimit';
import { savedReplies } from '@models/tickets/SavedReply';
import { tickets } from '@models/tickets/Ticket';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { triageItems } from '@models/triage/TriageItem';
import { workOrders } from '@models/workOrders/WorkOrder';
import { uploads } from '@server/media/upload';
import {
  decodeChunk,
  getChunkSeries,
  readingChunks,
} from '@server/telemetry/chunks';
import { type ExportSource, isAttachment } from './exportSource';

const defineSource = <T extends Stored & { orgId: string | null }>(
  collection: Collection<T>,
  convert: ExportSource<T>['convert'] = record => record,
): ExportSource<T> => ({
  collection,
  getFilters: ({ orgId }) => [['orgId', '==', orgId]],
  convert,
});

/** Omits secrets, derived data, and what only one user may read. */
export const ORGANIZATION_SOURCES: ExportSource[] = [
  {
    collection: organizations,
    getFilters: ({ orgId }) => [['id', '==', orgId]],
    convert: record => record,
  },
  defineSource(users),
  defineSource(profiles),
  defineSource(contacts),
  defineSource(erasures),
  defineSource(customers),
  defineSource(machineModels),
  defineSource(machines),
  defineSource(subscriptions),
  defineSource(slaPolicies),
  defineSource(tickets),
  defineSource(ticketInternals),
  defineSource(ticketMessages),
  defineSource(mailOriginals),
  defineSource(triageItems),
  defineSource(savedReplies),
  defineSource(arSessions),
  defineSource(onCallShifts),
  defineSource(documents),
  defineSource(kbArticles),
  defineSource(questionGroups),
  defineSource(pins),
  defineSource(glossaryTerms),
  defineSource(modelPlans),
  defineSource(maintenancePlans),
  defineSource(hourMeters),
  defineSource(workOrders),
  defineSource(mapDrafts),
  defineSource(decisionMaps),
  defineSource(mapVersions),
  defineSource(mapRuns),
  defineSource(courses),
  defineSource(enrolments),
  defineSource(parts),
  defineSource(stockMovements),
  defineSource(catalogueDrafts),
  defineSource(catalogues),
  defineSource(orders),
  defineSource(limitSets),
  defineSource(machineTelemetry),
  defineSource(alarms),
  defineSource(readingChunks, (chunk, { server }) => ({
    ...getChunkSeries(chunk),
    readings: decodeChunk(chunk, server.now()),
  })),
  defineSource(mailboxes),
  defineSource(erpEndpoints),
  defineSource(apiKeys),
  defineSource(historyEvents),
  defineSource(uploads, upload => (isAttachment(upload) ? upload : null)),
];
