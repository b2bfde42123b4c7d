import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_APPLIANCES } from '../../../../domain/planning/Appliance';
import { useAppliances } from '../../../hooks/Planning/useAppliances';
import { getApplianceName } from '../../../presenters/Planning/applianceLabels';
import { Chip } from '../../atoms/Common/Chip';
import { IconButton } from '../../atoms/Common/IconButton';

interface Props {
  onAdd(): void;
}

export function ApplianceChips({ onAdd }: Props): ReactElement {
  const { appliances, selectedAppliance, selectAppliance } = useAppliances();
  return (
    <View role="radiogroup" aria-label={t`Appliance`} style={styles.chips}>
      {appliances.map((appliance) => (
        <Chip
          key={appliance.id}
          isInCard
          role="radio"
          title={getApplianceName(appliance)}
          isSelected={appliance.id === selectedAppliance.id}
          onPress={() => selectAppliance(appliance.id)}
        />
      ))}
      {appliances.length < MAX_APPLIANCES && (
        <IconButton isFilled icon="add" label={t`Add an appliance`} onPress={onAdd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
