import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RequestError, type RequestErrorCode } from '../RequestError';

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

/** Replies with `{ code, message }`. A body over the route's limit gets `bodyTooLargeCode`. */
export function createErrorHandler(bodyTooLargeCode: RequestErrorCode): ErrorHandler {
  function convertError(error: FastifyError): FastifyError {
    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
      return new RequestError(bodyTooLargeCode);
    }
    return error.statusCode === undefined ? new RequestError('engineUnavailable', error) : error;
  }

  return (error, request, reply) => {
    const { statusCode = 500, code, message, cause } = convertError(error);
    if (cause !== undefined) {
      request.log.error({ err: cause }, message);
    }
    // Fastify would close the connection mid-upload, and the client would miss the response.
    reply.removeHeader('connection');
    reply.code(statusCode).send({ code, message });
  };
}
