import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ERASURE_STEPS } from '@server/privacy/erasure/erasureSteps';
import { ORGANIZATION_SOURCES } from '@server/privacy/export/organizationSources';
import { USER_SOURCES } from '@server/privacy/export/userSources';
import { readCatalogue } from '../../../scripts/firestore/catalogue';

const { collections } = await readCatalogue();

const splitNames = (text: string) => text.trim().split(/\s+/);

/** Derived data, counters, jobs and secrets: neither personal nor exported. */
const TECHNICAL = splitNames(`
  cadConversions cadJobs renamedParts retiredMatches
  apiKeyHashes articleSearchEntries chatSheets courseListings docChunks entitlements erpSecrets
  historyHeads importBatches importJobs importRuns indexJobs indexManifests indexPacks indexParts
  listings mailReferences mailboxSecrets orderCounters pendingReportRows publishedSources
  rateWindows receipts reportPages restores staffRosters ticketCounters uniqueKeys vectorJobs vectorParts
  prefetchBundles webhookDeliveries workOrderCounters
`);

/** Erased by the command itself, or together with the record that they are derived from. */
const ERASED_WITHOUT_STEP = splitNames(`
  contacts erasureJobs identities profiles signInChallenges ticketWords uploadParts users
`);

/** These refer to people by id at most. */
const IMPERSONAL = splitNames(`
  catalogueDrafts catalogues
  alarms apiKeys courses customers decisionMaps erasures erpEndpoints glossaryTerms hourMeters
  kbArticles limitSets machineModels machineTelemetry machines mailboxes maintenancePlans mapDrafts
  mapRuns mapVersions modelPlans documents organizations parts pins savedReplies signInFlows
  readingChunks slaPolicies subscriptions
`);

/** One user's own records, and short-lived ones. */
const NOT_THE_ORGANIZATIONS = splitNames(`
  alertPreferences alerts arCaptions arSignals chatTurns conversations dataExports effects
  erasureJobs identities invites presence readMarks signInChallenges signInFlows smsChallenges
  smsNumbers ticketWords uploadParts
`);

const listUncovered = (entries, ...exemptions: string[][]) =>
  difference(
    collections.map(({ name }) => name),
    [...entries.map(({ collection }) => collection.name), ...exemptions.flat()],
  );

test('every collection has an erasure step or is known to need none', () => {
  expect(
    listUncovered(ERASURE_STEPS, TECHNICAL, ERASED_WITHOUT_STEP, IMPERSONAL),
  ).toEqual([]);
});

test("every collection is in the organisation's export or is known not to belong there", () => {
  expect(
    listUncovered(ORGANIZATION_SOURCES, TECHNICAL, NOT_THE_ORGANIZATIONS),
  ).toEqual([]);
});

test('no scan filters on a field that Firestore does not index', () => {
  const unindexedFilters = [
    ...ERASURE_STEPS,
    ...ORGANIZATION_SOURCES,
    ...USER_SOURCES,
  ].flatMap(({ collection, getFilters }) =>
    getFilters({})
      .filter(([path]) => collection.unindexed.includes(path.split('.')[0]))
      .map(([path]) => `${collection.name}.${path}`),
  );

  expect(unindexedFilters).toEqual([]);
});
