import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Reserve } from '../../../domain/reserves/Reserve';
import { getAreaName } from '../../i18n/placeNames';

export const RESERVE_TYPE_NAMES: Record<Reserve['kind'], MessageDescriptor> = {
  gas_storage: msg`Gas storage`,
  oil_terminal: msg`Oil terminal`,
  lng_terminal: msg`LNG terminal`,
  lng_stock: msg`National LNG total`,
  oil_stock: msg`National oil stock`,
  coal_stock: msg`National coal stock`,
};

/** "VGS HUB1" for "VGS HUB1 (Fiume Treste, Bordolano, Sabbioncello)". */
function removeSiteList(name: string): string {
  return name.replace(/ \([^()]*,[^()]*,[^()]*\)$/, '');
}

/** A site's short name, or the country of a national stock. */
export function getReserveName(reserve: Reserve): string {
  return 'facility' in reserve
    ? removeSiteList(reserve.facility.name)
    : getAreaName(reserve.country);
}
