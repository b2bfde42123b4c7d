import { t } from '@lingui/core/macro';
import type { GreenestHours } from '../../../domain/planning/greenestHours';
import type { ValueSpan } from '../../../domain/planning/runSearch';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';

export function getGreenestHoursTitle(): string {
  return t({
    message: 'Greenest hours',
    comment: 'Those with the most renewable power. Keep it short',
  });
}

/** "Forecast", with its end if that is within 24 hours. */
export function formatForecastLabel(
  { forecastEndMs }: GreenestHours,
  formatter: Formatter,
): string {
  if (forecastEndMs === null) return t({ message: 'Forecast', comment: 'A noun' });
  const time = formatter.formatInstant(forecastEndMs);
  return t({ message: `Forecast to ${time}`, comment: 'The forecast ends then. Keep it short' });
}

export function describeGreenestHours(
  hours: GreenestHours,
  intervals: readonly ValueSpan[],
  countryCode: string,
  formatter: Formatter,
): Figure {
  const area = getAreaName(countryCode);
  const period = formatter.formatPeriod(hours);
  const share = formatter.formatPercent(hours.renewablePctOfLoad);
  const intervalSteps = intervals
    .filter(({ startMs, endMs }) => startMs < hours.endMs && endMs > hours.startMs)
    .map(({ startMs, endMs, value }) => {
      const span = {
        startMs: Math.max(startMs, hours.startMs),
        endMs: Math.min(endMs, hours.endMs),
      };
      return `${formatter.formatSpan(span)}: ${formatter.formatPercent(value)}`;
    });
  const time = hours.forecastEndMs === null ? null : formatter.formatInstant(hours.forecastEndMs);
  const sentences = [
    t`A forecast: the three hours of the next 24 in which renewables are expected to cover the most of the demand. That share can pass 100%, and does not compare with the share of generation.`,
    time !== null && t`The forecast ends at ${time}.`,
  ];
  return {
    title: getGreenestHoursTitle(),
    areaName: area,
    headline: formatter.formatSpan(hours),
    period,
    meaning: sentences.filter(Boolean).join(' '),
    arithmetic: [...intervalSteps, t`Mean over the three hours: ${share}`],
    statement: t`${area}: the greenest three hours in the forecast are ${period}, with renewables at ${share} of demand`,
    qualifiers: [],
  };
}
