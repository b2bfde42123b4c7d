import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Qualifier } from '../../../../domain/shared/Qualifier';
import { Tag } from '../../atoms/Common/Tag';
import { layout } from '../../theme/layout';

interface Props {
  qualifiers: readonly Qualifier[];
}

export function QualifierTags({ qualifiers }: Props): ReactElement | null {
  if (qualifiers.length === 0) return null;
  return (
    <View style={layout.row}>
      {qualifiers.map((qualifier) => (
        <Tag key={qualifier} text={qualifier} />
      ))}
    </View>
  );
}
