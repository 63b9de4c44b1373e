import { countBy } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '@models/common/Time';
import { subjects } from '@server/subjects';
import { createDump, parseDump } from '../../support/databaseDump';
import { FIXTURE_VERSIONS } from '../../support/fixtureSets';
import { loadOrganization } from '../fixtures/support';

/** After this time the fixture's leases, clocks, invites, uploads and work orders are all due. */
const AGE = 40 * DAY;

async function countDocumentsAfterSweeps(concurrency: number) {
  const { server, clear } = await loadOrganization(
    FIXTURE_VERSIONS.at(-1),
    AGE,
  );
  onTestFinished(clear);
  // One subject at a time, because the order of subjects also changes the outcome.
  for (const sweep of subjects.flatMap(subject => subject.sweeps ?? [])) {
    await Promise.all(Array.from({ length: concurrency }, () => sweep(server)));
  }
  const documents = parseDump(await createDump(server.db));
  return countBy(documents, ({ collection }) => collection);
}

test("every subject's sweep leaves the same documents when it runs twice at once", async () => {
  expect(await countDocumentsAfterSweeps(2)).toEqual(
    await countDocumentsAfterSweeps(1),
  );
});
