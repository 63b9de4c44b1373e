// Runs `playwright test` with this script's arguments, in shards that each start their own emulators.
import { execFileSync, spawnSync } from 'node:child_process';

// One Firestore emulator slows down with every page that it has served, and times out after about 60 tests.
const TESTS_PER_SHARD = 30;

const command = ['test', ...process.argv.slice(2)];
const listing = execFileSync('playwright', [...command, '--list'], {
  encoding: 'utf8',
});
const [, testCount] = listing.match(/^Total: (\d+) test/m);
const shardCount = Math.ceil(Number(testCount) / TESTS_PER_SHARD);

for (let shard = 1; shard <= shardCount; shard++) {
  const { status } = spawnSync(
    'playwright',
    [
      ...command,
      `--shard=${shard}/${shardCount}`,
      `--output=test-results/shard-${shard}`,
    ],
    { stdio: 'inherit' },
  );
  if (status !== 0) {
    process.exitCode = 1;
  }
}
