import { createContext, use } from 'react';
import type { Services } from '../../../application/Services';
import type { LanguageList } from '../../i18n/Language';
import type { PublisherSettings } from '../../legal/PublisherSettings';
import type { SceneMapComponent } from '../../map/SceneMap';

/** Everything that an entry point hands to the app. */
export interface AppServices extends Services, PublisherSettings {
  /** Null where no map can be mounted. The map screens then show their lists. */
  SceneMap: SceneMapComponent | null;
  languages: LanguageList;
  /** Labels every screen and everything shared, such as "Sample data". */
  notice?: string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
