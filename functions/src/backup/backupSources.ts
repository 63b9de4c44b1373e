import { courseListings } from '@models/academy/Course';
import { invites } from '@models/accounts/Invite';
import { organizations } from '@models/accounts/Organization';
import { users } from '@models/accounts/User';
import { alerts } from '@models/alerts/Alert';
import { alertPreferences } from '@models/alerts/AlertPreferences';
import { apiKeys } from '@models/api/ApiKey';
import { cadConversions } from '@models/catalogues/CadConversion';
import { catalogueDrafts, catalogues } from '@models/catalogues/Catalogue';
import type { Collection, Stored } from '@models/common/Collection';
import { webhookDeliveries } from '@models/erp/WebhookDelivery';
import { historyHeads } from '@models/history/HistoryEvent';
import { importBatches, importRuns } from '@models/imports/ImportRun';
import { kbArticles } from '@models/knowledge/Article';
import { machines } from '@models/machines/Machine';
import { chatTurns, conversations } from '@models/manuals/Chat';
import { documents } from '@models/manuals/Document';
import { listings } from '@models/manuals/Listing';
import { entitlements } from '@models/plans/Entitlement';
import { dataExports } from '@models/privacy/DataExport';
import { erasures } from '@models/privacy/Erasure';
import { arSessions } from '@models/remote/ArSession';
import { arSignals } from '@models/remote/ArSignal';
import { arCaptions } from '@models/remote/Caption';
import { smsNumbers } from '@models/sms/SmsNumber';
import { presence } from '@models/tickets/Presence';
import { readMarks } from '@models/tickets/ReadMark';
import { staffRosters } from '@server/accounts/staffRoster';
import { apiKeyHashes } from '@server/api/tokens';
import { cadJobs } from '@server/catalogues/cadJobs';
import { renamedParts } from '@server/catalogues/renamedParts';
import { retiredMatches } from '@server/catalogues/replaceView';
import { pendingEffects } from '@server/effects/effect';
import { erpSecrets } from '@server/erp/signingSecret';
import { importJobs } from '@server/imports/importJobs';
import { articleSearchEntries } from '@server/knowledge/searchIndex';
import { mailboxSecrets } from '@server/mail/mailbox/mailboxStore';
import { mailReferences } from '@server/mail/references';
import { chatSheets } from '@server/manuals/chat/sheets';
import { docChunks } from '@server/manuals/library/indexing/chunks';
import { indexJobs } from '@server/manuals/library/indexing/jobs';
import {
  indexPacks,
  indexParts,
  manifests,
  publishedSources,
} from '@server/manuals/library/sources/records';
import {
  vectorJobs,
  vectorParts,
} from '@server/manuals/modelServer/vectorRecords';
import { orderCounters } from '@server/orders/submitHandler';
import { uniqueKeys } from '@server/pipeline/uniqueKeys';
import { prefetchBundles } from '@server/prefetch/bundles';
import { erasureJobs } from '@server/privacy/erasure/erasureJobs';
import { ORGANIZATION_SOURCES } from '@server/privacy/export/organizationSources';
import { reportPages } from '@server/reports/pages';
import { pendingReportRows } from '@server/reports/pendingRows';
import { identities } from '@server/signIn/identities';
import { smsChallenges } from '@server/sms/verification';
import { ticketCounters } from '@server/tickets/opening';
import { ticketWords } from '@server/tickets/search/wordIndex';
import { workOrderCounters } from '@server/workOrders/workOrderRecords';
import {
  type BackupSource,
  type OrganizationScope,
  selectByOrgId,
  selectByParentId,
  selectByReference,
  selectReceipts,
  selectSingleton,
} from './sourceReaders';

const EXPORTED_COLLECTIONS = ORGANIZATION_SOURCES.map(
  ({ collection }) => collection,
).filter(collection => collection !== organizations);

/** Collections with an `orgId` that the admin's data export omits. */
const UNEXPORTED_COLLECTIONS: Collection<Stored & { orgId: string }>[] = [
  alerts,
  articleSearchEntries,
  cadConversions,
  chatSheets,
  chatTurns,
  conversations,
  courseListings,
  dataExports,
  docChunks,
  entitlements,
  importBatches,
  importRuns,
  indexPacks,
  indexParts,
  invites,
  listings,
  mailReferences,
  manifests,
  pendingEffects,
  pendingReportRows,
  presence,
  prefetchBundles,
  publishedSources,
  readMarks,
  renamedParts,
  reportPages,
  retiredMatches,
  staffRosters,
  ticketWords,
  uniqueKeys,
  vectorParts,
  webhookDeliveries,
];

/** Every record that belongs to an organisation. A source comes after its parents. */
export const BACKUP_SOURCES: BackupSource[] = [
  selectSingleton(organizations),
  selectSingleton(erpSecrets),
  selectSingleton(mailboxSecrets),
  selectSingleton(orderCounters),
  selectSingleton(ticketCounters),
  selectSingleton(workOrderCounters),
  ...EXPORTED_COLLECTIONS.map(selectByOrgId),
  ...UNEXPORTED_COLLECTIONS.map(selectByOrgId),
  // An erased user's document has no `orgId`.
  selectByParentId(users, erasures),
  selectByParentId(apiKeyHashes, apiKeys),
  selectByParentId(erasureJobs, erasures),
  selectByParentId(historyHeads, machines),
  selectByParentId(smsChallenges, users),
  selectByReference(alertPreferences, 'userId', [users, 'id']),
  selectByReference(identities, 'userId', [users, 'id']),
  selectByReference(smsNumbers, 'userId', [users, 'id']),
  selectByReference(arCaptions, 'sessionId', [arSessions, 'id']),
  selectByReference(arSignals, 'sessionId', [arSessions, 'id']),
  selectByReference(cadJobs, 'runId', [cadConversions, 'id']),
  selectByReference(importJobs, 'runId', [importRuns, 'id']),
  selectByReference(
    indexJobs,
    'runId',
    [documents, 'runId'],
    [docChunks, 'runId'],
    [indexParts, 'runId'],
  ),
  selectByReference(
    vectorJobs,
    'id',
    [documents, 'id'],
    [kbArticles, 'id'],
    [vectorParts, 'recordId'],
  ),
  selectReceipts(users, apiKeys),
];

/** One of their documents may approach Firestore's limit of 1 MiB. */
const LARGE_DOCUMENT_COLLECTIONS: Collection[] = [
  catalogueDrafts,
  catalogues,
  chatSheets,
  indexPacks,
  indexParts,
  manifests,
  prefetchBundles,
  reportPages,
  vectorParts,
];

export const getPageSize = (collection: Collection): number =>
  LARGE_DOCUMENT_COLLECTIONS.includes(collection) ? 20 : 1000;

/** Reads all of BACKUP_SOURCES, holding one page and the parents' keys in memory. */
export async function* readOrganization(
  scope: OrganizationScope,
): AsyncGenerator<{ collection: Collection; records: Stored[] }> {
  const references = BACKUP_SOURCES.flatMap(source =>
    source.parentFields.map(([parent, field]) => ({
      source,
      parent,
      field: field as keyof Stored,
      keys: new Set<string>(),
    })),
  );
  for (const source of BACKUP_SOURCES) {
    const { collection } = source;
    const parentKeys = references
      .filter(reference => reference.source === source)
      .flatMap(({ keys }) => [...keys]);
    const childReferences = references.filter(
      ({ parent }) => parent === collection,
    );
    const pages = source.readPages(
      scope,
      [...new Set(parentKeys)],
      getPageSize(collection),
    );
    for await (const records of pages) {
      for (const { field, keys } of childReferences) {
        records.forEach(record => keys.add(record[field]));
      }
      if (records.length > 0) {
        yield { collection, records };
      }
    }
  }
}
