import { useState } from 'react';
import type { EnergySource } from '../../../domain/generation/GenerationSample';
import type { Country } from '../../../domain/places/Country';

/** A pie's chosen slice, until the country changes. Its card holds it, for the exported image too. */
export function useSelectedSource(
  country: Country,
): [EnergySource | undefined, (source: EnergySource) => void] {
  const [selection, setSelection] = useState<{ country: Country; source: EnergySource }>();
  return [
    selection?.country === country ? selection.source : undefined,
    (source) => setSelection({ country, source }),
  ];
}
