import { ACCOUNTS_SQL } from './001-accounts';
import { RECORDS_SQL } from './002-records';
import { CATALOGUE_SQL } from './003-catalogue';
import { CONNECTIONS_SQL } from './004-connections';
import { CATALOGUE_CHANGES_SQL } from './005-catalogueChanges';

/** SQL scripts, applied in the order of their names. A released script never changes. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-accounts': ACCOUNTS_SQL,
  '002-records': RECORDS_SQL,
  '003-catalogue': CATALOGUE_SQL,
  '004-connections': CONNECTIONS_SQL,
  '005-catalogueChanges': CATALOGUE_CHANGES_SQL,
};
