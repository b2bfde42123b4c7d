import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { translate } from '../../../i18n/translate';
import type { PolicySection } from '../../../legal/privacyPolicy';
import { AppText } from '../../atoms/Common/AppText';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExternalLink } from '../Common/ExternalLink';

interface Props {
  section: PolicySection;
}

export function PolicySectionText({ section }: Props): ReactElement {
  const { heading, paragraphs, links = [] } = section;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color={palette.accent}>
        {translate(heading)}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph.id} selectable variant="paragraph" style={styles.paragraph}>
          {translate(paragraph)}
        </AppText>
      ))}
      {links.map(({ title, url }) => (
        <ExternalLink key={url} title={translate(title)} url={url} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xl },
  paragraph: { paddingTop: spacing.sm },
});
