import { readFile, stat } from 'node:fs/promises';
import { MAIL_LIMITS, MAX_INBOUND_MEGABYTES } from '@models/mail/MailLimits';
import { type InboundMail, parseMail } from '@server/mail/parsing/parseMail';
import { printResult } from './output';

async function readMailFile(file: string): Promise<InboundMail> {
  try {
    if ((await stat(file)).size > MAIL_LIMITS.inboundBytes) {
      throw new Error(`The file is larger than ${MAX_INBOUND_MEGABYTES} MB.`);
    }
    return await parseMail(await readFile(file));
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
}

export async function printMail(file: string): Promise<void> {
  const mail = await readMailFile(file);
  printResult({
    subject: mail.subject,
    from: mail.from?.address ?? null,
    messageId: mail.messageId,
    text: mail.text,
    automatic: mail.automaticKind !== null,
    automaticKind: mail.automaticKind,
    attachments: mail.attachments.map(({ name }) => name),
    ...(mail.bounce && { failedRecipient: mail.bounce.failedRecipient }),
  });
}
