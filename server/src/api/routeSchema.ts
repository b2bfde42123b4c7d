import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { LAYOUTS, type Representation } from './buildResponse';
import type { DataRoute } from './DataRoute';
import { describeProblems } from './HttpProblem';
import { createChoiceParameter } from './parameters';

const COMMON_PROBLEMS = {
  400: 'A parameter is missing, invalid or unknown',
  429: 'The address has sent too many requests, in a minute or at once; see Retry-After',
  503: 'Nothing is stored and the feed is loading, failing or not configured, or the server cannot read its data now',
};

const REPRESENTATION_PARAMETERS = {
  format: createChoiceParameter(['json', 'csv']).default('json'),
  layout: createChoiceParameter(LAYOUTS)
    .default('rows')
    .describe(
      '`columns` gives `{rowCount, columns: {field: {values, indexes}}}` in place of the array. A row has the value at its entry of `indexes`, and lacks the field where that is null. Without `indexes`, `values` has one value per row, or one for all rows.',
    ),
};

export type Querystring = Pick<Representation, 'format' | 'layout'>;

export function buildRouteSchema(route: DataRoute): FastifySchema {
  return {
    tags: ['Data'],
    summary: route.summary,
    description: route.description,
    querystring: z.compile(
      route.parameters
        .extend(REPRESENTATION_PARAMETERS)
        .refine(({ format, layout }) => format === 'json' || layout === 'rows', {
          path: ['layout'],
          error: 'expected rows with format=csv',
        }),
    ),
    response: {
      200: {
        description: 'The rows',
        content: {
          'application/json': { schema: z.array(route.rowSchema) },
          'text/csv': { schema: z.string() },
        },
      },
      ...describeProblems({ ...COMMON_PROBLEMS, ...route.problems }),
    },
  };
}
