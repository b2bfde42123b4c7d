import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listFlowQualifiers } from '../../../presenters/Flows/flowFigures';
import type { FlowBalance, FlowVerdict } from '../../../../domain/flows/flowBalance';
import { Tag } from '../../atoms/Common/Tag';
import { mapPalette } from '../../theme/mapPalette';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { QualifierTags } from '../Common/QualifierTags';

interface Props {
  balance: FlowBalance;
}

const VERDICT_COLORS: Record<FlowVerdict, string> = {
  'net importer': mapPalette.imports,
  'net exporter': mapPalette.exports,
  balanced: palette.textSoft,
};

export function BalanceTags({ balance: { verdict, day, isPartial } }: Props): ReactElement {
  return (
    <View style={styles.tags}>
      {verdict && <Tag text={verdict} color={VERDICT_COLORS[verdict]} />}
      <QualifierTags qualifiers={listFlowQualifiers(day, isPartial)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
