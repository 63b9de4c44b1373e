import { Command } from 'commander';
import { printFailure } from './output';

// npm runs scripts in the project's root; paths are meant from where it was called.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('serialwright').description(
  'After-sales service for machine makers.',
);

// Each command imports its code when it runs, so that the others start quickly.

program
  .command('start')
  .description(
    'Run Serialwright on this computer, for trials. PORT sets the port and SERIALWRIGHT_DATA the data folder.',
  )
  .option('--watch', 'pick up changes to the sources')
  .option('--sample', 'add a sample organisation, with a manual and tickets')
  .action(async options => (await import('./start')).start(options));

program
  .command('ask')
  .description('try manuals on questions before publishing them')
  .requiredOption('--manuals <folder>', 'the PDF files')
  .requiredOption(
    '--questions <folder>',
    'JSON question files; see docs/manual-answers.md',
  )
  .option('--no-ocr', 'skip scanned pages, which take seconds each')
  .action(async options => (await import('./ask')).ask(options));

program
  .command('mail')
  .description('show how a mail will be read')
  .argument('<file>', 'an .eml file; see docs/mail.md')
  .action(async (file: string) => (await import('./mail')).printMail(file));

program
  .command('sla')
  .description('try an SLA policy on a JSON file of cases')
  .argument('<file>', 'due, elapsed and ticket cases; see docs/clocks.md')
  .action(async (file: string) => (await import('./sla')).sla(file));

program
  .command('verify')
  .description("check a machine's exported history")
  .argument('<file>', 'a JSON export; see docs/history.md')
  .option(
    '--head <hash>',
    'a hash from an earlier export or resolution mail, which the history must contain',
  )
  .action(async (file: string, options) =>
    (await import('./verify')).verifyFile(file, options),
  );

program.parseAsync().catch(printFailure);
