import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

export type Logger = FastifyBaseLogger;

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      // PostgreSQL errors quote row values in `detail` and `where`. Pool errors attach the client.
      redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
      serializers: {
        // Query strings carry authorization codes and search text.
        req: (request: FastifyRequest) => ({
          method: request.method,
          path: request.url.split('?')[0],
        }),
      },
    },
    destination,
  );
}
