import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Qualifier } from '../../../../domain/shared/Qualifier';
import { Tag } from '../../atoms/Common/Tag';
import { layout } from '../../theme/layout';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';

interface Props {
  qualifiers: readonly Qualifier[];
}

export function QualifierTags({ qualifiers }: Props): ReactElement | null {
  if (qualifiers.length === 0) return null;
  return (
    <View style={[layout.row, styles.tags]}>
      {qualifiers.map((qualifier) => (
        <Tag key={qualifier} text={getQualifierLabel(qualifier)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexWrap: 'wrap', flexShrink: 1 },
});
