import { z } from 'zod';
import { findCountry } from '../../../src/domain/places/countries';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { moment } from '../../../src/domain/time/zonedMoment';
import { findAreaByEic } from '../../../server/src/providers/entsoe/eics';
import { clipToHistory } from '../model/history';
import { SAMPLE_ZONES } from '../model/prices';
import type { SampleContext } from '../model/SampleContext';
import {
  buildFlowDocument,
  buildGenerationDocument,
  buildLoadDocument,
  buildPriceDocument,
} from './entsoeResponses';
import { buildAcknowledgement } from './entsoeXml';
import { createSlidingWindowLimiter } from './rateLimits';
import {
  createResponse,
  InvalidRequestError,
  type StandInProvider,
  type StandInRequest,
} from './StandInProvider';

const STAND_IN_ENTSOE_TOKEN = 'stand-in-entsoe-token';

/** The one-month limit refuses some calendar months, so only the shortest month is safe. */
const MAX_DAYS = { A11: 28, A44: 365, A65: 28, A75: 28 };

const SEQUENCE_PARAMETER = 'classificationSequence_AttributeInstanceComponent.position';

const instantSchema = z
  .string()
  .transform((text) => moment.utc(text, 'YYYYMMDDHHmm', true).valueOf())
  .pipe(z.number());

const periodSchema = z.strictObject({
  securityToken: z.string().optional(),
  periodStart: instantSchema,
  periodEnd: instantSchema,
});

const commonSchema = periodSchema.extend({ in_Domain: z.string() });

const querySchema = z.discriminatedUnion('documentType', [
  commonSchema.extend({ documentType: z.literal('A11'), out_Domain: z.string() }),
  periodSchema.extend({
    documentType: z.literal('A65'),
    processType: z.literal('A16'),
    outBiddingZone_Domain: z.string(),
  }),
  commonSchema.extend({ documentType: z.literal('A75'), processType: z.literal('A16') }),
  commonSchema
    .extend({
      documentType: z.literal('A44'),
      out_Domain: z.string(),
      'contract_MarketAgreement.type': z.literal('A01').optional(),
      [SEQUENCE_PARAMETER]: z.coerce.number().int().optional(),
      offset: z.coerce.number().int().min(0).max(4800).optional(),
    })
    .refine((query) => query.in_Domain === query.out_Domain, 'The two domains must be the same'),
]);

type Query = z.infer<typeof querySchema>;

function parseQuery({ query, headers }: StandInRequest, nowMs: number): Query {
  const createError = (status: number, text: string): InvalidRequestError =>
    new InvalidRequestError(createResponse(status, 'text/xml', buildAcknowledgement(text, nowMs)));

  const token = headers.security_token ?? query.get('securityToken');
  if (token !== STAND_IN_ENTSOE_TOKEN) throw createError(401, 'Authentication failed.');
  const { data, error } = querySchema.safeParse(Object.fromEntries(query));
  if (error) throw createError(400, z.prettifyError(error));
  const dayCount = (data.periodEnd - data.periodStart) / DAY_MS;
  if (dayCount <= 0) throw createError(400, 'periodEnd must be after periodStart');
  if (dayCount > MAX_DAYS[data.documentType]) {
    throw createError(400, 'The time interval is larger than maximum allowed period');
  }
  return data;
}

function buildBody(query: Query, context: SampleContext): string | null {
  const span = { startMs: query.periodStart, endMs: query.periodEnd };
  switch (query.documentType) {
    case 'A44': {
      const zone = SAMPLE_ZONES.find((code) => code === findAreaByEic(query.in_Domain));
      const { [SEQUENCE_PARAMETER]: sequence, offset } = query;
      return zone
        ? buildPriceDocument({ zone, span: clipToHistory(zone, span), sequence, offset }, context)
        : null;
    }
    case 'A65': {
      const country = findCountry(findAreaByEic(query.outBiddingZone_Domain));
      return country?.hasGeneration ? buildLoadDocument(country, span, context) : null;
    }
    case 'A75': {
      const country = findCountry(findAreaByEic(query.in_Domain));
      return country?.hasGeneration ? buildGenerationDocument(country, span, context) : null;
    }
    case 'A11': {
      const fromArea = findAreaByEic(query.out_Domain);
      const toArea = findAreaByEic(query.in_Domain);
      return fromArea && toArea ? buildFlowDocument({ fromArea, toArea }, span, context) : null;
    }
  }
}

export const entsoeStandIn: StandInProvider<'entsoe'> = {
  buildSettings: (baseUrl) => ({ ENTSOE_URL: baseUrl, ENTSOE_TOKEN: STAND_IN_ENTSOE_TOKEN }),

  createRateLimiter: () => createSlidingWindowLimiter(400, 10 * MINUTE_MS),

  handleRequest(request, context) {
    if (request.path !== '') {
      throw new InvalidRequestError(createResponse(404, 'text/plain', '404 page not found'));
    }
    const body =
      buildBody(parseQuery(request, context.nowMs), context) ??
      buildAcknowledgement('No matching data found for the requested interval.', context.nowMs);
    return createResponse(200, 'text/xml', body);
  },
};
