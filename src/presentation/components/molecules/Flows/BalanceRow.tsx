import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBalanceStatus } from '../../../presenters/Flows/flowNotes';
import { formatSignedAmount } from '../../../../domain/format/amounts';
import { appendUnit } from '../../../i18n/numberFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName } from '../../../../domain/places/areas';
import type { FlowBalance } from '../../../../domain/flows/flowBalance';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { ListRow } from '../Common/ListRow';

interface Props {
  balance: FlowBalance;
  rank?: number;
  isOwnCountry: boolean;
  onPress(): void;
}

export function BalanceRow({ balance, rank, isOwnCountry, onPress }: Props): ReactElement {
  return (
    <View style={isOwnCountry && styles.ownCountry}>
      <ListRow
        title={getAreaName(balance.area)}
        value={appendUnit(formatSignedAmount(balance.net), balance.day.unit)}
        detail={joinParts(getBalanceStatus(balance), isOwnCountry && 'Your country')}
        leading={
          <View style={layout.row}>
            {rank !== undefined && (
              <AppText variant="labelStrong" color={palette.textSoft} style={styles.rank}>
                {rank}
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
