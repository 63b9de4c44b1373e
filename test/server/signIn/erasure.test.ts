import { expect, test } from 'vitest';
import {
  linkAddress,
  startPasskeyRegistration,
} from '@models/signIn/MethodOperations';
import { signInChallenges } from '@server/signIn/codes';
import { commitSeparately, signInFlows, startFlow } from '@server/signIn/flows';
import { identities } from '@server/signIn/identities';
import { eraseSignInData } from '@server/signIn/userData';
import { generateMobileNumber } from '../../support/onCall';
import { createSignInFixture } from '../../support/signIn';

/** Leaves two identities, two pending codes and two flows. */
async function createMemberWithSignInData(fixture) {
  const member = await fixture.createMember();
  const phone = generateMobileNumber();
  await member.run(linkAddress, await fixture.requestCode({ phone }));
  await fixture.requestCode({ phone });
  await fixture.requestCode({ email: member.email });
  await member.run(startPasskeyRegistration, {});
  const proof = { id: 'unlinked', kind: 'provider', label: member.email };
  await commitSeparately(fixture.server, async attempt =>
    startFlow(attempt, 'providerSignUp', { proof }),
  );
  return fixture.readUser(member.id);
}

test("an erasure deletes that user's identities, codes and flows, and no one else's", async () => {
  const fixture = createSignInFixture();
  const listRecordIds = () =>
    Promise.all(
      [identities, signInChallenges, signInFlows].map(async ({ name }) =>
        (await fixture.server.db.collection(name).get()).docs.map(
          ({ id }) => id,
        ),
      ),
    );
  await createMemberWithSignInData(fixture);
  const expectedIds = await listRecordIds();
  const user = await createMemberWithSignInData(fixture);

  await commitSeparately(fixture.server, attempt =>
    eraseSignInData(attempt, user),
  );

  expect(await listRecordIds()).toEqual(expectedIds);
});
