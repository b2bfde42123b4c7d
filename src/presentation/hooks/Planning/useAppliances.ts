import { upsertAppliance, type Appliance } from '../../../domain/planning/Appliance';
import { usePreference } from '../Preferences/usePreference';

interface Appliances {
  /** Never empty. */
  appliances: Appliance[];
  selectedAppliance: Appliance;
  selectAppliance(id: string): void;
  /** Adds or replaces the appliance, and selects it. */
  saveAppliance(appliance: Appliance): void;
  /** Ignored for the last appliance. */
  deleteAppliance(id: string): void;
}

export function useAppliances(): Appliances {
  const [appliances, setAppliances] = usePreference('appliances');
  const [selectedId, selectAppliance] = usePreference('selectedApplianceId');
  return {
    appliances,
    selectedAppliance: appliances.find(({ id }) => id === selectedId) ?? appliances[0]!,
    selectAppliance,
    saveAppliance(appliance): void {
      setAppliances((current) => upsertAppliance(current, appliance));
      selectAppliance(appliance.id);
    },
    deleteAppliance: (id) =>
      setAppliances((current) =>
        current.length > 1 ? current.filter((appliance) => appliance.id !== id) : current,
      ),
  };
}
