import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpProblem } from './HttpProblem';

function findUnknownParameter(request: FastifyRequest): HttpProblem | undefined {
  const schema = request.routeOptions.schema?.querystring;
  const knownNames = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
  const name = Object.keys(request.query as object).find((key) => !knownNames.includes(key));
  if (name === undefined || request.is404) return undefined;
  const expectation = knownNames.length > 0 ? knownNames.join(', ') : 'no parameters';
  return new HttpProblem(
    400,
    `Unknown parameter "${name}": this route takes ${expectation}.`,
    name,
  );
}

/** Runs before validation, so that a misspelt parameter is reported rather than the missing one. */
export function rejectUnknownParameters(app: FastifyInstance): void {
  app.addHook('preValidation', (request, _reply, done) => done(findUnknownParameter(request)));
}
