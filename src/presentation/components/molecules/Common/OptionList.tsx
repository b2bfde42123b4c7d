import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../../haptics';
import { spacing } from '../../theme/metrics';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

interface Props {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: string; title: string; detail?: string; leading?: ReactNode }[];
  value: string | null;
  onSelect(value: string): void;
}

/** The rows of a picker sheet, with a tick on the chosen one. */
export function OptionList({ label, options, value, onSelect }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      <RowGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={optionValue}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => {
              playSelectionHaptic();
              onSelect(optionValue);
            }}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
