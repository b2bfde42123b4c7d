import { z } from 'zod';
import { facilityKindSchema, facilitySchema } from '../../../../src/domain/reserves/Facility';
import { OIL_TERMINALS } from '../../providers/oil-terminals/oilTerminals';
import { readLngTerminals } from '../lng-terminals/lngTerminalStore';
import { readFacilities } from './facilityStore';
import { defineDataRoute } from '../../api/DataRoute';
import { createChoiceParameter } from '../../api/parameters';

export const facilitiesRoute = defineDataRoute({
  path: '/facilities',
  summary: 'Gas storage sites, and oil and LNG terminals',
  description:
    '`level` is in `capacityUnit`, and positions are approximate. No official source gives the stock of an oil terminal, so its level is null; see /oil for national stocks. LNG terminals are always listed, with null levels while none are stored; some of their positions are from Global Energy Monitor (CC BY 4.0).',
  parameters: z.object({ kind: createChoiceParameter(facilityKindSchema.options) }),
  rowSchema: facilitySchema,
  createQuery({ kind }, { database }) {
    if (kind === 'oil_terminal') {
      return {
        topics: [],
        expiry: 'never',
        read: () => ({ rows: OIL_TERMINALS, sources: ['nga-wpi'] }),
      };
    }
    if (kind === 'lng_terminal') {
      return { topics: ['lng-terminals'], expiry: 'never', read: () => readLngTerminals(database) };
    }
    return {
      topics: ['facilities'],
      expiry: 'never',
      feed: { dataset: 'facilities' },
      read: () => readFacilities(database),
    };
  },
});
