// Marks and notes for generation that is incomplete, partial or still running.
import { t } from '@lingui/core/macro';
import { isIncomplete, type GenerationInterval } from '../../../domain/generation/generation';
import type { GenerationDay, GenerationSlot } from '../../../domain/generation/generationHistory';
import type { IncompleteReason } from '../../../domain/generation/GenerationSample';
import type { Country } from '../../../domain/places/Country';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { countMinutes } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { formatCoveredTime, formatRunningNote } from '../Common/coveredTime';
import { getQualifierLabel } from '../Common/qualifiers';

export function listIntervalQualifiers(interval: GenerationInterval | null): Qualifier[] {
  return interval && isIncomplete(interval) ? ['incomplete'] : [];
}

export function listSlotQualifiers({ mean, qualifier }: GenerationSlot): Qualifier[] {
  return listIntervalQualifiers(mean).concat(qualifier ?? []);
}

/** Those that hold for every reported slot. */
export function listSharedQualifiers(slots: readonly GenerationSlot[]): Qualifier[] {
  return slots.every(({ mean }) => !mean || isIncomplete(mean)) ? ['incomplete'] : [];
}

/** "so far, until 14:00" or "partial · 20 of 24 h". Null for a whole slot. */
export function formatSlotCoverage(
  slot: GenerationSlot | GenerationDay,
  cutOffMs: number | null,
  formatter: Formatter,
): string | null {
  const { mean, qualifier } = slot;
  if (!mean || !qualifier) return null;
  if (qualifier === 'running' && cutOffMs !== null && 'date' in slot) {
    return formatRunningNote(cutOffMs, slot.date, formatter);
  }
  const time = { coveredMinutes: mean.minutes, totalMinutes: countMinutes(slot) };
  return joinParts(getQualifierLabel(qualifier), formatCoveredTime(time, formatter));
}

/** What the sources miss. */
export function getCoverageNote(country: Country, reason: IncompleteReason): string {
  if (reason === 'sudden-drop') {
    return t`Reported output fell by more than half: part of the country has not reported, or there was a blackout.`;
  }
  if (reason === 'unknown-series') {
    return t`A major source is left out, because it is reported under an unknown name.`;
  }
  if (reason === 'unreported-source' && country.unreportedSource === 'solar') {
    return t`The official sources miss most solar power in this country.`;
  }
  return t`A major source is missing from the reports.`;
}

/** `meaning`, followed by the note of a figure that is incomplete for `reason`. */
export function appendCoverageNote(
  meaning: string,
  country: Country,
  reason: IncompleteReason | undefined,
): string {
  return reason ? `${meaning} ${getCoverageNote(country, reason)}` : meaning;
}
