import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PartialMailDevConfig } from 'maildev';
import { projectPath } from '../../scripts/projectPath';
import { LOOPBACK, loopbackUrl } from './addresses';

export interface Mailbox {
  smtpUrl: string;
  url: string;
  stop: () => Promise<unknown>;
}

/** An SMTP server that keeps every mail in `folder` and sends none on. */
export async function startMailbox(folder: string): Promise<Mailbox> {
  const config: PartialMailDevConfig = {
    ip: LOOPBACK,
    smtp: 0,
    webIp: LOOPBACK,
    web: 0,
    mailDirectory: folder,
    hideExtensions: ['STARTTLS'],
    silent: true,
  };
  // MailDev prints even when silent; a thread has a standard output of its own.
  const thread = new Worker(projectPath('dev/stack/mailboxThread.mjs'), {
    workerData: config,
    execArgv: [],
    stdout: true,
  });
  const [{ smtpPort, webPort }] = await once(thread, 'message');

  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtpPort}`,
    url: loopbackUrl(webPort),
    stop: () => thread.terminate(),
  };
}
