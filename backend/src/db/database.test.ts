import { expect, it } from 'vitest';
import { createLogger } from '../core/logger';
import { createPool, isConnectionError } from './database';

it('treats a missing Unix socket as a connection error', async () => {
  const socketDirectory = encodeURIComponent(import.meta.dirname);
  const pool = createPool(`postgres:///taperline?host=${socketDirectory}`, createLogger('silent'));
  await expect(pool.query('select 1')).rejects.toSatisfy(isConnectionError);
});
