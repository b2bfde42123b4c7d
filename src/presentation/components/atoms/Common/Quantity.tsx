import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MISSING } from '../../../i18n/numberFormatter';
import { palette } from '../../theme/palette';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';

interface Props {
  value: string;
  unit: string;
  variant?: TextVariant;
  color?: string;
}

/** A large number with its unit beside it. A missing value has no unit. */
export function Quantity({ value, unit, variant = 'figure', color }: Props): ReactElement {
  const isMissing = value === MISSING;
  return (
    <AppText variant={variant} color={color}>
      {isMissing ? value : `${value} `}
      {!isMissing && (
        <AppText
          variant={variant === 'hero' ? 'bodyStrong' : 'labelStrong'}
          color={palette.textSoft}
          style={styles.unit}
        >
          {unit}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
});
