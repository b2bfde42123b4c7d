import { createGiePlatform, STAND_IN_GIE_KEY } from './giePlatform';
import { buildStorageRows, buildStorageTree, COUNTRY_NODES, EU_NODE } from './gieResponses';
import type { StandInProvider } from './StandInProvider';

export const gieStandIn: StandInProvider<'gie'> = {
  buildSettings: (baseUrl) => ({ GIE_URL: baseUrl, GIE_KEY: STAND_IN_GIE_KEY }),
  ...createGiePlatform({
    nodes: [EU_NODE, ...COUNTRY_NODES],
    buildRows: buildStorageRows,
    buildTree: buildStorageTree,
  }),
};
