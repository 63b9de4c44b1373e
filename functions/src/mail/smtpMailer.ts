import { SECOND } from '@models/common/Time';
import type { Settings } from '@server/settings';
import type { Mailer } from './mailer';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function smtpMailer({
  SMTP_URL,
  MAIL_FROM,
  APP_URL,
}: Settings): Mailer | null {
  if (!SMTP_URL) {
    return null;
  }
  const { protocol, hostname, port, username, password } = new URL(SMTP_URL);
  return {
    async send({ to, subject, text }, id) {
      const { createTransport } = await import('nodemailer');
      await createTransport({
        host: hostname,
        port: port ? Number(port) : undefined,
        secure: protocol === 'smtps:',
        requireTLS: !LOOPBACK.includes(hostname),
        auth: username
          ? {
              user: decodeURIComponent(username),
              pass: decodeURIComponent(password),
            }
          : undefined,
        connectionTimeout: 10 * SECOND,
        greetingTimeout: 10 * SECOND,
        socketTimeout: 20 * SECOND,
      }).sendMail({
        from: MAIL_FROM,
        to: { name: '', address: to },
        subject,
        text,
        messageId: `<${id}@${new URL(APP_URL).hostname}>`,
        // RFC 3834: absence notices must not answer us.
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
