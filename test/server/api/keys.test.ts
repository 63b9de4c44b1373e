import { expect, test } from 'vitest';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import { API_SCOPES, apiKeys } from '@models/api/ApiKey';
import { createApiKey, revokeApiKey } from '@models/api/ApiKeyOperations';
import { MINUTE, SECOND } from '@models/common/Time';
import { getRateLimit, REQUESTS_PER_MINUTE } from '@server/api/authenticate';
import { routes } from '@server/api/routes';
import { openServer } from '@server/openServer';
import { rateWindowOf } from '@server/pipeline/rateLimit';
import { bringIn } from '../../../dev/sample/actors';
import {
  createApiClient,
  createProblem,
  openApiWorkshop,
} from '../../support/api';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import {
  openWorkshop,
  person,
  refusalOf,
  stored,
} from '../../support/workshop';

const MINUTE_START = Date.UTC(2026, 0, 5);

test('no stored document holds the secret of a key', async () => {
  const db = isolatedDatabase();
  const { api } = await openApiWorkshop(openServer({ db }));

  const snapshots = await Promise.all(
    (await db.listCollections()).map(collection => collection.get()),
  );
  const dump = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map(doc => doc.data())),
  );

  expect(dump).toContain(api.keyId);
  expect(dump).not.toContain(api.token.slice(-43, -4));
});

test('an agent cannot create a key', async () => {
  const { agent } = await openWorkshop();

  const creation = agent.run(createApiKey, {
    name: 'ERP',
    scopes: ['tickets.read'],
  });

  expect(await refusalOf(creation)).toBe('forbidden');
});

test("another organisation's admin cannot revoke a key", async () => {
  const [{ api }, { admin }] = await Promise.all([
    openApiWorkshop(),
    openWorkshop(),
  ]);

  const revocation = admin.run(revokeApiKey, { keyId: api.keyId });

  expect(await refusalOf(revocation)).toBe('notFound');
});

test('a revoked key is refused on its next request', async () => {
  const { api, admin } = await openApiWorkshop();
  expect((await api.get('/machines')).status).toBe(200);

  await admin.run(revokeApiKey, { keyId: api.keyId });

  expect(await api.get('/machines')).toMatchObject(
    createProblem(401, 'revokedKey'),
  );
});

test.each([
  ['no header', () => '', 'missingKey'],
  ['a malformed token', () => 'Bearer swk_../x', 'invalidKey'],
  [
    'a wrong secret',
    token => `Bearer ${token.slice(0, -8)}AAAAAAAA`,
    'invalidKey',
  ],
])('a request with %s is unauthorised', async (_, createHeader, code) => {
  const { api } = await openApiWorkshop();

  const response = await api.get('/machines', {
    headers: { Authorization: createHeader(api.token) },
  });

  expect(response).toMatchObject(createProblem(401, code));
});

test('every route refuses a key that lacks only its scope', async () => {
  const workshop = await openWorkshop();

  for (const { method, path, scope } of routes) {
    const scopes = API_SCOPES.filter(other => other !== scope);
    const api = await createApiClient(workshop, { scopes });
    const response = await api.send(
      method.toUpperCase(),
      path.replace('/v1', ''),
    );

    expect(response, path).toMatchObject(createProblem(403, 'missingScope'));
  }
});

test('a request records when the key was last used', async () => {
  const { api } = await openApiWorkshop();

  await api.get('/machines', { at: MINUTE_START });

  expect((await stored(apiKeys, api.keyId))?.lastUsedAt).toBe(MINUTE_START);
});

test('the rate limit counts refused requests and lasts until the next minute', async () => {
  const { api, server } = await openApiWorkshop();
  const at = MINUTE_START + 45 * SECOND;
  const [{ name }, id] = rateWindowOf(getRateLimit(api.keyId), at);
  await server.db.doc(`${name}/${id}`).set({ count: REQUESTS_PER_MINUTE - 1 });

  const responses = [
    await api.get('/machines/unknown', { at }),
    await api.get('/machines', { at }),
    await api.get('/machines', { at: MINUTE_START + MINUTE }),
  ];

  expect(responses).toMatchObject([
    { status: 404 },
    { status: 429, headers: { 'Retry-After': '15' } },
    { status: 200 },
  ]);
});

test.each([
  ['deactivated', setMemberActive, { active: false }],
  ['demoted', changeMemberRole, { role: 'agent', customerId: null }],
])(
  'only the keys of an admin who is %s stop working',
  async (_, command, change) => {
    const workshop = await openApiWorkshop(
      openServer({ db: isolatedDatabase() }),
    );
    const { server, admin, api } = workshop;
    const successor = await bringIn(
      server,
      admin,
      person('Successor'),
      'admin',
    );
    const successorApi = await createApiClient({
      ...workshop,
      admin: successor,
    });

    await successor.run(command, { ...change, userId: admin.id });

    expect(await api.get('/machines')).toMatchObject(
      createProblem(401, 'revokedKey'),
    );
    expect((await successorApi.get('/machines')).status).toBe(200);
  },
);
