import { t } from '@lingui/core/macro';
import type { Country } from '../../../domain/places/Country';

import {
  RENEWABLE_THRESHOLDS,
  type GenerationInterval,
} from '../../../domain/generation/generation';
import {
  getLowCarbonShare,
  listGroupShares,
  type GroupShare,
  type SourceGroup,
} from '../../../domain/generation/sourceGroups';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { explainMixShare, tabulateMix } from './mixFigures';
import { appendCoverageNote, listIntervalQualifiers } from './coverage';
import { getSourceName } from './sourceNames';
import { getAreaName } from '../../i18n/placeNames';
import type { Formatter } from '../../i18n/Formatter';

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
  interval: GenerationInterval,
  country: Country,
  formatter: Formatter,
): Figure | null {
  const { startMs, mix, incompleteReason } = interval;
  const groups = listGroupShares(mix).filter((group) => group.sharePct !== null);
  if (groups.length === 0) return null;

  const area = getAreaName(country.code);
  const period = formatter.formatFullInstant(startMs);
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
          message: `${area}: on ${period}, reported generation was ${shares}`,
          comment: '{shares} is a list: "20% renewable, 80% fossil"',
        })
      : t({
          message: `${area}: on ${period}, electricity generation was ${shares}`,
          comment: '{shares} is a list: "20% renewable, 80% fossil"',
        }),
    qualifiers: listIntervalQualifiers(interval),
  };
}

export function tabulateSourceGroups(
  interval: GenerationInterval,
  country: Country,
  formatter: Formatter,
): DataTable {
  const timestamp = new Date(interval.startMs).toISOString();
  return {
    ...tabulateMix(interval, country, formatter),
    title: t`Renewable vs fossil`,
    columns: ['country', 'timestamp', 'group', 'mw', 'sharePct'],
    rows: listGroupShares(interval.mix).map(({ group, mw, sharePct }) => [
      country.code,
      timestamp,
      group,
      toCsvNumber(mw),
      toCsvNumber(sharePct),
    ]),
  };
}
