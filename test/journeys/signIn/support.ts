import type { Page } from '@playwright/test';
import { HOUR } from '@models/common/Time';
import { extractCode, listSmsTo } from '../../support/onCall';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

export const PROVIDER = { provider: 'Example SSO' };
export const METHODS_PATH = '/sign-in-methods';

export const getMethodCards = (page: Page) =>
  page.getByTestId('sign-in-method');

export const getCodeField = (page: Page) =>
  field(page, t('accounts:code.label'));

export async function logInAtProvider(page: Page, email: string) {
  await page.getByLabel('Company account').fill(email);
  await button(page, 'Log in').click();
}

/** Fills in the number field that the page shows, and returns the code that the gateway received. */
export async function requestSmsCode(page: Page, phone: string) {
  await field(page, t('signIn:kind.phone')).fill(phone);
  await button(page, t('accounts:signIn.sendCode')).click();
  await getCodeField(page).waitFor();
  return extractCode((await listSmsTo(phone)).at(-1).text);
}

export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/**
 * Makes the server see the current session as an hour old, until the next sign-in.
 * The emulators' ID tokens are unsigned, so `auth_time` can be rewritten.
 */
export async function backdateSession(page: Page) {
  const signedInBy = Date.now();
  await page.route('**/request', route => {
    const headers = route.request().headers();
    const [prefix, payload] = headers.authorization.split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
    if (claims.signedInAt <= signedInBy) {
      claims.signedInAt -= HOUR;
    }
    const encoded = Buffer.from(JSON.stringify(claims)).toString('base64url');
    return route.continue({
      headers: { ...headers, authorization: `${prefix}.${encoded}.` },
    });
  });
  await page.reload();
}
