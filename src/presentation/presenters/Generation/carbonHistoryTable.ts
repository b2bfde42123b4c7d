import { getCarbonIntensity } from '../../../domain/generation/carbon';
import type { GenerationHistory } from '../../../domain/generation/generationHistory';
import type { Country } from '../../../domain/places/Country';
import { roundDecimal } from '../../../domain/shared/decimal';
import { getMarketDate } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { getCarbonTitle } from './carbonFigures';
import { listSharedQualifiers, listSlotQualifiers } from './coverage';
import { formatHistoryPeriod } from './historyPeriods';

export function tabulateCarbonHistory(
  history: GenerationHistory,
  country: Country,
  formatter: Formatter,
): DataTable {
  return {
    title: getCarbonTitle(),
    areaName: getAreaName(country.code),
    period: formatHistoryPeriod(history, formatter),
    columns: [
      'country',
      'marketDay',
      'timestamp',
      'minutes',
      'gCo2PerKWh',
      'otherPct',
      'qualifier',
    ],
    rows: history.slots.map((slot) => {
      const carbon = slot.mean && getCarbonIntensity(slot.mean.mix, country.code);
      return [
        country.code,
        getMarketDate(slot.startMs),
        new Date(slot.startMs).toISOString(),
        slot.mean && slot.mean.minutes,
        carbon && roundDecimal(carbon.gPerKWh, 1),
        toCsvNumber(carbon?.otherPct),
        formatCsvQualifiers(listSlotQualifiers(slot)),
      ];
    }),
    qualifiers: ['estimate', ...listSharedQualifiers(history.slots)],
  };
}
