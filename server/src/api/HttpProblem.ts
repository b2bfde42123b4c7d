import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

/** An RFC 9457 problem document. */
const problemSchema = z.object({
  type: z.literal('about:blank'),
  title: z.string(),
  status: z.number(),
  detail: z.string(),
  parameter: z.string().optional().describe('The first invalid or unknown query parameter'),
});

export type ProblemDocument = z.infer<typeof problemSchema>;

/** An error whose status and message are meant for the client. */
export class HttpProblem extends Error {
  override readonly name = 'HttpProblem';

  constructor(
    readonly statusCode: number,
    detail: string,
    readonly parameter?: string,
  ) {
    super(detail);
  }

  toDocument(): ProblemDocument {
    return {
      type: 'about:blank',
      title: STATUS_CODES[this.statusCode] ?? 'Error',
      status: this.statusCode,
      detail: this.message,
      parameter: this.parameter,
    };
  }
}

export function createParameterProblem(parameter: string, reason: string): HttpProblem {
  return new HttpProblem(400, `Invalid parameter "${parameter}": ${reason}.`, parameter);
}

/** Turns descriptions by status code into a route's response schemas. */
export function describeProblems(descriptions: Record<number, string>): Record<string, object> {
  return Object.fromEntries(
    Object.entries(descriptions).map(([statusCode, description]) => [
      statusCode,
      { description, content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } } },
    ]),
  );
}
