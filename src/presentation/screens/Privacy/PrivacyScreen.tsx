import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/Common/AppText';
import { CardSurface } from '../../components/atoms/Common/CardSurface';
import { Icon } from '../../components/atoms/Common/Icon';
import { ExternalLink } from '../../components/molecules/Common/ExternalLink';
import { PolicySectionText } from '../../components/molecules/Settings/PolicySectionText';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { layout } from '../../components/theme/layout';
import { spacing } from '../../components/theme/metrics';
import { useServices } from '../../hooks/App/useServices';
import { useBottomInset } from '../../hooks/Navigation/useBottomInset';
import { translate } from '../../i18n/translate';
import { PRIVACY_POLICY } from '../../legal/privacyPolicy';

export function PrivacyScreen(): ReactElement {
  const { supportEmail, privacyPolicyUrl } = useServices();
  const paddingBottom = useBottomInset() + spacing.xl;
  const { title, summary, sections } = PRIVACY_POLICY;
  return (
    <ScreenFrame worksOffline title={translate(title)} subtitle={t`About Wattvane`}>
      <ScrollView contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}>
        <CardSurface isLead>
          <Icon name="shield-checkmark-outline" size={28} />
          <AppText variant="heading">{translate(summary)}</AppText>
        </CardSurface>
        <View style={styles.sections}>
          {sections.map((section) => (
            <PolicySectionText key={section.heading.id} section={section} />
          ))}
          {supportEmail !== undefined && (
            <ExternalLink title={supportEmail} url={`mailto:${supportEmail}`} />
          )}
          {privacyPolicyUrl !== undefined && (
            <ExternalLink title={t`Read this policy online`} url={privacyPolicyUrl} />
          )}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  sections: { padding: spacing.xs },
});
