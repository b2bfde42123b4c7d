import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDataSourceName, type ProviderId } from '../../../../domain/sources/Provider';
import { formatProviderCredit } from '../../../presenters/Sources/sourceCredits';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { getSourceStateLabel, SourceStateTag } from './SourceStateTag';
import type { SourceState } from '../../../presenters/Sources/sourceState';

interface Props {
  providerId: ProviderId;
  state: SourceState;
  onPress(): void;
}

export function ProviderRow({ providerId, state, onPress }: Props): ReactElement {
  const name = getDataSourceName(providerId);
  const credit = formatProviderCredit(providerId);
  return (
    <Touchable
      label={`${name}, ${getSourceStateLabel(state)}. ${credit}`}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <View style={styles.texts}>
        <View style={layout.spreadRow}>
          <AppText>{name}</AppText>
          <SourceStateTag state={state} />
        </View>
        <AppText variant="footnote">{credit}</AppText>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
