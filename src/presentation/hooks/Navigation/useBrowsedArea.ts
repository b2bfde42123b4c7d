import { useLinkedArea } from './useLinkedArea';
import { useUserCountry } from '../Preferences/useUserCountry';

/**
 * The code of the area that this screen shows, and its setter. It lives in the route's `country`
 * parameter, so browsing never changes the user's own country. Without the parameter, the screen
 * follows the user's country.
 */
export function useBrowsedArea(): [string, (code: string) => void] {
  const [linkedArea, setLinkedArea] = useLinkedArea();
  const ownCode = useUserCountry().country.code;
  return [linkedArea ?? ownCode, (code) => setLinkedArea(code === ownCode ? null : code)];
}
