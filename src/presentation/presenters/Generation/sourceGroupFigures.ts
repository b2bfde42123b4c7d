import { t } from '@lingui/core/macro';
import { RENEWABLE_THRESHOLDS } from '../../../domain/generation/generation';
import type { GenerationHistory } from '../../../domain/generation/generationHistory';
import {
  getLowCarbonShare,
  listGroupShares,
  type GroupShare,
  type SourceGroup,
} from '../../../domain/generation/sourceGroups';
import type { Country } from '../../../domain/places/Country';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { appendCoverageNote, listIntervalQualifiers } from './coverage';
import { toMeanTable } from './generationFigures';
import { formatCoveredHistoryPeriod } from './historyPeriods';
import { explainMixShare, tabulateMix } from './mixFigures';
import { getSourceName } from './sourceNames';

function getThresholds(group: SourceGroup): readonly number[] {
  return group === 'renewable' ? RENEWABLE_THRESHOLDS : [];
}

export function formatGroupShare({ group, sharePct }: GroupShare, formatter: Formatter): string {
  return formatter.formatPercent(sharePct, getThresholds(group));
}

/** "20.0% renewable". */
export function formatNamedGroupShare(groupShare: GroupShare, formatter: Formatter): string {
  const share = formatGroupShare(groupShare, formatter);
  switch (groupShare.group) {
    case 'renewable':
      return t({ message: `${share} renewable`, comment: 'A share of generation' });
    case 'nuclear':
      return t({ message: `${share} nuclear`, comment: 'A share of generation' });
    case 'fossil':
      return t({ message: `${share} fossil`, comment: 'A share of generation' });
    case 'other':
      return t({ message: `${share} other`, comment: 'A share of generation' });
  }
}

export function describeSourceGroups(
  history: GenerationHistory,
  country: Country,
  formatter: Formatter,
): Figure | null {
  const { mix, incompleteReason } = history.mean;
  const groups = listGroupShares(mix).filter((group) => group.sharePct !== null);
  if (groups.length === 0) return null;

  const area = getAreaName(country.code);
  const period = formatCoveredHistoryPeriod(history, formatter);
  const namedShares = groups.map((group) => formatNamedGroupShare(group, formatter));
  const shares = namedShares.join(', ');
  const arithmetic = groups.map(({ group, mw, sharePct }) => {
    const part = { mw: mw!, sharePct: sharePct! };
    return `${getSourceName(group)}: ${explainMixShare(part, mix, formatter, getThresholds(group))}`;
  });
  const lowCarbonPct = getLowCarbonShare(mix);
  if (lowCarbonPct !== null) {
    const share = formatter.formatPercent(lowCarbonPct);
    arithmetic.push(t`Low-carbon: renewable + nuclear = ${share}`);
  }

  return {
    title: t`Renewable vs fossil`,
    areaName: area,
    headline: namedShares[0]!,
    period,
    meaning: appendCoverageNote(
      t`Renewable is solar, wind, hydro and biomass. Fossil is gas, coal, lignite and oil. Nuclear is neither, but counts as low-carbon. "Other" holds pumped storage, batteries, waste and geothermal.`,
      country,
      incompleteReason,
    ),
    arithmetic,
    statement: incompleteReason
      ? t({
          message: `${area}: reported generation for ${period} was ${shares}`,
          comment: '{shares} is a list: "20% renewable, 80% fossil"',
        })
      : t({
          message: `${area}: electricity generation for ${period} was ${shares}`,
          comment: '{shares} is a list: "20% renewable, 80% fossil"',
        }),
    qualifiers: listIntervalQualifiers(history.mean),
  };
}

export function tabulateSourceGroups(
  history: GenerationHistory,
  country: Country,
  formatter: Formatter,
): DataTable {
  const { mean } = history;
  const timestamp = new Date(mean.startMs).toISOString();
  const table = {
    ...tabulateMix(mean, country, formatter),
    title: t`Renewable vs fossil`,
    columns: ['country', 'timestamp', 'group', 'mw', 'sharePct'],
    rows: listGroupShares(mean.mix).map(({ group, mw, sharePct }) => [
      country.code,
      timestamp,
      group,
      toCsvNumber(mw),
      toCsvNumber(sharePct),
    ]),
  };
  return toMeanTable(table, history, formatter);
}
