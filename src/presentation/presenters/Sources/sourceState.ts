import { t } from '@lingui/core/macro';
import { findZone } from '../../../domain/places/areas';
import { COUNTRIES } from '../../../domain/places/countries';
import type { FeedStatus } from '../../../domain/sources/FeedStatus';
import { getWorstState, type FeedState } from '../../../domain/sources/providerState';
import { compareNames, getAreaName, getZoneName } from '../../i18n/placeNames';

export type SourceState = FeedState | 'overdue' | 'checking' | 'unknown';

/** The state to show for one feed, or for all of a provider's. */
export function getSourceState(feeds: readonly FeedStatus[]): SourceState {
  if (feeds.length === 0) return 'unknown';
  const state = getWorstState(feeds.map((feed) => feed.state));
  return state === 'ok' && feeds.some((feed) => feed.overdueAreas?.length) ? 'overdue' : state;
}

/** Names a country, a bidding zone, or a border in either direction. */
function getOverdueAreaName(code: string, dataset: string): string {
  const isZone = dataset !== 'flows' && COUNTRIES.some((country) => findZone(country, code));
  if (isZone) return getZoneName(code);
  return code.split(/\W/).map(getAreaName).sort(compareNames).join('–');
}

/** What the feed's state means for the user's figures, or null if nothing is wrong. */
export function describeFeedState({
  state,
  dataset,
  overdueAreas = [],
}: FeedStatus): string | null {
  if (state === 'not-configured') return t`This server does not use this source.`;
  if (overdueAreas.includes('all'))
    return t`New data is overdue. The app shows the last data received.`;
  if (overdueAreas.length > 0) {
    const areaNames = new Set(overdueAreas.map((code) => getOverdueAreaName(code, dataset)));
    // Zone names contain commas.
    const areas = [...areaNames].sort(compareNames).join('; ');
    return t({
      message: `New data is overdue: ${areas}.`,
      comment: 'A list of countries, price zones or borders',
    });
  }
  return state === 'failing'
    ? t`New data is not arriving. The app shows the last data received.`
    : null;
}
