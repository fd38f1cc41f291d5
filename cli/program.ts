import { InvalidArgumentError, program } from 'commander';

import { version } from '../package.json';
import { addFiles } from './commands/add';
import { checkVault } from './commands/check';
import { createVault } from './commands/create';
import { extractVault } from './commands/extract';
import { listEntries } from './commands/list';
import { reportError } from './terminal';

program
  .name('tuckaway')
  .description("Works on a Tuckaway vault's folder, such as a backup or a download from Drive.")
  .version(version)
  .showHelpAfterError('Run with --help for usage.')
  .addHelpText(
    'after',
    '\nThe password is asked for, or read from the first line of standard input when\nthat is no terminal.',
  )
  .hook('preAction', (_, command) => {
    // An unset shell variable must not come to mean the current folder.
    if (command.args.includes('')) throw new InvalidArgumentError('A path is empty.');
  });

program.command('create <vault>').description('make an empty vault').action(createVault);

program
  .command('add <vault> <paths...>')
  .description('add files, or folders with all they hold, to the root')
  .action(addFiles);

program
  .command('list <vault>')
  .description('print one path a line; a folder ends in "/"')
  .option('--json', 'print kind, size, type and date too')
  .action(listEntries);

program
  .command('extract <vault> <out>')
  .description('decrypt the whole tree, with its dates, overwriting nothing')
  .action(extractVault);

program
  .command('check <vault>')
  .description('verify every file, and name the damaged or missing')
  .action(checkVault);

program.parseAsync().catch(reportError);
