import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PRICE_UNITS, type PriceUnit } from '../../../../domain/prices/priceUnit';
import { playSelectionHaptic } from '../../../haptics';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { translate } from '../../../i18n/translate';
import { useFormatter } from '../../../hooks/App/useFormatter';

const UNIT_DETAILS: Record<PriceUnit, MessageDescriptor> = {
  ct: msg`Euro cents, as on a household bill`,
  eur_mwh: msg`As traded on the power exchange`,
};

export function PriceUnitSettings(): ReactElement {
  const [firstUnit, setFirstUnit] = usePreference('priceUnitFirst');
  const { getPriceUnitLabel } = useFormatter();
  const title = t`Price unit shown first`;
  return (
    <View role="radiogroup" aria-label={title}>
      <RowGroup title={title}>
        {PRICE_UNITS.map((unit) => (
          <ListRow
            key={unit}
            title={getPriceUnitLabel(unit)}
            detail={translate(UNIT_DETAILS[unit])}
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
