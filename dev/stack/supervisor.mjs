// Runs the Firebase CLI for as long as standard input stays open. That closes
// however the launcher ends, so even a kill leaves no emulator behind.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';

// The CLI detaches Java from its process group, so Java is asked for a log
// whose name gives its process id.
const JAVA_LOG_OPTION = '-Xlog:gc=error:file=java-%p.log';
const JAVA_LOG_NAME = /^java-(\d+)\.log$/;
const JAVA_LAUNCH_MS = 300;

function kill(pid) {
  try {
    process.kill(pid, 'SIGKILL');
  } catch {
    // It has ended already.
  }
}

const [folder, command, ...args] = process.argv.slice(2);
const cli = spawn(command, args, {
  cwd: folder,
  detached: true,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, JDK_JAVA_OPTIONS: JAVA_LOG_OPTION },
});

await Promise.race([
  once(cli, 'exit'),
  once(process.stdin.resume(), 'close'),
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
]);

kill(-cli.pid);
await delay(JAVA_LAUNCH_MS);
for (const name of await readdir(folder)) {
  const javaPid = JAVA_LOG_NAME.exec(name)?.[1];
  if (javaPid) {
    kill(Number(javaPid));
  }
}
await rm(folder, { recursive: true, force: true, maxRetries: 3 });
process.exit();
