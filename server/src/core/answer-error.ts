import { COMMON_ERROR_STATUSES, ORPCError } from '@orpc/server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeError } from './logging';

const STATUSES: Record<string, number> = COMMON_ERROR_STATUSES;

export function tooLarge(): ORPCError<string, unknown> {
  return new ORPCError('PAYLOAD_TOO_LARGE', { message: 'That is too large to send.' });
}

function toRefusal(error: FastifyError, request: FastifyRequest): ORPCError<string, unknown> {
  if (error instanceof ORPCError) return error;
  if (error.statusCode === 413) return tooLarge();
  const clientsFault = request.raw.readableAborted || (error.statusCode ?? 500) < 500;
  return new ORPCError(clientsFault ? 'BAD_REQUEST' : 'INTERNAL_SERVER_ERROR');
}

/** Answers a failure outside the contract's routes just as one inside them would be answered. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = toRefusal(error, request);
  const status = error.statusCode ?? STATUSES[refusal.code] ?? 500;
  if (status === 500)
    request.log.error({ route: request.routeOptions.url, ...describeError(error) }, 'a request failed');
  return reply.code(status).type('application/json').send(refusal.toJSON());
}
