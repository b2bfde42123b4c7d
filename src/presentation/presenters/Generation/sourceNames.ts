import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { EnergySource } from '../../../domain/generation/GenerationSample';
import type { SourceGroup } from '../../../domain/generation/sourceGroups';
import { translate } from '../../i18n/translate';

const SOURCE_NAMES: Record<EnergySource | SourceGroup, MessageDescriptor> = {
  solar: msg({ message: 'Solar', context: 'energy source' }),
  wind_onshore: msg({ message: 'Wind onshore', context: 'energy source' }),
  wind_offshore: msg({ message: 'Wind offshore', context: 'energy source' }),
  hydro: msg({ message: 'Hydro', context: 'energy source' }),
  biomass: msg({ message: 'Biomass', context: 'energy source' }),
  nuclear: msg({ message: 'Nuclear', context: 'energy source' }),
  gas: msg({ message: 'Gas', context: 'energy source' }),
  coal: msg({ message: 'Coal', context: 'energy source' }),
  lignite: msg({ message: 'Lignite', context: 'energy source' }),
  oil: msg({ message: 'Oil', context: 'energy source' }),
  other: msg({ message: 'Other', context: 'energy source' }),
  renewable: msg({ message: 'Renewable', context: 'energy source' }),
  fossil: msg({ message: 'Fossil', context: 'energy source' }),
};

const INLINE_SOURCE_NAMES: Record<EnergySource, MessageDescriptor> = {
  solar: msg({ message: 'solar', context: 'energy source, inside a sentence' }),
  wind_onshore: msg({ message: 'wind onshore', context: 'energy source, inside a sentence' }),
  wind_offshore: msg({ message: 'wind offshore', context: 'energy source, inside a sentence' }),
  hydro: msg({ message: 'hydro', context: 'energy source, inside a sentence' }),
  biomass: msg({ message: 'biomass', context: 'energy source, inside a sentence' }),
  nuclear: msg({ message: 'nuclear', context: 'energy source, inside a sentence' }),
  gas: msg({ message: 'gas', context: 'energy source, inside a sentence' }),
  coal: msg({ message: 'coal', context: 'energy source, inside a sentence' }),
  lignite: msg({ message: 'lignite', context: 'energy source, inside a sentence' }),
  oil: msg({ message: 'oil', context: 'energy source, inside a sentence' }),
  other: msg({ message: 'other', context: 'energy source, inside a sentence' }),
};

export function getSourceName(source: EnergySource | SourceGroup): string {
  return translate(SOURCE_NAMES[source]);
}

/** In the nominative, with the letter case that it has inside a sentence. */
export function getInlineSourceName(source: EnergySource): string {
  return translate(INLINE_SOURCE_NAMES[source]);
}
