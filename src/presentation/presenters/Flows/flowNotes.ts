import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type {
  BorderBalance,
  FlowBalance,
  FlowVerdict,
  NoBalanceReason,
} from '../../../domain/flows/flowBalance';
import type { FlowDay } from '../../../domain/flows/flowDay';
import { findGasPoint } from '../../../domain/places/gasPoints';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { joinParts } from '../../i18n/joinParts';
import { getAreaName, getEnglishAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import { translateToEnglish } from '../../i18n/translateToEnglish';
import { getQualifierLabel } from '../Common/qualifiers';
import { findKnownGap } from './knownGaps';

type GetName = (area: string) => string;

export const VERDICT_LABELS: Record<FlowVerdict, MessageDescriptor> = {
  importer: msg({ message: 'net importer', comment: 'Tag on a country' }),
  exporter: msg({ message: 'net exporter', comment: 'Tag on a country' }),
  balanced: msg({ message: 'balanced', comment: 'Tag on a country: imports equal exports' }),
};

const NO_BALANCE_LABELS: Record<NoBalanceReason, MessageDescriptor> = {
  'outside-coverage': msg`only some borders are covered`,
  'unpublished-border': msg`a main border is not published`,
  'no-flows': msg`no cross-border flows are reported`,
};

const NO_BALANCE_NOTES: Record<NoBalanceReason, MessageDescriptor> = {
  'outside-coverage': msg`No balance: only some borders are covered.`,
  'unpublished-border': msg`No balance: a main border is not published.`,
  'no-flows': msg`No balance: no cross-border flows are reported.`,
};

/** `isPartial` is the whole day's, or one balance's. */
export function listFlowQualifiers(
  day: Pick<FlowDay, 'isRunning'>,
  isPartial: boolean,
): Qualifier[] {
  const qualifiers: Qualifier[] = day.isRunning ? ['running'] : [];
  return isPartial ? [...qualifiers, 'partial'] : qualifiers;
}

/** "Moldova (Ungheni)", with the gas points that have no value. */
function formatBorder({ neighbour, flows }: BorderBalance, getName: GetName): string {
  const pointNames = flows.flatMap(({ value, pointId }) =>
    value === null && pointId !== null ? (findGasPoint(pointId)?.name ?? pointId) : [],
  );
  const name = getName(neighbour);
  return pointNames.length > 0 ? `${name} (${pointNames.join(', ')})` : name;
}

function describeMissingBorders(day: FlowDay, neighbours: string): MessageDescriptor {
  return day.isOldResponse
    ? msg`Missing from the data saved on this phone: ${neighbours}.`
    : msg`Not reported: ${neighbours}.`;
}

function describeShortBorders(day: FlowDay, neighbours: string): MessageDescriptor {
  if (day.isOldResponse) return msg`Incomplete in the data saved on this phone: ${neighbours}.`;
  return day.isRunning
    ? msg`Reported for under 90% of the day so far: ${neighbours}.`
    : msg`Reported for under 90% of the day: ${neighbours}.`;
}

function listNoteMessages(balance: FlowBalance, getName: GetName): MessageDescriptor[] {
  const { day, borders, noBalanceReason } = balance;
  const formatBorders = (coverage: BorderBalance['coverage']): string =>
    borders
      .filter((border) => border.coverage === coverage)
      .map((border) => formatBorder(border, getName))
      .join('; ');
  const missingBorders = formatBorders('missing');
  const shortBorders = formatBorders('short');
  const knownGap = findKnownGap(balance);

  const notes: MessageDescriptor[] = [];
  if (noBalanceReason) notes.push(NO_BALANCE_NOTES[noBalanceReason]);
  if (missingBorders) notes.push(describeMissingBorders(day, missingBorders));
  if (shortBorders) notes.push(describeShortBorders(day, shortBorders));
  if (knownGap) notes.push(knownGap.note);
  return notes;
}

/** Sentences that say what the balance leaves out. */
export function listBalanceNotes(balance: FlowBalance): string[] {
  return listNoteMessages(balance, getAreaName).map(translate);
}

export function listEnglishBalanceNotes(balance: FlowBalance): string[] {
  return listNoteMessages(balance, getEnglishAreaName).map(translateToEnglish);
}

/** The verdict, or in a few words why there is none. */
export function getBalanceStatus(balance: FlowBalance): string {
  const { noBalanceReason, verdict } = balance;
  if (noBalanceReason) return translate(NO_BALANCE_LABELS[noBalanceReason]);
  const gapLabel = findKnownGap(balance)?.label;
  return joinParts(
    verdict ? translate(VERDICT_LABELS[verdict]) : getQualifierLabel('partial'),
    gapLabel && translate(gapLabel),
  );
}

/** The status, where it says more than the sign of the net. */
export function findBalanceCaveat(balance: FlowBalance): string | undefined {
  const hasCaveat = balance.verdict === null || findKnownGap(balance)?.label !== undefined;
  return hasCaveat ? getBalanceStatus(balance) : undefined;
}
