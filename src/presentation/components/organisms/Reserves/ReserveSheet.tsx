import type { ReactElement } from 'react';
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

interface Props {
  selection: ReserveSelection;
  data: LayerData;
  isOverMap: boolean;
}

const PLURAL_NAMES: Record<Reserve['kind'], string> = {
  gas_storage: 'storage sites',
  oil_terminal: 'oil terminals',
  oil_stock: 'countries',
  coal_stock: 'countries',
};

/** One reserve's details. A cluster lists its members first, so each can be reached at any zoom. */
export function ReserveSheet({ selection, data, isOverMap }: Props): ReactElement | null {
  const { members, opened, openMember, selectMembers } = selection;
  if (!members[0]) return null;
  const clusterTitle = `${members.length} ${PLURAL_NAMES[members[0].kind]}`;
  return (
    <DetailSheet
      isOverMap={isOverMap}
      title={opened?.name ?? clusterTitle}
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
          title={`All ${clusterTitle}`}
          onPress={() => openMember(null)}
        />
      )}
    </DetailSheet>
  );
}

const styles = StyleSheet.create({
  members: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
