import fastify, { type FastifyInstance } from 'fastify';

import type { Settings } from '../readSettings';

const UPLOAD_TIMEOUT_MS = 30_000;

export function createServer(settings: Settings): FastifyInstance {
  return fastify({
    logger: {
      level: settings.logLevel,
      // The default also logs the client's address and the query.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
    trustProxy: settings.trustedProxies,
    requestTimeout: UPLOAD_TIMEOUT_MS,
  });
}
