import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PRICE_UNIT_LABELS } from '../../../../domain/format/prices';
import { PRICE_UNITS, type PriceUnit } from '../../../../domain/prices/priceUnit';
import { playSelectionHaptic } from '../../../haptics';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';

const TITLE = 'Price unit shown first';

const UNIT_DETAILS: Record<PriceUnit, string> = {
  ct: 'Euro cents, as on a household bill',
  eur_mwh: 'As traded on the power exchange',
};

export function PriceUnitSettings(): ReactElement {
  const [firstUnit, setFirstUnit] = usePreference('priceUnitFirst');
  return (
    <View role="radiogroup" aria-label={TITLE}>
      <RowGroup title={TITLE}>
        {PRICE_UNITS.map((unit) => (
          <ListRow
            key={unit}
            title={PRICE_UNIT_LABELS[unit]}
            detail={UNIT_DETAILS[unit]}
            isSelected={unit === firstUnit}
            onPress={() => {
              playSelectionHaptic();
              setFirstUnit(unit);
            }}
          />
        ))}
      </RowGroup>
    </View>
  );
}
