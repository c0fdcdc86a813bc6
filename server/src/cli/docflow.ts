#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../package.json';
import { readSettings } from '../settings';
import { printResetLink, printSignUpCode } from './account-commands';
import { backup, restore, verify } from './backup-commands';
import { demo } from './demo';
import { explain } from './explain';
import { serve } from './serve';

// Whatever this program writes holds documents or secrets.
process.umask(0o077);

const settings = () => readSettings(process.env);
const program = new Command('docflow')
  .description('The Office Document Workflow server.')
  .version(version)
  .addHelpText(
    'after',
    `
Settings are environment variables. The main ones:
  PORT (4000), HOST (127.0.0.1), DATA_DIR (./data), DATABASE_URL, PUBLIC_URL,
  SMTP_URL, TLS_CERT and TLS_KEY, TRUST_PROXY, SIGN_UP (open or code), S3_BUCKET`,
  );

program
  .command('serve')
  .description('run the server and the web app')
  .action(() => serve(settings()));

program
  .command('demo')
  .description('run three demonstration offices, in a data folder of their own')
  .action(() => demo(settings()));

program
  .command('backup')
  .description('copy the database and all files into a new folder; the server can keep running')
  .argument('<folder>')
  .action((folder: string) => backup(settings(), folder));

program
  .command('restore')
  .description('put a backup in place; stop the server first')
  .argument('<folder>')
  .option('--replace', 'overwrite the data that is there now')
  .action((folder: string, { replace = false }) => restore(settings(), folder, replace));

program
  .command('verify')
  .description('check every stored file against its recorded SHA-256')
  .action(() => verify(settings()));

program
  .command('reset-password')
  .description('print a single-use link with which someone sets a new password')
  .argument('<email>')
  .action((email: string) => printResetLink(settings(), email));

program
  .command('signup-code')
  .description('print a single-use code for creating an account when SIGN_UP=code')
  .action(() => printSignUpCode(settings()));

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
