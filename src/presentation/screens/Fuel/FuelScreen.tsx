import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { FUELS } from '../../../domain/fuel/fuel';
import type { FuelRange } from '../../../domain/fuel/fuelTrend';
import { EU_AREA, hasFuelPrices } from '../../../domain/places/areas';
import { COUNTRIES } from '../../../domain/places/countries';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { AreaRangeControls } from '../../components/organisms/Chart/AreaRangeControls';
import { FuelTrendCard } from '../../components/organisms/Fuel/FuelTrendCard';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';

const AREA_CODES = [EU_AREA, ...COUNTRIES.map(({ code }) => code)].filter(hasFuelPrices);

function listRangeOptions(): ChoiceOption<FuelRange>[] {
  return [
    {
      value: '3m',
      title: t({ message: `3m`, comment: '3 months, in at most 4 characters' }),
      label: t`3m, last 3 months`,
    },
    {
      value: '1y',
      title: t({ message: `1y`, comment: '1 year, in at most 4 characters' }),
      label: t`1y, last year`,
    },
    {
      value: '5y',
      title: t({ message: `5y`, comment: '5 years, in at most 4 characters' }),
      label: t`5y, last 5 years`,
    },
  ];
}

export function FuelScreen(): ReactElement {
  const [area] = useBrowsedArea();
  const [range, setRange] = useState<FuelRange>('1y');

  return (
    <ScreenFrame
      title={t`Fuel`}
      subtitle={hasFuelPrices(area) ? undefined : t`Petrol and diesel`}
      controls={
        <AreaRangeControls
          areaCodes={AREA_CODES}
          rangeOptions={listRangeOptions()}
          range={range}
          onRangeChange={setRange}
        />
      }
    >
      <ScreenCardList>
        {hasFuelPrices(area) ? (
          FUELS.map((fuel) => <FuelTrendCard key={fuel.id} area={area} fuel={fuel} range={range} />)
        ) : (
          <EmptyState
            icon="car-outline"
            title={t`No fuel prices`}
            detail={t`The EU Oil Bulletin covers member states only. Choose one above.`}
          />
        )}
      </ScreenCardList>
    </ScreenFrame>
  );
}
