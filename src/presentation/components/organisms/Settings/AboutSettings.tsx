import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../../hooks/App/useOpenUrl';
import { useServices } from '../../../hooks/App/useServices';
import { MISSING } from '../../../i18n/numberFormatter';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';

export function AboutSettings(): ReactElement {
  const navigation = useNavigation();
  const { supportEmail } = useServices();
  const openUrl = useOpenUrl();
  return (
    <RowGroup title={t`About Wattvane`}>
      <ListRow title={t`Version`} value={Constants.expoConfig?.version ?? MISSING} />
      <ListRow
        title={t`Privacy policy`}
        detail={t`No account, no ads and no tracking.`}
        icon="chevron-forward"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title={t`Open-source licences`}
        icon="chevron-forward"
        onPress={() => navigation.navigate('Licences')}
      />
      {supportEmail !== undefined && (
        <ListRow
          title={t({ message: 'Contact support', comment: 'Row that starts an email' })}
          detail={supportEmail}
          icon="mail-outline"
          onPress={() => openUrl(`mailto:${supportEmail}`)}
        />
      )}
    </RowGroup>
  );
}
