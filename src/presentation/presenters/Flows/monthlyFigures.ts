import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { FlowKind } from '../../../domain/flows/Flow';
import type { MonthlyBalance, MonthlyBorder } from '../../../domain/flows/monthlyBalances';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { appendUnit, countTWhDecimals } from '../../i18n/numberFormatter';
import { getAreaName, getEnglishAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import { translateToEnglish } from '../../i18n/translateToEnglish';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers, getQualifierLabel } from '../Common/qualifiers';
import { listBalanceSteps } from './balanceSteps';
import { listFlowQualifiers } from './flowNotes';
import { findAreaGap, formatQualifiedArea } from './knownGaps';

const MEANINGS: Record<FlowKind, MessageDescriptor> = {
  power: msg`The electricity that physically crossed the borders, added up over Central European days. It differs from what was traded. Missing hours are left out, not estimated.`,
  gas: msg`The gas that physically crossed the borders, added up over gas days. LNG counts as an import. Missing days and points are left out, not estimated.`,
};

function formatEnergy(twh: number | null, formatter: Formatter): string {
  return appendUnit(formatter.formatTWh(twh), 'TWh');
}

/** "−8.12 TWh". */
export function formatMonthlyNet(net: number | null, formatter: Formatter): string {
  return appendUnit(formatter.formatSigned(net, countTWhDecimals(net)), 'TWh');
}

/** "Net exports of 8.12 TWh". A partial balance gets its sign and no verdict. */
export function formatMonthlyHeadline(
  { net, verdict }: MonthlyBalance,
  formatter: Formatter,
): string {
  if (net === null) return t`Not reported`;
  const energy = formatEnergy(Math.abs(net), formatter);
  if (verdict === 'importer') return t`Net imports of ${energy}`;
  return verdict === 'exporter' ? t`Net exports of ${energy}` : formatMonthlyNet(net, formatter);
}

export function listMonthlyQualifiers({ isRunning, isPartial }: MonthlyBalance): Qualifier[] {
  return listFlowQualifiers({ isRunning }, isPartial);
}

/** "so far, until 6 Jan · partial", or nothing for a whole month. */
export function formatMonthlyNote(balance: MonthlyBalance, formatter: Formatter): string {
  if (balance.net === null) return t`not reported`;
  const date = formatter.formatDate(balance.dates.to);
  return joinParts(
    balance.isRunning && t`so far, until ${date}`,
    balance.isPartial && getQualifierLabel('partial'),
  );
}

function listNoteMessages(
  balance: MonthlyBalance,
  formatBorder: (border: MonthlyBorder) => string,
): MessageDescriptor[] {
  const { reportedDayCount, dayCount, borders } = balance;
  const neighbours = borders
    .filter(({ coverage }) => coverage < reportedDayCount / dayCount)
    .map(formatBorder)
    .join('; ');
  const knownGap = findAreaGap(balance.kind, balance);

  const notes: MessageDescriptor[] = [];
  if (reportedDayCount < dayCount)
    notes.push(msg`Days with data: ${reportedDayCount} of ${dayCount}.`);
  if (neighbours) notes.push(msg`Fully reported for only part of the time: ${neighbours}.`);
  if (knownGap) notes.push(knownGap.note);
  return notes;
}

/** Sentences that say what the month's balance leaves out. */
export function listMonthlyNotes(balance: MonthlyBalance, formatter: Formatter): string[] {
  const formatBorder = ({ neighbour, coverage }: MonthlyBorder): string =>
    `${getAreaName(neighbour)} (${formatter.formatPercent(100 * coverage, [100])})`;
  return listNoteMessages(balance, formatBorder).map(translate);
}

function formatStatement(balance: MonthlyBalance, period: string, formatter: Formatter): string {
  const area = formatQualifiedArea(balance.area, findAreaGap(balance.kind, balance));
  const net = formatEnergy(Math.abs(balance.net!), formatter);
  const imported = formatEnergy(balance.imports, formatter);
  const exported = formatEnergy(balance.exports, formatter);
  const isGas = balance.kind === 'gas';
  switch (balance.verdict) {
    case 'importer':
      return isGas
        ? t`${area}, ${period}: net gas imports were ${net}`
        : t`${area}, ${period}: net electricity imports were ${net}`;
    case 'exporter':
      return isGas
        ? t`${area}, ${period}: net gas exports were ${net}`
        : t`${area}, ${period}: net electricity exports were ${net}`;
    default:
      return isGas
        ? t`${area}, ${period}: gas imports were ${imported} and exports ${exported}`
        : t`${area}, ${period}: electricity imports were ${imported} and exports ${exported}`;
  }
}

export function describeMonthlyBalance(
  balance: MonthlyBalance,
  formatter: Formatter,
): Figure | null {
  const { kind, area, month, dates, isRunning } = balance;
  if (balance.net === null) return null;
  const period = isRunning ? formatter.formatDateRange(dates) : formatter.formatMonth(month);
  return {
    title: kind === 'power' ? t`Electricity balance` : t`Gas balance`,
    areaName: getAreaName(area),
    headline: formatMonthlyHeadline(balance, formatter),
    period,
    meaning: [translate(MEANINGS[kind]), ...listMonthlyNotes(balance, formatter)].join(' '),
    arithmetic: listBalanceSteps(
      balance,
      { unit: 'TWh', countDecimals: countTWhDecimals },
      formatter,
    ),
    statement: formatStatement(balance, period, formatter),
    qualifiers: listMonthlyQualifiers(balance),
  };
}

/** `balances` run newest first, and the table oldest first. */
export function tabulateMonthlyBalances(
  balances: readonly MonthlyBalance[],
  formatter: Formatter,
): DataTable {
  const { kind, area, dates } = balances[0]!;
  return {
    title: kind === 'power' ? t`Electricity balance by month` : t`Gas balance by month`,
    areaName: getAreaName(area),
    period: formatter.formatDateRange({ from: balances.at(-1)!.dates.from, to: dates.to }),
    columns: [
      'country',
      'month',
      'lastDate',
      'importsTWh',
      'exportsTWh',
      'netImportsTWh',
      'reportedDays',
      'qualifier',
      'caveat',
    ],
    rows: [...balances].reverse().map((balance) => [
      area,
      balance.month,
      balance.dates.to,
      ...[balance.imports, balance.exports, balance.net].map(toCsvNumber),
      balance.reportedDayCount,
      formatCsvQualifiers(listMonthlyQualifiers(balance)),
      listNoteMessages(balance, ({ neighbour }) => getEnglishAreaName(neighbour))
        .map(translateToEnglish)
        .join(' '),
    ]),
    qualifiers: [],
  };
}
