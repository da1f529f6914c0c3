import { loadStarterCatalogue } from '../services/starterCatalogue';
import type { OperatorCommand } from './command';

export const CATALOGUE_COMMANDS: Record<string, OperatorCommand> = {
  'load-catalogue': {
    usage: '',
    description: 'Load the starter catalogue of races',
    run: async (database) => JSON.stringify(await loadStarterCatalogue(database)),
  },
};
