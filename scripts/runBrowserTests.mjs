// Runs `playwright test` with this script's arguments, in shards that each start their own emulators.
import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

// One Firestore emulator slows down with every page that it has served, and times out after about 60 tests.
const TESTS_PER_SHARD = 30;
const REPORTS_DIRECTORY = 'test-results/reports';

const command = ['test', ...process.argv.slice(2)];
const listing = execFileSync('playwright', [...command, '--list'], {
  encoding: 'utf8',
});
const [, testCount] = listing.match(/^Total: (\d+) test/m);
const shardCount = Math.ceil(Number(testCount) / TESTS_PER_SHARD);

rmSync(REPORTS_DIRECTORY, { recursive: true, force: true });
const failedShards = [];
for (let shard = 1; shard <= shardCount; shard++) {
  const { status, signal } = spawnSync(
    'playwright',
    [
      ...command,
      `--shard=${shard}/${shardCount}`,
      `--output=test-results/shard-${shard}`,
      '--reporter=list,blob',
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        PLAYWRIGHT_BLOB_OUTPUT_FILE: `${REPORTS_DIRECTORY}/shard-${shard}.zip`,
      },
    },
  );
  if (status !== 0) {
    failedShards.push(`Shard ${shard} exited with ${signal ?? status}.`);
  }
}

if (failedShards.length > 0) {
  // Repeats the failures of all shards, because a truncated CI log keeps only its end.
  spawnSync(
    'playwright',
    ['merge-reports', '--reporter=dot', REPORTS_DIRECTORY],
    { stdio: 'inherit' },
  );
  console.error(failedShards.join('\n'));
  process.exitCode = 1;
}
