import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasFuelPrices } from '../../../../domain/places/areas';
import type { Country } from '../../../../domain/places/Country';
import { getNoGenerationMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { spacing } from '../../theme/metrics';

interface Props {
  country: Country;
}

/** Stands for the cards that can never have data for `country`. */
export function OmittedCardsNote({ country }: Props): ReactElement {
  const reasons = [
    !country.hasGeneration && getNoGenerationMessage(country),
    !country.hasStorage && t`Days of supply are shown only for countries with gas storage.`,
    !hasFuelPrices(country.code) && t`Fuel prices are shown only for EU states.`,
  ];
  return (
    <AppText testID="omitted-cards" variant="footnote" style={styles.note}>
      {reasons.filter(Boolean).join(' ')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xl },
});
