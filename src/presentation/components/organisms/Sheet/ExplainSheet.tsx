import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuote, formatSourceNames } from '../../../presenters/Common/attribution';
import type { Figure } from '../../../presenters/Common/Figure';
import { joinParts } from '../../../i18n/joinParts';
import { useServices } from '../../../hooks/App/useServices';
import { useSharing } from '../../../hooks/App/useSharing';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { ShareStatus } from '../../atoms/Sheet/ShareStatus';
import { QualifierTags } from '../../molecules/Common/QualifierTags';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Sheet } from './Sheet';

interface Props {
  figure: Figure;
  sourceIds: readonly string[];
  onClose(): void;
}

/** A figure's meaning, arithmetic, source and time, and its sentence to share. */
export function ExplainSheet({ figure, sourceIds, onClose }: Props): ReactElement {
  const { notice } = useServices();
  const { statusMessage, runShare } = useSharing();
  const quote = formatQuote(figure, { sourceIds, notice });
  return (
    <Sheet title={figure.title} onClose={onClose}>
      <View style={styles.section}>
        <AppText variant="figure">{figure.headline}</AppText>
        <QualifierTags qualifiers={figure.qualifiers} />
        <AppText variant="footnote">
          {joinParts(figure.areaName, figure.period, formatSourceNames(sourceIds))}
        </AppText>
      </View>
      <AppText variant="paragraph">{figure.meaning}</AppText>
      <View style={[styles.section, styles.box]}>
        <AppText role="heading" variant="overline" color={palette.textMuted}>
          {t({
            message: 'To quote',
            comment: 'Heading above a sentence that is ready to be quoted',
          })}
        </AppText>
        <AppText selectable testID="quote" variant="paragraph" color={palette.textSoft}>
          {quote}
        </AppText>
      </View>
      <View style={[styles.section, styles.share]}>
        <ActionButton
          isPrimary
          icon="share-outline"
          title={t`Share sentence`}
          onPress={() => runShare((port) => port.shareText(quote))}
        />
        <ShareStatus message={statusMessage} />
      </View>
      <View style={[styles.section, styles.box]}>
        <AppText role="heading" variant="overline" color={palette.textMuted}>
          {t`How it is worked out`}
        </AppText>
        {figure.arithmetic.map((step) => (
          <AppText key={step} variant="subtitle">
            {step}
          </AppText>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  share: { marginBottom: -spacing.sm },
  box: { padding: spacing.md, borderRadius: radii.row, backgroundColor: palette.inset },
});
