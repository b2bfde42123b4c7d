import { t } from '@lingui/core/macro';
import type { StorageComparison } from '../../../domain/gas/storageComparison';
import type { DailyRates, StorageRates } from '../../../domain/gas/storageRates';
import type { StorageSummary } from '../../../domain/gas/storageSummary';
import { EU_AREA } from '../../../domain/places/areas';
import type { Formatter } from '../../i18n/Formatter';
import { countTWhDecimals } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { explainCalculation } from '../Common/calculation';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { describeGasFill } from './gasFigures';
import { formatGasDay } from './gasLabels';
import { listStatusCells } from './targetStatus';

/** "+0.42" or "−1.24". */
export function formatNetTWh(netTWh: number | null, formatter: Formatter): string {
  return (netTWh !== null && netTWh > 0 ? '+' : '') + formatter.formatTWh(netTWh);
}

function explainNetChange(
  { injectionTWh, withdrawalTWh, netTWh }: DailyRates,
  formatter: Formatter,
): string {
  if (injectionTWh === null || withdrawalTWh === null || netTWh === null) {
    return t`The net change needs both figures, and only one was reported.`;
  }
  return explainCalculation(
    {
      operands: [injectionTWh, withdrawalTWh],
      countDecimals: countTWhDecimals,
      formatExpression: (injected, withdrawn) =>
        t`${injected} TWh injected − ${withdrawn} TWh withdrawn`,
      compute: (injected, withdrawn) => injected - withdrawn,
      result: netTWh,
      formatResult: (net) => `${formatNetTWh(net, formatter)} TWh`,
    },
    formatter,
  );
}

function formatRatesStatement(
  { gasDay, injectionTWh, withdrawalTWh }: DailyRates,
  areaCode: string,
  formatter: Formatter,
): string {
  const area = getAreaName(areaCode);
  const date = formatter.formatFullDate(gasDay);
  const injected = formatter.formatTWh(injectionTWh);
  const withdrawn = formatter.formatTWh(withdrawalTWh);
  if (withdrawalTWh === null) {
    return t`${area}: gas storage had ${injected} TWh injected on gas day ${date}`;
  }
  if (injectionTWh === null) {
    return t`${area}: gas storage had ${withdrawn} TWh withdrawn on gas day ${date}`;
  }
  return t`${area}: gas storage had ${injected} TWh injected and ${withdrawn} TWh withdrawn on gas day ${date}`;
}

export function describeStorageRates(
  { newest }: StorageRates,
  area: string,
  formatter: Formatter,
): Figure {
  const { gasDay, injectionTWh, withdrawalTWh } = newest;
  const injected = formatter.formatTWh(injectionTWh);
  const withdrawn = formatter.formatTWh(withdrawalTWh);
  const amounts = [
    injectionTWh !== null && t`${injected} TWh injected`,
    withdrawalTWh !== null && t`${withdrawn} TWh withdrawn`,
  ];

  return {
    title: t`Injection and withdrawal`,
    areaName: getAreaName(area),
    headline: amounts.filter(Boolean).join('\n'),
    period: formatGasDay(formatter.formatFullDate(gasDay)),
    get meaning() {
      return t`Gas put into and taken out of underground storage in one gas day, from 06:00 to 06:00 Central European time. Some sites inject while others withdraw.`;
    },
    get arithmetic() {
      return [explainNetChange(newest, formatter)];
    },
    statement: formatRatesStatement(newest, area, formatter),
    qualifiers: newest.isEstimate ? ['estimate'] : [],
  };
}

export function tabulateStorageRates(
  { days, newest }: StorageRates,
  area: string,
  formatter: Formatter,
): DataTable {
  return {
    title: t`Gas injection and withdrawal`,
    areaName: getAreaName(area),
    period: formatter.formatDateRange({ from: days[0]!.gasDay, to: newest.gasDay }),
    columns: ['area', 'gasDay', 'injectionTWh', 'withdrawalTWh', 'netTWh', 'qualifier'],
    rows: days.map((day) => [
      area,
      day.gasDay,
      day.injectionTWh,
      day.withdrawalTWh,
      day.netTWh,
      day.isEstimate ? 'estimate' : null,
    ]),
    qualifiers: [],
  };
}

export function tabulateStorageSummary(
  { fill, status, gap, outlook }: StorageSummary,
  formatter: Formatter,
): DataTable {
  const { title, areaName, period, qualifiers } = describeGasFill(fill, formatter);
  const { area, gasDay, fullPct, gasInStorageTWh, workingGasVolumeTWh } = fill;
  return {
    title,
    areaName,
    period,
    qualifiers,
    columns: [
      'area',
      'gasDay',
      'fullPct',
      'gasInStorageTWh',
      'workingGasVolumeTWh',
      'status',
      'statusNote',
      'pointsVsMean',
      'pointsVsYearAgo',
      'replayedTo',
      'replayedLowPct',
      'replayedHighPct',
    ],
    rows: [
      [
        area,
        gasDay,
        fullPct,
        gasInStorageTWh,
        workingGasVolumeTWh,
        ...listStatusCells(status),
        toCsvNumber(gap?.pointsVsMean),
        fill.pointsVsYearAgo,
        outlook?.endDate ?? null,
        toCsvNumber(outlook?.lowPct),
        toCsvNumber(outlook?.highPct),
      ],
    ],
  };
}

export function tabulateStorageComparison(
  { gasDay, countries }: StorageComparison,
  formatter: Formatter,
): DataTable {
  return {
    title: t`Gas storage by country`,
    areaName: getAreaName(EU_AREA),
    period: formatGasDay(formatter.formatFullDate(gasDay)),
    columns: [
      'country',
      'gasDay',
      'fullPct',
      'gasInStorageTWh',
      'pointsVsYearAgo',
      'status',
      'statusNote',
      'qualifier',
    ],
    rows: countries.map((storage) => [
      storage.country,
      storage.gasDay,
      storage.fullPct,
      storage.gasInStorageTWh,
      storage.pointsVsYearAgo,
      ...listStatusCells(storage.status),
      storage.isEstimate ? 'estimate' : null,
    ]),
    qualifiers: [],
  };
}
