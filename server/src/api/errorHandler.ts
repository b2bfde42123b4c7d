import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createParameterProblem, HttpProblem } from './HttpProblem';
import { prepareProblem, sendPreparedResponse } from './preparedResponse';

function convertToProblem(error: FastifyError, request: FastifyRequest): HttpProblem {
  if (error instanceof HttpProblem) return error;

  const [issue] = error.validation ?? [];
  if (issue) return createParameterProblem(issue.instancePath.slice(1), String(issue.message));

  if (error.statusCode && error.statusCode < 500) {
    return new HttpProblem(error.statusCode, error.message);
  }
  request.log.error({ err: error, url: request.url }, 'Request failed');
  return new HttpProblem(500, 'The server failed to answer. The cause is in its log.');
}

/** Answers every error with a problem document. The cause of a 500 goes only to the log. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendPreparedResponse(reply, prepareProblem(convertToProblem(error, request), reply.getHeaders()));
}
