import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/Common/AppText';
import { NoticeRow } from '../../components/molecules/Settings/NoticeRow';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { Sheet } from '../../components/organisms/Sheet/Sheet';
import { layout } from '../../components/theme/layout';
import { spacing } from '../../components/theme/metrics';
import { useBottomInset } from '../../hooks/Navigation/useBottomInset';
import type { Notice } from '../../legal/Notice';
// Only this screen imports the notices, so they are evaluated when it first opens.
import notices from '../../legal/notices.json';

/** The list keeps this many screen heights of rows mounted. */
const MOUNTED_SCREEN_COUNT = 5;

export function LicencesScreen(): ReactElement {
  const [selectedNotice, setSelectedNotice] = useState<Notice | null>(null);
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScreenFrame
      worksOffline
      title={t({ message: 'Licences', comment: 'Screen title: software licences' })}
      subtitle={t`Open-source software`}
    >
      <FlatList
        testID="notice-list"
        data={notices}
        keyExtractor={(notice) => notice.name}
        renderItem={({ item, index }) => (
          <NoticeRow
            notice={item}
            isFirst={index === 0}
            isLast={index === notices.length - 1}
            onSelect={setSelectedNotice}
          />
        )}
        windowSize={MOUNTED_SCREEN_COUNT}
        contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}
      />
      {selectedNotice && (
        <Sheet title={selectedNotice.name} onClose={() => setSelectedNotice(null)}>
          <AppText selectable variant="paragraph" accessibilityLanguage="en">
            {selectedNotice.text}
          </AppText>
        </Sheet>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
