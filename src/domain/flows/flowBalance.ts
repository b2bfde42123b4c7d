import { COUNTRIES, findCountry } from '../places/countries';
import { roundDecimal } from '../shared/decimal';
import type { FlowKind } from './Flow';
import type { FlowDay } from './flowDay';
import {
  hasMissingFlow,
  listBorders,
  MISSING_TOTALS,
  sumBorders,
  type BorderFlows,
  type FlowTotals,
} from './flowTotals';

/** ENTSOG publishes nothing for EE–LV, BE–LU and DK–SE, each a main border of these states. */
const STATES_WITHOUT_GAS_BALANCE = new Set(['EE', 'LV', 'LU', 'SE']);

/** The finest precision at which a net is displayed. A net that rounds to 0 has no direction. */
const NET_DECIMALS = 1;

export type FlowVerdict = 'importer' | 'exporter' | 'balanced';

/** Why an area has no totals. */
export type NoBalanceReason = 'outside-coverage' | 'unpublished-border' | 'no-flows';

export interface BorderBalance extends BorderFlows {
  /** `missing` has a null row, and `short` covers under 90% of an ended day. */
  coverage: 'complete' | 'missing' | 'short';
}

export interface FlowBalance extends FlowTotals {
  area: string;
  day: FlowDay;
  borders: BorderBalance[];
  noBalanceReason: NoBalanceReason | null;
  isPartial: boolean;
  /** Null where the balance is partial or missing. */
  verdict: FlowVerdict | null;
}

export interface FlowRanking {
  /** From the largest net importer to the largest net exporter. */
  ranked: FlowBalance[];
  unranked: FlowBalance[];
}

function isAreaCovered(kind: FlowKind, area: string): boolean {
  const country = findCountry(area);
  return country !== undefined && (kind === 'power' || country.isEU);
}

/** Whether the providers publish enough of the area's borders for a balance. */
export function hasFlowBalance(kind: FlowKind, area: string): boolean {
  return isAreaCovered(kind, area) && !(kind === 'gas' && STATES_WITHOUT_GAS_BALANCE.has(area));
}

function findNoBalanceReason(
  kind: FlowKind,
  area: string,
  borderCount: number,
): NoBalanceReason | null {
  if (!isAreaCovered(kind, area)) return 'outside-coverage';
  if (!hasFlowBalance(kind, area)) return 'unpublished-border';
  return borderCount === 0 ? 'no-flows' : null;
}

function getBorderCoverage({ flows }: BorderFlows, day: FlowDay): BorderBalance['coverage'] {
  if (hasMissingFlow(flows)) return 'missing';
  return flows.some((flow) => day.shortFlows.has(flow)) ? 'short' : 'complete';
}

export function getFlowVerdict(net: number, decimals = NET_DECIMALS): FlowVerdict {
  if (roundDecimal(net, decimals) === 0) return 'balanced';
  return net > 0 ? 'importer' : 'exporter';
}

export function getFlowBalance(day: FlowDay, area: string): FlowBalance {
  const borders = listBorders(day.flows, area).map((border) => ({
    ...border,
    coverage: getBorderCoverage(border, day),
  }));
  const noBalanceReason = findNoBalanceReason(day.kind, area, borders.length);
  const totals = noBalanceReason ? MISSING_TOTALS : sumBorders(borders);
  const isPartial = !noBalanceReason && borders.some(({ coverage }) => coverage !== 'complete');
  const verdict = isPartial || totals.net === null ? null : getFlowVerdict(totals.net);
  return { ...totals, area, day, borders, noBalanceReason, isPartial, verdict };
}

/** Only a balance with a verdict is ranked. */
export function rankFlowBalances(day: FlowDay): FlowRanking {
  const balances = COUNTRIES.filter(({ code }) => isAreaCovered(day.kind, code)).map(({ code }) =>
    getFlowBalance(day, code),
  );
  return {
    ranked: balances.filter(({ verdict }) => verdict !== null).sort((a, b) => b.net! - a.net!),
    unranked: balances.filter(({ verdict }) => verdict === null),
  };
}
