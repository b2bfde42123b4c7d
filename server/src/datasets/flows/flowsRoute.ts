import { z } from 'zod';
import { flowKindSchema, flowSchema } from '../../../../src/domain/flows/Flow';
import { POWER_PROVIDERS } from '../../../../src/domain/sources/providerPreference';
import { getGasDay } from '../../../../src/domain/time/marketTime';
import { getTopic } from '../changes';
import { readFlows } from './readFlows';
import { defineDataRoute } from '../../api/DataRoute';
import { createChoiceParameter, dateParameter } from '../../api/parameters';

const DAY_EXPIRIES = { power: 'market-day', gas: 'gas-day' } as const;

export const flowsRoute = defineDataRoute({
  path: '/flows',
  summary: 'Cross-border flows',
  description:
    "One day's physical flows, a row per direction: mean MW for power and GWh/d for gas. A required border with no data has a null value. `fromArea` is LNG for gas that arrives by ship.",
  parameters: z.object({
    kind: createChoiceParameter(flowKindSchema.options),
    date: dateParameter
      .optional()
      .describe(
        'A Central European day for power, or a gas day. Defaults to the newest complete day',
      ),
  }),
  rowSchema: flowSchema,
  createQuery: ({ kind, date }, { database, nowMs }) => ({
    topics: [getTopic('flows', kind)],
    // A date before the running gas day has also ended as a market day.
    expiry: date && date < getGasDay(nowMs) ? 'never' : DAY_EXPIRIES[kind],
    feed: { dataset: 'flows', providers: kind === 'power' ? POWER_PROVIDERS : ['entsog'], date },
    read: () => readFlows(database, { kind, date, nowMs }),
  }),
});
