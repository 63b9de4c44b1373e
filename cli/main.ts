#!/usr/bin/env node
import { Argument, Command, Option } from 'commander';
import { version } from '../package.json';
import { IS_CHECKOUT } from '../scripts/installation';
import { printFailure } from './output';

if (IS_CHECKOUT) {
  // npm runs scripts in the project's root; paths are meant from where it was called.
  process.chdir(process.env.INIT_CWD ?? '.');
}

const program = new Command('serialwright')
  .description('After-sales service for machine makers.')
  .version(version);

// Each command imports its code when it runs, so that the others start quickly.

const startCommand = program
  .command('start')
  .description(
    'run Serialwright on this computer, for trials; PORT sets the port and SERIALWRIGHT_DATA the data directory',
  )
  .option('--sample', 'add a sample organisation, with a manual and tickets')
  .action(async options => (await import('./start')).start(options));
if (IS_CHECKOUT) {
  startCommand.option('--watch', 'pick up changes to the sources');
}

program
  .command('deploy')
  .description(
    'deploy rules, indexes and Functions to your Firebase project, and write the web app to dist/web; reads .env and settings.json',
  )
  .addOption(
    new Option('--dry-run', 'check the settings and build, but do not deploy')
      // In `npm run deploy --dry-run`, npm consumes the flag and sets this variable.
      .env('npm_config_dry_run'),
  )
  .option(
    '--force',
    "answer the Firebase CLI's questions with yes, which also deletes the project's other Functions and indexes",
  )
  .option(
    '--replace-signing-secret',
    'allow a SIGNING_SECRET that differs from the deployed one',
  )
  .action(async options => (await import('./deploy')).deployProject(options));

const addConnectionOptions = (command: Command): Command =>
  command
    .option('--credentials <file>', "a service account's JSON key")
    .option('--settings <file>', "the deployment's settings", '.env')
    .addOption(
      new Option(
        '--trial <directory>',
        'the data directory of a running trial',
      ).conflicts(['credentials', 'settings']),
    );

addConnectionOptions(program.command('backup'))
  .description('write one organisation, with its files, to a ZIP file')
  .argument('<file>', 'a new file; see docs/backup.md')
  .option('--organization <id>', 'needed if there are several')
  .option('--at <time>', 'an earlier instant, such as 2030-01-31T02:00:00Z')
  .action(async (file: string, options) =>
    (await import('./backup')).backUpToFile(file, options),
  );

addConnectionOptions(program.command('restore'))
  .description('restore an organisation and verify its histories')
  .argument('<file>', 'a backup; see docs/backup.md')
  .action(async (file: string, options) =>
    (await import('./backup')).restoreFromFile(file, options),
  );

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
  .command('cad')
  .description('preview the parts catalogue of a CAD file')
  .argument('<file>', 'a STEP, glTF or GLB file; see docs/catalogue.md')
  .action(async (file: string) =>
    (await import('./cad')).previewCatalogue(file),
  );

program
  .command('import')
  .description('preview an import, without storing anything')
  .addArgument(new Argument('<kind>').choices(['machines', 'parts']))
  .argument('<file>', 'a CSV or xlsx file; see docs/imports.md')
  .option('--sheet <sheet>', 'its name or number')
  .option('--header-line <line>', 'the line of the column names, or 0 for none')
  .option('--column <field=column...>', "a field's column, by name or number")
  .option('--date-order <order>', 'dayFirst or monthFirst')
  .option('--decimal-mark <mark>', 'point or comma')
  .option('--currency <code>', 'for prices that do not identify one')
  .action(async (kind, file: string, options) =>
    (await import('./import')).previewFile(kind, file, options),
  );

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
