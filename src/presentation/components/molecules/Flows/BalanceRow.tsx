import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBalanceStatus } from '../../../presenters/Flows/flowNotes';
import { joinParts } from '../../../i18n/joinParts';
import type { FlowBalance } from '../../../../domain/flows/flowBalance';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { ListRow } from '../Common/ListRow';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { formatNetBalance } from '../../../presenters/Flows/flowFigures';

interface Props {
  balance: FlowBalance;
  rank?: number;
  isOwnCountry: boolean;
  onPress(): void;
}

export function BalanceRow({ balance, rank, isOwnCountry, onPress }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={isOwnCountry && styles.ownCountry}>
      <ListRow
        title={getAreaName(balance.area)}
        value={formatNetBalance(balance, formatter)}
        detail={joinParts(getBalanceStatus(balance), isOwnCountry && t`Your country`)}
        leading={
          <View style={layout.row}>
            {rank !== undefined && (
              <AppText variant="labelStrong" color={palette.textSoft} style={styles.rank}>
                {formatter.formatNumber(rank)}
              </AppText>
            )}
            <Flag code={balance.area} size={22} />
          </View>
        }
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ownCountry: { backgroundColor: palette.band },
  rank: { minWidth: 18 },
});
