import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listFlowQualifiers, VERDICT_LABELS } from '../../../presenters/Flows/flowNotes';
import type { FlowBalance, FlowVerdict } from '../../../../domain/flows/flowBalance';
import { Tag } from '../../atoms/Common/Tag';
import { mapPalette } from '../../theme/mapPalette';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { QualifierTags } from '../Common/QualifierTags';
import { translate } from '../../../i18n/translate';

interface Props {
  balance: FlowBalance;
}

const VERDICT_COLORS: Record<FlowVerdict, string> = {
  importer: mapPalette.imports,
  exporter: mapPalette.exports,
  balanced: palette.textSoft,
};

export function BalanceTags({ balance: { verdict, day, isPartial } }: Props): ReactElement {
  return (
    <View style={styles.tags}>
      {verdict && <Tag text={translate(VERDICT_LABELS[verdict])} color={VERDICT_COLORS[verdict]} />}
      <QualifierTags qualifiers={listFlowQualifiers(day, isPartial)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
