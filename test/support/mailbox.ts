import { setTimeout as delay } from 'node:timers/promises';
import { stack, TRIGGER_TIMEOUT } from './stack';

interface Address {
  address: string;
  name: string;
}

export interface Mail {
  id: string;
  time: string;
  subject: string;
  text: string;
  html?: string;
  from: Address[];
  to: Address[];
  headers: Record<string, string>;
  attachments?: { filename: string; contentType: string; size: number }[];
}

interface Wanted {
  /** Must match the subject or the text. */
  matching?: RegExp;
  timeoutMs?: number;
}

const POLL_MS = 100;
const taken = new Set<string>();

/** Every mail that has reached `address` so far, oldest first. */
export async function mailsTo(address: string): Promise<Mail[]> {
  const query = new URLSearchParams({ 'to.address': address });
  const response = await fetch(`${stack().mailboxUrl}/api/email?${query}`);
  return (await response.json()) as Mail[];
}

/** The oldest mail to `address` that no earlier call has returned. */
export async function waitForMail(
  address: string,
  { matching = /^/, timeoutMs = TRIGGER_TIMEOUT.timeout }: Wanted = {},
): Promise<Mail> {
  const deadline = performance.now() + timeoutMs;
  do {
    const mail = (await mailsTo(address)).find(
      ({ id, subject, text }) =>
        !taken.has(id + address) &&
        (matching.test(subject) || matching.test(text)),
    );
    if (mail) {
      taken.add(mail.id + address);
      return mail;
    }
    await delay(POLL_MS);
  } while (performance.now() < deadline);
  throw new Error(`No new mail matching ${matching} reached ${address}.`);
}
