import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmod,
  mkdir,
  mkdtemp,
  readdir,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { ImapFlow } from 'imapflow';
import pRetry from 'p-retry';
import which from 'which';
import { LOOPBACK } from '../../../dev/stack/addresses';
import { MAILBOX_PASSWORD } from '../../support/smtpListener';

export const getTlsFiles = () => ({
  certificateFile: String(process.env.NODE_EXTRA_CA_CERTS),
  keyFile: String(process.env.SERIALWRIGHT_TEST_TLS_KEY),
});

/** Dovecot refuses to handle mail as root, and cannot switch users otherwise. */
function getUserSettings() {
  const { uid, gid, username } = userInfo();
  return uid === 0
    ? 'mail_uid = nobody\nmail_gid = nogroup'
    : `mail_uid = ${uid}\nmail_gid = ${gid}\ndefault_login_user = ${username}\ndefault_internal_user = ${username}\ndefault_internal_group = ${gid}`;
}

/** In the syntax of Dovecot 2.3. */
const createConfig = (
  directory: string,
  startTlsPort: number,
  tlsPort: number,
) => `
${getUserSettings()}
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = /dev/stderr
info_log_path = /dev/null
protocols = imap
listen = ${LOOPBACK}
first_valid_uid = 1
mail_location = maildir:${directory}/mail/%u
ssl_cert = <${getTlsFiles().certificateFile}
ssl_key = <${getTlsFiles().keyFile}
auth_failure_delay = 0
passdb {
  driver = static
  args = password=${MAILBOX_PASSWORD}
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${startTlsPort}
  }
  inet_listener imaps {
    port = ${tlsPort}
  }
}
`;

/** A private Dovecot instance on loopback. Every username has a mailbox, with MAILBOX_PASSWORD. */
export async function startDovecot() {
  const binary = await which('dovecot', {
    path: `${process.env.PATH}:/usr/sbin`,
    nothrow: true,
  });
  if (!binary) {
    throw new Error(
      'dovecot is not on PATH. Install the dovecot-imapd package.',
    );
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'serialwright-imap-'));
  const mailDirectory = path.join(directory, 'mail');
  await chmod(directory, 0o755);
  await mkdir(mailDirectory);
  await chmod(mailDirectory, 0o1777);
  const startTlsPort = await getPort({ host: LOOPBACK });
  const tlsPort = await getPort({ host: LOOPBACK });
  const configFile = path.join(directory, 'dovecot.conf');
  await writeFile(configFile, createConfig(directory, startTlsPort, tlsPort));
  const child = spawn(binary, ['-F', '-c', configFile], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  /** Runs `task` on the user's INBOX, as a person's mail program would. */
  async function withInbox<Result>(
    username: string,
    task: (client: ImapFlow) => Promise<Result>,
  ) {
    const client = new ImapFlow({
      host: LOOPBACK,
      servername: 'localhost',
      port: tlsPort,
      secure: true,
      auth: { user: username, pass: MAILBOX_PASSWORD },
      logger: false,
    });
    await client.connect();
    await client.mailboxOpen('INBOX');
    const result = await task(client);
    await client.logout();
    return result;
  }

  async function stop() {
    child.kill();
    await exited;
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }

  try {
    await pRetry(() => withInbox('startup', client => client.noop()), {
      retries: 50,
      minTimeout: 200,
      factor: 1,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    startTlsPort,
    tlsPort,
    withInbox,
    /** Deletes the UID list and indexes, so that Dovecot renumbers under a new UIDVALIDITY. */
    async resetUids(username: string) {
      const maildir = path.join(mailDirectory, username);
      const names = (await readdir(maildir)).filter(name =>
        /^dovecot(-uidlist|\.index|\.list\.index)/.test(name),
      );
      await Promise.all(names.map(name => rm(path.join(maildir, name))));
    },
    stop,
  };
}

export type Dovecot = Awaited<ReturnType<typeof startDovecot>>;
