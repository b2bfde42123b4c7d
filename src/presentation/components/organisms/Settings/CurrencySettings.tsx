import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCountryCurrency, type Currency } from '../../../../domain/money/currencies';
import type { Country } from '../../../../domain/places/Country';
import { playSelectionHaptic } from '../../../haptics';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { getFeeUnit } from '../../../presenters/Planning/tariffLabels';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';

interface Props {
  /** The user's country, whose currency is not the euro. */
  country: Country;
}

export function CurrencySettings({ country }: Props): ReactElement {
  const [prefersEuros, setPrefersEuros] = usePreference('prefersEuros');
  const currencies: Currency[] = [getCountryCurrency(country.code), 'EUR'];
  const title = t`Currency`;
  return (
    <View role="radiogroup" aria-label={title}>
      <RowGroup
        title={title}
        footnote={t`For your country’s current prices, at the European Central Bank’s rate. History and comparisons stay in euros.`}
      >
        {currencies.map((currency) => (
          <ListRow
            key={currency}
            title={currency}
            detail={getFeeUnit(currency)}
            isSelected={prefersEuros === (currency === 'EUR')}
            onPress={() => {
              playSelectionHaptic();
              setPrefersEuros(currency === 'EUR');
            }}
          />
        ))}
      </RowGroup>
    </View>
  );
}
