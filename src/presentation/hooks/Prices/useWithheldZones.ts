import { OVERVIEW_QUERY } from '../../../application/queries/ranking';
import type { Country } from '../../../domain/places/Country';
import { useQuery } from '../Query/useQuery';

interface WithheldZones {
  withheldZoneCodes: string[];
  /** False with one zone, or with every zone withheld. */
  doesZoneMatter: boolean;
}

/** Which of a country's several bidding zones have no price that may be shown. */
export function useWithheldZones(country: Country): WithheldZones {
  const hasSeveralZones = country.zones.length > 1;
  const { rows } = useQuery(hasSeveralZones ? OVERVIEW_QUERY : null, { isShown: false });
  const zonePrices = rows.find((row) => row.country === country.code)?.zonePrices ?? [];
  const withheldZoneCodes = zonePrices
    .filter(({ reason }) => reason === 'withheld')
    .map(({ zone }) => zone);
  return {
    withheldZoneCodes,
    doesZoneMatter: hasSeveralZones && withheldZoneCodes.length < country.zones.length,
  };
}
