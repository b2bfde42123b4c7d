import { plural, t } from '@lingui/core/macro';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { findCountry } from '../../../../domain/places/countries';
import type { Reserve, ReserveLayer } from '../../../../domain/reserves/Reserve';
import type { LayerData } from '../../../hooks/Reserves/useReserves';
import type { ReserveSelection } from '../../../hooks/Reserves/useReserveSelection';
import { getAreaName } from '../../../i18n/placeNames';
import { translate } from '../../../i18n/translate';
import { NO_STOCK_MESSAGES } from '../../../presenters/Reserves/layerMessages';
import { getReserveName } from '../../../presenters/Reserves/reserveNames';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { ReserveRow } from '../../molecules/Reserves/ReserveRow';
import { spacing } from '../../theme/metrics';
import { DetailSheet } from '../Map/DetailSheet';
import type { MapSheetHandle } from '../Map/MapSheet';
import { ReserveDetail } from './ReserveDetail';

interface Props {
  ref: Ref<MapSheetHandle>;
  layer: ReserveLayer;
  selection: ReserveSelection;
  data: LayerData;
  isOverMap: boolean;
}

/** The title of a cluster, and that of the button that returns to it. */
function describeCluster(
  kind: Reserve['kind'],
  count: number,
): { title: string; backTitle: string } {
  switch (kind) {
    case 'gas_storage':
      return {
        title: plural(count, { one: '# storage site', other: '# storage sites' }),
        backTitle: plural(count, { one: 'The # storage site', other: 'All # storage sites' }),
      };
    case 'oil_terminal':
      return {
        title: plural(count, { one: '# oil terminal', other: '# oil terminals' }),
        backTitle: plural(count, { one: 'The # oil terminal', other: 'All # oil terminals' }),
      };
    default:
      return {
        title: plural(count, { one: '# LNG terminal', other: '# LNG terminals' }),
        backTitle: plural(count, { one: 'The # LNG terminal', other: 'All # LNG terminals' }),
      };
  }
}

/** One reserve's details. A cluster lists its members first, so each can be reached at any zoom. */
export function ReserveSheet({
  layer,
  selection,
  data,
  ...sheetProps
}: Props): ReactElement | null {
  const { members, opened, emptyArea, openMember, selectMembers } = selection;
  if (emptyArea && layer !== 'gas') {
    return (
      <DetailSheet
        {...sheetProps}
        title={getAreaName(emptyArea)}
        flagCode={emptyArea}
        onClose={() => selectMembers([])}
      >
        <AppText variant="paragraph">
          {findCountry(emptyArea)?.isEU
            ? translate(NO_STOCK_MESSAGES[layer])
            : t`This layer has no figure for this country, which is outside the EU.`}
        </AppText>
      </DetailSheet>
    );
  }
  if (!members[0]) return null;
  const cluster = describeCluster(members[0].kind, members.length);
  return (
    <DetailSheet
      {...sheetProps}
      title={opened ? getReserveName(opened) : cluster.title}
      flagCode={opened?.country}
      onClose={() => selectMembers([])}
    >
      {opened ? (
        <ReserveDetail reserve={opened} data={data} />
      ) : (
        <View style={styles.members}>
          <RowGroup>
            {members.map((member) => (
              <ReserveRow key={member.id} reserve={member} onSelect={openMember} />
            ))}
          </RowGroup>
        </View>
      )}
      {opened && members.length > 1 && (
        <ActionButton
          icon="chevron-back"
          title={cluster.backTitle}
          onPress={() => openMember(null)}
        />
      )}
    </DetailSheet>
  );
}

const styles = StyleSheet.create({
  members: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
