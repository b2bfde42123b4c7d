import { t } from '@lingui/core/macro';
import type { Choropleth } from '../../../presenters/Ranking/choropleth';
import type { ChoroplethColors } from '../../theme/choroplethColors';

/** The classes, lowest first, and then the other fills that the map uses. */
export function listLegendItems(
  { areas, classes }: Choropleth,
  colors: ChoroplethColors,
): { color: string; text: string }[] {
  const hasUnranked = areas.some(({ shadeIndex, text }) => shadeIndex === null && text !== null);
  const hasMissing = areas.some(({ text }) => text === null);
  return [
    ...classes.map(({ shadeIndex, text }) => ({ color: colors.shades[shadeIndex]!.fill, text })),
    hasUnranked && {
      color: colors.unranked.fill,
      text: t({ message: `not comparable`, comment: 'In a map legend' }),
    },
    hasMissing && {
      color: colors.missingLand,
      text: t({ message: `no figure`, comment: 'In a map legend: the country has no value' }),
    },
  ].filter((item) => item !== false);
}
