import { plural } from '@lingui/core/macro';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reserve } from '../../../../domain/reserves/Reserve';
import type { LayerData } from '../../../hooks/Reserves/useReserves';
import type { ReserveSelection } from '../../../hooks/Reserves/useReserveSelection';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { ReserveRow } from '../../molecules/Reserves/ReserveRow';
import { spacing } from '../../theme/metrics';
import { DetailSheet } from '../Map/DetailSheet';
import { ReserveDetail } from './ReserveDetail';
import { getReserveName } from '../../../presenters/Reserves/reserveNames';
import type { MapSheetHandle } from '../Map/MapSheet';

interface Props {
  ref: Ref<MapSheetHandle>;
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
        title: plural(count, { one: '# country', other: '# countries' }),
        backTitle: plural(count, { one: 'The # country', other: 'All # countries' }),
      };
  }
}

/** One reserve's details. A cluster lists its members first, so each can be reached at any zoom. */
export function ReserveSheet({ selection, data, ...sheetProps }: Props): ReactElement | null {
  const { members, opened, openMember, selectMembers } = selection;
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
