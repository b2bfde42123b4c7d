import type { PriceAccess } from '../../../../src/domain/prices/priceMerge';
import type { Settings } from '../../settings';

export function getPriceAccess(settings: Settings): PriceAccess {
  return {
    includeRestricted: settings.RESTRICTED_PRICES === 'serve',
    withheldProviders: settings.WITHHELD_PRICE_PROVIDERS,
  };
}
