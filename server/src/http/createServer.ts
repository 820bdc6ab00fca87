import fastify, { type FastifyInstance } from 'fastify';

import type { Settings } from '../readSettings';

const UPLOAD_TIMEOUT_MS = 30_000;

export function createServer(settings: Settings): FastifyInstance {
  const server = fastify({
    logger: {
      level: settings.logLevel,
      // The default also logs the client's address and the query.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
    trustProxy: settings.trustedProxies,
    requestTimeout: UPLOAD_TIMEOUT_MS,
  });

  // During shutdown, a connection that stayed open after its response would delay the exit.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
  });
  return server;
}
