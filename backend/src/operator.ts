import { ACCOUNT_COMMANDS } from './commands/accountCommands';
import { CATALOGUE_COMMANDS } from './commands/catalogueCommands';
import type { OperatorCommand } from './commands/command';
import { createLogger } from './core/logger';
import { readDatabaseUrl } from './core/settings';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrate';

const COMMANDS: Record<string, OperatorCommand> = { ...CATALOGUE_COMMANDS, ...ACCOUNT_COMMANDS };

function formatHelp(): string {
  const lines = Object.entries(COMMANDS).map(
    ([name, { usage, description }]) => `  ${`${name} ${usage}`.padEnd(34)}${description}`,
  );
  return ['Usage: npm run operator -- <command>', ...lines].join('\n');
}

async function runCommand([name = '', ...args]: string[]): Promise<string> {
  const command = COMMANDS[name];
  if (!command) throw new Error(formatHelp());

  const logger = createLogger('warn');
  const pool = createPool(readDatabaseUrl(process.env), logger);
  try {
    await migrateDatabase(pool, logger);
    return await command.run(createDatabase(pool), args);
  } finally {
    await pool.end();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error((error as Error).message || error);
  process.exitCode = 1;
}
