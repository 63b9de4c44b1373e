import { SECOND } from '@models/common/Time';
import type { Settings } from '@server/settings';
import type { SmsSender } from './smsSender';

const REQUEST_TIMEOUT_MS = 10 * SECOND;

/** The GSM 03.38 default alphabet, without its Greek letters. Other text needs UCS-2. */
const GSM_TEXT = /^[\n -Z_a-z£¥§¡¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùü]*$/;
const CODING = { gsm: '0', ucs2: '2' };

/** A client for Kannel's `sendsms` HTTP interface, or null if SMS_GATEWAY_URL is not set. */
export function createHttpSmsSender({
  SMS_GATEWAY_URL,
  SMS_FROM,
}: Settings): SmsSender | null {
  if (!SMS_GATEWAY_URL) {
    return null;
  }
  const { origin, pathname, username, password } = new URL(SMS_GATEWAY_URL);
  return {
    async send({ to, text }) {
      // POST keeps credentials and codes out of the access logs of proxies.
      const response = await fetch(origin + pathname, {
        method: 'POST',
        headers: {
          'Content-Type': 'text/plain; charset=UTF-8',
          'X-Kannel-Username': decodeURIComponent(username),
          'X-Kannel-Password': decodeURIComponent(password),
          'X-Kannel-To': to,
          'X-Kannel-Coding': GSM_TEXT.test(text) ? CODING.gsm : CODING.ucs2,
          ...(SMS_FROM && { 'X-Kannel-From': SMS_FROM }),
        },
        body: text,
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS gateway returned HTTP ${response.status}.`);
      }
    },
  };
}
