import type { Database } from '../db/database';

export interface OperatorCommand {
  /** The arguments, as the help text shows them. */
  usage: string;
  description: string;
  /** Returns the line to print. */
  run(database: Database, args: string[]): Promise<string>;
}
