import type { FastifyReply } from 'fastify';

/** Fastify's `request.signal` follows the request stream, which closes once the body is read. */
export function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}
