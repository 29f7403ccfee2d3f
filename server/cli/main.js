#!/usr/bin/env node
import { Refusal } from '@cloud-pos/core/refusal';
import { Command } from 'commander';
import { version } from '../config.js';
import { importFolder } from '../subjects.js';

const program = new Command('cloud-pos')
  .description('A cloud point of sale for restaurants and shops')
  .version(version)
  .showHelpAfterError('Run "cloud-pos --help" for the commands and settings.');

for (const { register } of await importFolder(new URL('commands/', import.meta.url))) register(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Refusal ? error.message : error);
  process.exit(1);
}
