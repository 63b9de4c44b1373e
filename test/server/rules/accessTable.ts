export const PEOPLE = [
  'signedOut',
  'noOrganization',
  'otherOrganization',
  'otherCustomer',
  'deactivated',
  'owner',
  'agent',
  'admin',
] as const;

export type Who = (typeof PEOPLE)[number];

export interface Row {
  /** The record under test belongs to `owner`, a customer user, or to their customer. */
  id?: string;
  fields?: object;
  /** What an allowed update would change. */
  change?: object;
  get?: Who[];
  list?: Who[];
  create?: Who[];
  update?: Who[];
  delete?: Who[];
}

const readBy = (...people: Who[]): Row => ({ get: people, list: people });

const SERVER_ONLY: Row = {};
const STAFF = readBy('agent', 'admin');
const STAFF_AND_CUSTOMER = readBy('owner', 'agent', 'admin');
const MEMBERS: Who[] = ['otherCustomer', 'owner', 'agent', 'admin'];

const mark = (fields: object): Row => ({
  id: 'owner_ticket',
  fields: { orgId: 'maker', userId: 'owner', ticketId: 'ticket', ...fields },
  create: ['owner'],
  update: ['owner'],
});

/** Who may do what in every collection. Anything not listed must be denied. */
export const ACCESS: Record<string, Row> = {
  users: {
    id: 'owner',
    get: ['owner', 'agent', 'admin'],
    list: ['agent', 'admin'],
    update: ['owner'],
    change: { displayName: 'Renamed' },
  },
  profiles: {
    id: 'owner',
    ...STAFF_AND_CUSTOMER,
    update: ['owner'],
    change: { displayName: 'Renamed' },
  },
  alerts: { ...readBy('owner'), update: ['owner'], change: { read: true } },
  alertPreferences: {
    id: 'owner',
    fields: { userId: 'owner', device: [], email: ['tickets'], sms: [] },
    ...readBy('owner'),
    create: ['owner'],
    update: ['owner'],
    change: { sms: ['urgent'] },
  },
  readMarks: {
    ...mark({ readThrough: 1 }),
    ...readBy('owner'),
    change: { readThrough: 2 },
  },
  presence: {
    ...mark({ typing: false, seenAt: 1 }),
    ...STAFF,
    delete: ['owner'],
    change: { typing: true },
  },

  arSignals: {
    id: 'call_owner',
    fields: {
      sessionId: 'call',
      userId: 'owner',
      connectionId: 'connection',
      offerId: '',
      sdp: 'v=0',
      candidates: '',
      joinedAt: 1,
      seenAt: 1,
    },
    ...readBy('owner', 'agent'),
    create: ['owner'],
    update: ['owner'],
    change: { seenAt: 2 },
  },

  organizations: { id: 'maker', get: MEMBERS },
  invites: readBy('admin'),
  customers: STAFF_AND_CUSTOMER,
  contacts: STAFF,
  machineModels: readBy(...MEMBERS),
  entitlements: readBy('owner'),
  machines: STAFF_AND_CUSTOMER,
  historyEvents: STAFF_AND_CUSTOMER,
  slaPolicies: STAFF,
  subscriptions: STAFF,

  tickets: STAFF_AND_CUSTOMER,
  ticketMessages: STAFF_AND_CUSTOMER,
  ticketInternals: STAFF,
  triageItems: STAFF_AND_CUSTOMER,
  mailOriginals: { get: ['owner', 'agent', 'admin'] },
  mailboxes: STAFF,
  savedReplies: STAFF,

  importRuns: readBy('admin'),
  importBatches: readBy('admin'),
  importJobs: SERVER_ONLY,

  erasures: readBy('admin'),
  erasureJobs: SERVER_ONLY,
  dataExports: readBy('owner'),
  apiKeys: readBy('admin'),
  limitSets: STAFF,
  machineTelemetry: { id: 'machine', get: ['owner', 'agent', 'admin'] },
  alarms: STAFF_AND_CUSTOMER,
  workOrders: STAFF_AND_CUSTOMER,
  maintenancePlans: STAFF_AND_CUSTOMER,
  modelPlans: STAFF,
  hourMeters: SERVER_ONLY,
  onCallShifts: STAFF,
  smsNumbers: { id: 'owner', ...readBy('owner') },

  parts: STAFF,
  stockMovements: STAFF,
  orders: STAFF_AND_CUSTOMER,
  erpEndpoints: readBy('admin'),
  webhookDeliveries: STAFF,

  cadConversions: readBy('admin'),
  cadJobs: SERVER_ONLY,
  catalogueDrafts: readBy('admin'),
  catalogues: STAFF_AND_CUSTOMER,
  renamedParts: SERVER_ONLY,
  retiredMatches: SERVER_ONLY,
  mapDrafts: readBy('admin'),
  decisionMaps: STAFF_AND_CUSTOMER,
  mapVersions: SERVER_ONLY,
  mapRuns: { get: ['owner', 'agent', 'admin'] },
  courses: readBy('admin'),
  courseListings: STAFF_AND_CUSTOMER,
  enrolments: STAFF_AND_CUSTOMER,

  arSessions: STAFF_AND_CUSTOMER,
  arCaptions: readBy('owner', 'agent'),

  documents: STAFF,
  kbArticles: STAFF,
  articleSearchEntries: SERVER_ONLY,
  listings: readBy('owner'),
  conversations: readBy('owner'),
  chatTurns: readBy('owner'),
  questionGroups: STAFF,
  pins: STAFF,
  glossaryTerms: STAFF,

  apiKeyHashes: SERVER_ONLY,
  chatSheets: SERVER_ONLY,
  docChunks: SERVER_ONLY,
  effects: SERVER_ONLY,
  erpSecrets: SERVER_ONLY,
  historyHeads: SERVER_ONLY,
  identities: SERVER_ONLY,
  indexJobs: SERVER_ONLY,
  indexManifests: SERVER_ONLY,
  indexPacks: SERVER_ONLY,
  indexParts: SERVER_ONLY,
  mailboxSecrets: SERVER_ONLY,
  mailReferences: SERVER_ONLY,
  orderCounters: SERVER_ONLY,
  pendingReportRows: SERVER_ONLY,
  publishedSources: SERVER_ONLY,
  prefetchBundles: SERVER_ONLY,
  rateWindows: SERVER_ONLY,
  readingChunks: SERVER_ONLY,
  receipts: SERVER_ONLY,
  reportPages: SERVER_ONLY,
  restores: SERVER_ONLY,
  signInChallenges: SERVER_ONLY,
  signInFlows: SERVER_ONLY,
  smsChallenges: SERVER_ONLY,
  staffRosters: SERVER_ONLY,
  ticketCounters: SERVER_ONLY,
  ticketWords: SERVER_ONLY,
  uniqueKeys: SERVER_ONLY,
  uploadParts: SERVER_ONLY,
  uploads: SERVER_ONLY,
  vectorJobs: SERVER_ONLY,
  vectorParts: SERVER_ONLY,
  workOrderCounters: SERVER_ONLY,
};
