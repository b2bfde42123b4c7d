import { useState, type ReactElement } from 'react';
import { EU_AREA, hasFuelPrices } from '../../../domain/places/areas';
import { COUNTRIES } from '../../../domain/places/countries';
import { FUELS } from '../../../domain/fuel/fuel';
import type { FuelRange } from '../../../domain/fuel/fuelTrend';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import { FuelTrendCard } from '../../components/organisms/Fuel/FuelTrendCard';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { getNoFuelMessage } from '../../messages';

const AREA_CODES = [EU_AREA, ...COUNTRIES.map(({ code }) => code)].filter(hasFuelPrices);

const RANGE_OPTIONS: readonly ChoiceOption<FuelRange>[] = [
  { value: '3m', title: '3m', label: '3m, last 3 months' },
  { value: '1y', title: '1y', label: '1y, last year' },
  { value: '5y', title: '5y', label: '5y, last 5 years' },
];

export function FuelScreen(): ReactElement {
  const [area] = useBrowsedArea();
  const [range, setRange] = useState<FuelRange>('1y');

  return (
    <ScreenFrame
      title="Fuel"
      subtitle={hasFuelPrices(area) ? undefined : 'Petrol and diesel'}
      controls={
        <AreaRangeControls
          areaCodes={AREA_CODES}
          rangeOptions={RANGE_OPTIONS}
          range={range}
          onRangeChange={setRange}
        />
      }
    >
      <ScreenCardList>
        {hasFuelPrices(area) ? (
          FUELS.map((fuel) => (
            <FuelTrendCard key={fuel.name} area={area} fuel={fuel} range={range} />
          ))
        ) : (
          <EmptyState
            icon="car-outline"
            title="No fuel prices"
            detail={`${getNoFuelMessage(area)} Choose one above.`}
          />
        )}
      </ScreenCardList>
    </ScreenFrame>
  );
}
