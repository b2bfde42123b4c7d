import { EU_AREA } from '../../../src/domain/places/areas';
import { findStorageSite } from '../../../server/src/providers/gie/storageSites';
import { createStorageModel, getNewestStorageDay, getYearlyGasUse } from '../model/gasStorage';
import { roundTo } from '../model/math';
import type { SampleContext } from '../model/SampleContext';
import { SAMPLE_FACILITIES, type SampleFacility } from '../model/storageFacilities';
import { getProviderCountryName } from '../../../server/src/providers/shared/countryNames';
import { buildRowIdentity } from './giePlatform';

const GWH_PER_TWH = 1000;

/** This country's newest day is GIE's estimate. */
const ESTIMATED_COUNTRY = 'RO';

const MISSING_MEASURES = {
  gasInStorage: '-',
  consumption: '-',
  consumptionFull: '0',
  injection: '-',
  withdrawal: '-',
  netWithdrawal: '-',
  workingGasVolume: '-',
  status: 'N',
  trend: '-',
  full: '-',
};

/** A root, a country, an operator or a facility. */
export interface AgsiNode {
  name: string;
  code: string;
  url: string;
  facilities: SampleFacility[];
  yearlyUseTWh?: number;
  children?: AgsiNode[];
}

function buildOperatorNodes(country: string, facilities: SampleFacility[]): AgsiNode[] {
  const getOperator = ({ eic, name }: SampleFacility): string =>
    findStorageSite(eic)?.operator ?? name;
  return [...new Set(facilities.map(getOperator))].map((name, index) => {
    const code = `21X-SAMPLE-${country}${String(index).padStart(3, '0')}`;
    const ownFacilities = facilities.filter((facility) => getOperator(facility) === name);
    const children = ownFacilities.map((facility) => ({
      name: facility.name,
      code: facility.eic,
      url: `${facility.eic}/${country}/${code}`,
      facilities: [facility],
    }));
    return { name, code, url: `${code}/${country}`, facilities: ownFacilities, children };
  });
}

function buildCountryNode(code: string): AgsiNode {
  const facilities = SAMPLE_FACILITIES.filter(({ country }) => country === code);
  return {
    name: getProviderCountryName(code),
    code,
    url: code,
    facilities,
    yearlyUseTWh: getYearlyGasUse(code),
    children: buildOperatorNodes(code, facilities),
  };
}

/** Ireland is still listed, though its only site has closed. */
export const COUNTRY_NODES = [
  ...new Set(SAMPLE_FACILITIES.map(({ country }) => country)),
  'IE',
].map(buildCountryNode);

export const EU_NODE: AgsiNode = {
  name: 'EU',
  code: 'eu',
  url: 'eu',
  facilities: SAMPLE_FACILITIES,
  yearlyUseTWh: getYearlyGasUse(EU_AREA),
  children: COUNTRY_NODES,
};

const NON_EU_NODE: AgsiNode = {
  name: 'Non-EU',
  code: 'ne',
  url: 'ne',
  facilities: [],
  children: [buildCountryNode('GB')],
};

/** One row per gas day. Every measure is a string. */
export function buildStorageRows(
  node: AgsiNode,
  gasDays: string[],
  { seed, nowMs }: SampleContext,
): object[] {
  const { code, facilities, yearlyUseTWh } = node;
  const getStorageDay = createStorageModel(seed, facilities);
  const newestDay = getNewestStorageDay(nowMs);
  const formatMeasure = (value: number, decimals: number): string =>
    String(roundTo(value, decimals));

  return gasDays.map((gasDayStart) => {
    const identity = buildRowIdentity(node, gasDayStart);
    if (facilities.length === 0) return { ...identity, ...MISSING_MEASURES, info: [] };
    const { levelTWh, capacityTWh, injectionTWh, withdrawalTWh } = getStorageDay(
      Date.parse(gasDayStart),
    );
    return {
      ...identity,
      gasInStorage: formatMeasure(levelTWh, 4),
      consumption: yearlyUseTWh && formatMeasure(yearlyUseTWh, 4),
      consumptionFull: yearlyUseTWh && formatMeasure((100 * levelTWh) / yearlyUseTWh, 2),
      injection: formatMeasure(injectionTWh * GWH_PER_TWH, 2),
      withdrawal: formatMeasure(withdrawalTWh * GWH_PER_TWH, 1),
      netWithdrawal: formatMeasure((withdrawalTWh - injectionTWh) * GWH_PER_TWH, 1),
      workingGasVolume: formatMeasure(capacityTWh, 4),
      status: code === ESTIMATED_COUNTRY && gasDayStart === newestDay ? 'E' : 'C',
      trend: formatMeasure((100 * (injectionTWh - withdrawalTWh)) / capacityTWh, 2),
      full: formatMeasure((100 * levelTWh) / capacityTWh, 2),
      info: [],
    };
  });
}

/** The two roots for one gas day, with their countries, operators and facilities as `children`. */
export function buildStorageTree(gasDay: string, context: SampleContext): object[] {
  const buildBranch = (node: AgsiNode): object => ({
    ...buildStorageRows(node, [gasDay], context)[0],
    children: node.children?.map(buildBranch),
  });
  return [EU_NODE, NON_EU_NODE].map(buildBranch);
}
