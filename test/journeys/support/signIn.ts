import { expect, type Locator, type Page } from '@playwright/test';
import { requestSignInCode } from '@models/signIn/SignInOperations';
import { openServer } from '@server/openServer';
import { rateWindowOf } from '@server/pipeline/rateLimit';
import { listAddressLimits } from '@server/signIn/codeChannels';
import { mailsTo } from '../../support/mailbox';
import { t } from './strings';

const FIRST_LOAD = { timeout: 90_000 };

export const button = (within: Page | Locator, name: string): Locator =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, name: string): Locator =>
  within.getByRole('textbox', { name, exact: true });

/** Tests sign one actor in more often than a person may. */
async function forgetEarlierCodes(email: string): Promise<void> {
  const server = openServer();
  await Promise.all(
    listAddressLimits(server, { email }).map(limit => {
      const [collection, id] = rateWindowOf(limit, server.now());
      return server.db.doc(`${collection.name}/${id}`).delete();
    }),
  );
}

/** Presses a button that sends a code, and reads that very code from the mailbox. */
export async function codeSentBy(
  send: Locator,
  email: string,
): Promise<string> {
  const [request] = await Promise.all([
    send
      .page()
      .waitForRequest(
        sent =>
          sent.url().endsWith('/signIn') &&
          sent.postDataJSON()?.data.type === requestSignInCode.type,
      ),
    send.click(),
  ]);
  const reply = await (await request.response())?.json();
  expect(reply, 'the answer to asking for a code').toHaveProperty('result');
  const { challengeId } = reply.result.result;
  const mailedCode = async () =>
    (await mailsTo(email))
      .find(({ headers }) => headers['message-id'].includes(challengeId))
      ?.subject.match(/\d+/)?.[0] ?? '';
  await expect.poll(mailedCode).not.toBe('');
  return mailedCode();
}

/** Works the sign-in screen that the page is showing. */
export async function signInWithMailedCode(
  page: Page,
  { email }: { email: string },
): Promise<void> {
  await field(page, t('accounts:email')).fill(email, FIRST_LOAD);
  const code = await codeSentBy(
    button(page, t('accounts:signIn.sendCode')),
    email,
  );
  const codeField = field(page, t('accounts:code.label'));
  await codeField.fill(code);
  await expect(codeField).toBeHidden(FIRST_LOAD);
  await expect(
    page.getByRole('heading', { name: t('productName'), exact: true }),
  ).toBeHidden(FIRST_LOAD);
}

/** Like `signInWithMailedCode`, for an address that may have reached its rate limit. */
export async function signInHere(
  page: Page,
  person: { email: string },
): Promise<void> {
  await forgetEarlierCodes(person.email);
  await signInWithMailedCode(page, person);
}

/** Opens `path` and signs in. It returns once the launch screen has gone. */
export async function signIn(
  page: Page,
  person: { email: string },
  path = '/',
): Promise<void> {
  await page.goto(path);
  await signInHere(page, person);
}
