import type { LngTerminal } from '../../../server/src/providers/gie-alsi/lngTerminals';
import { getProviderCountryName } from '../../../server/src/providers/shared/countryNames';
import { groupBy } from '../../../src/domain/shared/groupBy';
import { getGasDayStart } from '../../../src/domain/time/marketTime';
import { getNewestStorageDay } from '../model/gasStorage';
import { createLngModel, REPORTED_TERMINALS, type SampleLngDay } from '../model/lng';
import { roundTo } from '../model/math';
import type { SampleContext } from '../model/SampleContext';
import { buildRowIdentity, createGiePlatform, STAND_IN_GIE_KEY } from './giePlatform';
import type { StandInProvider } from './StandInProvider';

const GWH_PER_THOUSAND_CUBIC_METRES = 6.7;

/** This country's newest day is GIE's estimate. */
const ESTIMATED_COUNTRY = 'GR';

/** The root, a country, an operator or a terminal. */
interface AlsiNode {
  name: string;
  code: string;
  url: string;
  terminals: readonly LngTerminal[];
  children?: AlsiNode[];
}

function buildTerminalNode(terminal: LngTerminal): AlsiNode {
  const { id, name, country, operatorEic } = terminal;
  return { name, code: id, url: `${id}/${country}/${operatorEic}`, terminals: [terminal] };
}

function buildCountryNode([country, terminals]: [string, LngTerminal[]]): AlsiNode {
  const children = [...groupBy(terminals, (terminal) => terminal.operatorEic)].map(
    ([code, ownTerminals]) => ({
      name: ownTerminals[0]!.operator,
      code,
      url: `${code}/${country}`,
      terminals: ownTerminals,
      children: ownTerminals.map(buildTerminalNode),
    }),
  );
  return {
    name: getProviderCountryName(country),
    code: country,
    url: country,
    terminals,
    children,
  };
}

const COUNTRY_NODES = [...groupBy(REPORTED_TERMINALS, ({ country }) => country)].map(
  buildCountryNode,
);

export const EU_LNG_NODE: AlsiNode = {
  name: 'EU',
  code: 'eu',
  url: 'eu',
  terminals: REPORTED_TERMINALS,
  children: COUNTRY_NODES,
};

const REQUESTABLE_NODES = [
  EU_LNG_NODE,
  ...COUNTRY_NODES,
  ...REPORTED_TERMINALS.map(buildTerminalNode),
];

/** One row per gas day. Every measure is a string. */
export function buildLngRows(
  node: AlsiNode,
  gasDays: string[],
  { seed, nowMs }: SampleContext,
): object[] {
  const models = node.terminals.map((terminal) => createLngModel(terminal, seed));
  const newestDay = getNewestStorageDay(nowMs);
  return gasDays.map((gasDay) => {
    const startMs = getGasDayStart(gasDay);
    const terminalDays = models.map((getDay) => getDay(startMs));
    const formatSum = (measure: keyof SampleLngDay, divisor = 1): string =>
      String(roundTo(terminalDays.reduce((sum, day) => sum + day[measure], 0) / divisor, 2));
    const formatTankMeasure = (measure: keyof SampleLngDay): object => ({
      lng: formatSum(measure, GWH_PER_THOUSAND_CUBIC_METRES),
      gwh: formatSum(measure),
    });
    return {
      ...buildRowIdentity(node, gasDay),
      inventory: formatTankMeasure('inventoryGWh'),
      sendOut: formatSum('sendOutGWh'),
      dtmi: formatTankMeasure('capacityGWh'),
      dtrs: formatSum('sendOutCapacityGWh'),
      info: [],
      status: node.code === ESTIMATED_COUNTRY && gasDay === newestDay ? 'E' : 'C',
    };
  });
}

/** The `children` follow AGSI's tree and consumers' reports. No real ALSI tree has been seen. */
export function buildLngTree(gasDay: string, context: SampleContext): object[] {
  const buildBranch = (node: AlsiNode): object => ({
    ...buildLngRows(node, [gasDay], context)[0],
    children: node.children?.map(buildBranch),
  });
  const spain = COUNTRY_NODES.find(({ code }) => code === 'ES')!;
  const virtualTank = { ...spain, code: 'ES*', children: undefined };
  const additionalRoot = {
    ...spain,
    name: 'Additional Information',
    code: 'ai',
    url: 'ai',
    children: [virtualTank],
  };
  return [EU_LNG_NODE, additionalRoot].map(buildBranch);
}

export const gieAlsiStandIn: StandInProvider<'gie-alsi'> = {
  buildSettings: (baseUrl) => ({ GIE_ALSI_URL: baseUrl, GIE_KEY: STAND_IN_GIE_KEY }),
  ...createGiePlatform({
    nodes: REQUESTABLE_NODES,
    buildRows: buildLngRows,
    buildTree: buildLngTree,
  }),
};
