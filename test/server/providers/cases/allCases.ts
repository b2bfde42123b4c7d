import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { ecbCases } from './ecb';
import { energinetCases } from './energinet';
import { energyChartsCases } from './energyCharts';
import { entsoeCases } from './entsoe';
import { entsogCases } from './entsog';
import { eurostatCases } from './eurostat';
import { gieCases } from './gie';
import { gieAlsiCases } from './gieAlsi';
import { oilBulletinCases } from './oilBulletin';
import { omieCases } from './omie';
import type { ProviderCases } from './ProviderCases';

const CASES_BY_PROVIDER: Record<ProviderId, ProviderCases> = {
  'energy-charts': energyChartsCases,
  entsoe: entsoeCases,
  gie: gieCases,
  'gie-alsi': gieAlsiCases,
  entsog: entsogCases,
  eurostat: eurostatCases,
  'oil-bulletin': oilBulletinCases,
  omie: omieCases,
  energinet: energinetCases,
  ecb: ecbCases,
};

const CASES = Object.values(CASES_BY_PROVIDER);

export const FEED_CONTRACTS = Object.fromEntries(
  CASES.flatMap((cases) => Object.entries(cases.contracts)),
);

export const SAMPLE_RESPONSES = CASES.flatMap((cases) => cases.samples);

export const OVERSIZED_RESPONSES = CASES.flatMap((cases) => cases.oversizedResponses);
