import { formatTWh } from '../../../domain/format/numbers';
import { formatDateRange } from '../../../domain/format/periods';
import { formatFullDate } from '../../../domain/format/times';
import { EU_AREA, getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import type { GasFill } from '../../../domain/gas/gasFill';
import type { StorageComparison } from '../../../domain/gas/storageComparison';
import type { DailyRates, StorageRates } from '../../../domain/gas/storageRates';
import type { TargetStatus } from '../../../domain/gas/storageTarget';
import { explainCalculation } from '../Common/calculation';
import type { DataTable, Figure } from '../Common/Figure';
import { describeGasFill } from './gasFigures';

/** "+0.42" or "−1.24". */
export function formatNetTWh(netTWh: number | null): string {
  return (netTWh !== null && netTWh > 0 ? '+' : '') + formatTWh(netTWh);
}

function explainNetChange({ injectionTWh, withdrawalTWh, netTWh }: DailyRates): string {
  if (injectionTWh === null || withdrawalTWh === null || netTWh === null) {
    return 'The net change needs both figures, and only one was reported.';
  }
  return explainCalculation({
    operands: [injectionTWh, withdrawalTWh],
    formatOperand: formatTWh,
    formatExpression: (injected, withdrawn) =>
      `${injected} TWh injected − ${withdrawn} TWh withdrawn`,
    compute: (injected, withdrawn) => injected - withdrawn,
    result: netTWh,
    formatResult: (net) => `${formatNetTWh(net)} TWh`,
  });
}

export function describeStorageRates({ newest }: StorageRates, area: string): Figure {
  const { gasDay, injectionTWh, withdrawalTWh } = newest;
  const amounts = [
    injectionTWh !== null && `${formatTWh(injectionTWh)} TWh injected`,
    withdrawalTWh !== null && `${formatTWh(withdrawalTWh)} TWh withdrawn`,
  ].filter(Boolean);

  return {
    title: 'Injection and withdrawal',
    areaName: getAreaName(area),
    headline: amounts.join('\n'),
    period: `Gas day ${formatFullDate(gasDay)}`,
    meaning:
      'Gas put into and taken out of underground storage in one gas day, from 06:00 to 06:00 Central European time. Some sites inject while others withdraw.',
    arithmetic: [explainNetChange(newest)],
    statement: `Gas storage in ${getAreaPhrase(area)} had ${amounts.join(' and ')} on gas day ${formatFullDate(gasDay)}`,
    qualifiers: newest.isEstimate ? ['estimate'] : [],
  };
}

export function tabulateStorageRates({ days, newest }: StorageRates, area: string): DataTable {
  return {
    title: 'Gas injection and withdrawal',
    areaName: getAreaName(area),
    period: formatDateRange({ from: days[0]!.gasDay, to: newest.gasDay }),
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

export function tabulateGasFill(fill: GasFill, status: TargetStatus): DataTable {
  const { title, areaName, period, qualifiers } = describeGasFill(fill);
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
    ],
    rows: [
      [area, gasDay, fullPct, gasInStorageTWh, workingGasVolumeTWh, status.label, status.note],
    ],
  };
}

export function tabulateStorageComparison({ gasDay, countries }: StorageComparison): DataTable {
  return {
    title: 'Gas storage by country',
    areaName: EU_AREA,
    period: `Gas day ${formatFullDate(gasDay)}`,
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
      storage.status?.label ?? null,
      storage.status?.note ?? null,
      storage.isEstimate ? 'estimate' : null,
    ]),
    qualifiers: [],
  };
}
