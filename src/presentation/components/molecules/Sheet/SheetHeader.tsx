import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

export interface SheetHeaderProps {
  title: string;
  flagCode?: string;
  /** Tags beside the title. */
  tags?: ReactNode;
  /** The owner unmounts the sheet in response. */
  onClose(): void;
}

interface Props extends SheetHeaderProps {
  closeLabel: string;
}

export function SheetHeader({ title, flagCode, tags, closeLabel, onClose }: Props): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      {flagCode !== undefined && <Flag code={flagCode} size={24} />}
      <View style={[layout.spreadRow, styles.caption]}>
        <AppText role="heading" variant="heading" style={layout.shrink}>
          {title}
        </AppText>
        {tags}
      </View>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.md, marginBottom: -spacing.xs },
  caption: { flex: 1, rowGap: spacing.xs, paddingVertical: spacing.xs },
});
