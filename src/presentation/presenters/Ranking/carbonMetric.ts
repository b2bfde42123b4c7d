import { msg } from '@lingui/core/macro';
import { POWER_PROVIDERS } from '../../../domain/sources/providerPreference';
import { getAreaName } from '../../i18n/placeNames';
import { toCsvNumber } from '../Common/csvNumber';
import {
  CARBON_UNIT,
  formatCarbonIntensity,
  formatCarbonStatement,
  formatCarbonValue,
  getCarbonMeaning,
  getCarbonTitle,
  listCarbonFactorSteps,
} from '../Generation/carbonFigures';
import type { MetricDefinition } from './MetricDefinition';
import type { PeriodKind } from './rankingPeriods';

const CARBON_SYMBOL = 'CO₂' as const;

/** The words of a chip or segment. The label starts with the title, so that voice control finds it. */
export function getCarbonChoice(): { title: string; label: string } {
  return { title: CARBON_SYMBOL, label: `${CARBON_SYMBOL}, ${getCarbonTitle()}` };
}

export function defineCarbonIntensity(periodKind: PeriodKind, csvName: string): MetricDefinition {
  return {
    getTitle: getCarbonTitle,
    basis: msg`life-cycle estimate, without imports`,
    isEstimateByBasis: true,
    getMeaning: getCarbonMeaning,
    periodKind,
    sourceIds: POWER_PROVIDERS,
    getCsvName: () => csvName,
    toCsvValue: toCsvNumber,
    formatValue: formatCarbonValue,
    getUnit: () => CARBON_UNIT,
    formatStatement: ({ country, value, period, reason }, formatter) =>
      formatCarbonStatement(
        {
          area: getAreaName(country.code),
          intensity: formatCarbonIntensity(value, formatter),
          period: periodKind.formatFull(period, formatter),
        },
        reason === 'incomplete',
      ),
    listSteps: ({ country }, formatter) => listCarbonFactorSteps(country.code, formatter),
  };
}
