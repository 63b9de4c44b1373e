import { Command } from 'commander';
import { printFailure } from './output';

// npm runs scripts in the project's root; paths are meant from where it was called.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('serialwright').description(
  'After-sales service for machine makers.',
);

// Each command imports its code when it runs, so that the others start quickly.

program.parseAsync().catch(printFailure);
