import { memo, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { useOpenScreen } from '../../../hooks/Navigation/useOpenScreen';
import { Icon } from '../../atoms/Common/Icon';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { GenerationMixCard } from '../Summary/GenerationMixCard';
import { SourceGroupCard } from './SourceGroupCard';

interface Props {
  country: Country;
}

/** What the Power screen shows whatever its range, so a range switch does not render it again. */
export const CurrentPowerCards = memo(function CurrentPowerCards({ country }: Props): ReactElement {
  const openScreen = useOpenScreen();

  return (
    <>
      <SourceGroupCard country={country} />
      <RowGroup>
        <ListRow
          title="Electricity prices"
          detail="Today, tomorrow and the cheapest hours"
          leading={<Icon name="pricetag-outline" size={22} />}
          icon="chevron-forward"
          onPress={() => openScreen('Prices', country.code)}
        />
      </RowGroup>
      <GenerationMixCard country={country} isDetailed />
    </>
  );
});
