import { fileURLToPath } from 'node:url';
import { createLogger } from './core/logger';
import { readSettings, SettingsError } from './core/settings';
import { createServer } from './createServer';
import { createProviderClients } from './providers/clients';
import { createSmtpMailer } from './providers/mailer';
import { readProviderSettings } from './providers/providerSettings';

async function startServer(): Promise<void> {
  const { host, port, logLevel, smtp, ...settings } = readSettings(process.env);
  const { app } = await createServer({
    settings,
    logger: createLogger(logLevel),
    mailer: createSmtpMailer(smtp),
    providerClients: createProviderClients(readProviderSettings(process.env)),
    activityFileWorkerPath: fileURLToPath(new URL('activityFileWorker.js', import.meta.url)),
    adminDirectory: fileURLToPath(new URL('../../admin/dist', import.meta.url)),
  });
  await app.listen({ host, port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? `Invalid settings:\n${error.message}` : error);
  process.exit(1);
}
