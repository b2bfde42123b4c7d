import Fastify, { type FastifyInstance } from 'fastify';
import { PROVIDER_IDS, type ProviderId } from '../../src/domain/sources/Provider';
import type { Clock } from '../../src/domain/time/Clock';
import type { AddressSetting } from '../../server/src/registry';
import type { KeySetting } from '../../server/src/secrets';
import type { Settings } from '../../server/src/settings';
import { ecbStandIn } from './wire/ecbStandIn';
import { energinetStandIn } from './wire/energinetStandIn';
import { energyChartsStandIn } from './wire/energyChartsStandIn';
import { entsoeStandIn } from './wire/entsoeStandIn';
import { entsogStandIn } from './wire/entsogStandIn';
import { eurostatStandIn } from './wire/eurostatStandIn';
import { gieAlsiStandIn } from './wire/gieAlsiStandIn';
import { gieStandIn } from './wire/gieStandIn';
import { oilBulletinStandIn } from './wire/oilBulletinStandIn';
import { omieStandIn } from './wire/omieStandIn';
import {
  InvalidRequestError,
  type StandInProvider,
  type StandInResponse,
  type StandInRequest,
} from './wire/StandInProvider';

const DEFAULT_SAMPLE_SEED = 3;

const STAND_INS: { [Id in ProviderId]: StandInProvider<Id> } = {
  'energy-charts': energyChartsStandIn,
  entsoe: entsoeStandIn,
  gie: gieStandIn,
  'gie-alsi': gieAlsiStandIn,
  entsog: entsogStandIn,
  eurostat: eurostatStandIn,
  'oil-bulletin': oilBulletinStandIn,
  omie: omieStandIn,
  energinet: energinetStandIn,
  ecb: ecbStandIn,
};

export interface StandInOptions {
  /** Decides what is published so far, and times the rate limits. */
  clock: Clock;
  seed?: number;
  /** Whether calls beyond a provider's documented rate get status 429. Off by default. */
  enforceLimits?: boolean;
}

/** Every provider address and key. */
export type ProviderSettings = Required<Pick<Settings, AddressSetting | KeySetting>>;

interface CallCounts {
  /** Every call, refused or not. */
  calls: number;
  /** Calls refused for exceeding the rate limit. */
  rateLimited: number;
  /** Calls refused for a wrong path, parameter, key or range. */
  invalid: number;
}

export interface StandInProviders {
  settings: ProviderSettings;
  /** Updated as calls arrive. */
  counts: Record<ProviderId, CallCounts>;
  stop(): Promise<void>;
}

function mountStandIn(
  server: FastifyInstance,
  provider: ProviderId,
  { clock, seed = DEFAULT_SAMPLE_SEED, enforceLimits = false }: StandInOptions,
): CallCounts {
  const counts: CallCounts = { calls: 0, rateLimited: 0, invalid: 0 };
  const checkRateLimit = STAND_INS[provider].createRateLimiter();

  async function answerRequest(request: StandInRequest): Promise<StandInResponse> {
    const nowMs = clock.now();
    counts.calls += 1;
    const refusal = enforceLimits ? checkRateLimit(request, nowMs) : null;
    if (refusal) {
      counts.rateLimited += 1;
      return refusal;
    }
    try {
      return await STAND_INS[provider].handleRequest(request, { seed, nowMs });
    } catch (error) {
      if (!(error instanceof InvalidRequestError)) throw error;
      counts.invalid += 1;
      return error.response;
    }
  }

  server.get(`/${provider}*`, async (request, reply) => {
    const url = new URL(request.url, server.listeningOrigin);
    const { status, headers, body } = await answerRequest({
      path: url.pathname.slice(`/${provider}`.length),
      query: url.searchParams,
      headers: request.headers,
    });
    return reply.status(status).headers(headers).send(body);
  });
  return counts;
}

/** The settings for a server at `origin` that answers for each provider under `/<provider id>`. */
export function buildProviderSettings(origin: string): ProviderSettings {
  const settings = PROVIDER_IDS.map((id) => STAND_INS[id].buildSettings(`${origin}/${id}`));
  return Object.assign({}, ...settings);
}

/** Serves sample data in the providers' wire formats, on a free loopback port. */
export async function startStandInProviders(options: StandInOptions): Promise<StandInProviders> {
  const server = Fastify({ forceCloseConnections: true, logger: { level: 'error' } });
  const counts = Object.fromEntries(
    PROVIDER_IDS.map((provider) => [provider, mountStandIn(server, provider, options)]),
  ) as Record<ProviderId, CallCounts>;
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return { settings: buildProviderSettings(origin), counts, stop: () => server.close() };
}
