import { getDaysOfSupply, type DaysOfSupply } from './daysOfSupply';
import { getNewestFill, type GasFill } from './gasFill';
import { getFillStatus, getSeasonalGap, type GasHistory, type SeasonalGap } from './gasHistory';
import { getGasOutlook, type GasOutlook } from './gasOutlook';
import type { GasStorageDay } from './GasStorageDay';
import { getSeasonalVerdict, type SeasonalVerdict } from './seasonalVerdict';
import type { TargetStatus } from './storageTarget';

/** An area's newest fill, with all that follows from it. A part is null where its inputs are missing. */
export interface StorageSummary {
  fill: GasFill;
  status: TargetStatus;
  gap: SeasonalGap | null;
  verdict: SeasonalVerdict | null;
  outlook: GasOutlook | null;
  supply: DaysOfSupply | null;
}

/** `history` is from `getGasHistory` with the same `recentRows`. Null if those have no fill. */
export function getStorageSummary(
  recentRows: readonly GasStorageDay[],
  history: GasHistory | null,
): StorageSummary | null {
  const recentFill = getNewestFill(recentRows);
  if (!recentFill) return null;
  // The same gas day, with last year's fill even where the row has none.
  const fill = history?.newest ?? recentFill;
  const gap = history && getSeasonalGap(history);
  return {
    fill,
    status: getFillStatus(fill, history),
    gap,
    verdict: gap && getSeasonalVerdict(gap),
    outlook: history && getGasOutlook(history),
    supply: getDaysOfSupply(recentRows),
  };
}
