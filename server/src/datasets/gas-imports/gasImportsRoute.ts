import { z } from 'zod';
import {
  FIRST_GAS_IMPORT_DATE,
  gasImportSchema,
  gasImportStepSchema,
  RECENT_IMPORT_DAYS,
} from '../../../../src/domain/gas/GasImport';
import { listMonthlyImports } from '../../../../src/domain/gas/monthlyImports';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { createChoiceParameter, dateParameter } from '../../api/parameters';
import { getTopic } from '../changes';
import { assertGasDayRange, MAX_GAS_YEAR_COUNT } from '../shared/gasDayRange';
import { toReadResult } from '../shared/results';
import { readDailyImports, readRecentImports } from './readGasImports';

export const gasImportsRoute = defineDataRoute({
  path: '/gas-imports',
  summary: "The EU's gas imports by route",
  description: `GWh/d from ${FIRST_GAS_IMPORT_DATE}, for at most ${MAX_GAS_YEAR_COUNT} years. \`uk\` is net, and can be negative. The origin of \`lng\` is not published, and some is Russian. A day's route is \`partial\` if a major point is missing. A month is the mean over its \`days\` on which no route is partial, and is \`partial\` if it has others.`,
  parameters: z.object({
    from: dateParameter
      .optional()
      .describe(`The first gas day. Without it, ${RECENT_IMPORT_DAYS} days, or every month`),
    to: dateParameter
      .optional()
      .describe(
        `The last gas day. Defaults to today, and for the default ${RECENT_IMPORT_DAYS} days to the newest with no partial route`,
      ),
    step: createChoiceParameter(gasImportStepSchema.options).default('day'),
  }),
  rowSchema: gasImportSchema,
  createQuery({ from: requestedFrom, to: requestedTo, step }, { database, nowMs }) {
    const to = requestedTo ?? getMarketDate(nowMs);
    if (requestedFrom) assertGasDayRange({ from: requestedFrom, to });
    if (to < FIRST_GAS_IMPORT_DATE) return EMPTY_QUERY;
    const from = requestedFrom ?? (step === 'month' ? FIRST_GAS_IMPORT_DATE : undefined);
    return {
      topics: ['gas-imports', getTopic('flows', 'gas')],
      expiry: requestedTo ? 'never' : 'market-day',
      feed: { dataset: 'gas-imports', date: to },
      async read() {
        const days = from
          ? await readDailyImports(database, { from, to })
          : await readRecentImports(database, requestedTo);
        return toReadResult(step === 'month' ? listMonthlyImports(days) : days, ['entsog']);
      },
    };
  },
});
