import { NetworkError, type EnergyApi } from '../../../src/application/ports/EnergyApi';
import {
  buildFuelPrices,
  buildGasDays,
  buildGeneration,
  buildPrices,
  CURRENT_HOUR,
} from './fixtures';

type MethodName = Exclude<keyof EnergyApi, 'checkHealth'>;
type Response<Name extends MethodName> = Awaited<ReturnType<EnergyApi[Name]>>;
type Rows<Name extends MethodName> = NonNullable<Response<Name>['json']['rowType']>[];
type HandlerResult<Name extends MethodName> =
  Rows<Name> | (Omit<Response<Name>, 'json'> & { rows: Rows<Name> });

/** A handler returns rows or a whole response. It fails by throwing and delays by returning a promise. */
export type Handlers = {
  [Name in MethodName]: (
    ...parameters: Parameters<EnergyApi[Name]>
  ) => HandlerResult<Name> | Promise<HandlerResult<Name>>;
};

const DEFAULT_HANDLERS: Handlers = {
  getPrices: ({ country }) => buildPrices(country, CURRENT_HOUR, [85.4]),
  getGeneration: ({ country }) =>
    buildGeneration(country, { solar: 1000, wind_onshore: 3000, gas: 6000 }),
  getGas: ({ area }) => buildGasDays(area, area === 'EU' ? { fullPct: 64.3 } : {}),
  getFuel: ({ country }) => buildFuelPrices(country),
  getGasImports: () => [],
  getLng: () => [],
  getLoad: () => [],
  getForecast: () => [],
  getFlows: () => [],
  getFacilities: () => [],
  getCoal: () => [],
  getOil: () => [],
  getRates: () => [],
  getOverview: () => [],
  getSources: () => [],
};

export class StandInEnergyApi implements EnergyApi {
  readonly handlers: Handlers;
  readonly calls: { method: MethodName; parameters: unknown }[] = [];
  isOffline = false;

  getPrices = this.createMethod('getPrices');
  getGeneration = this.createMethod('getGeneration');
  getLoad = this.createMethod('getLoad');
  getForecast = this.createMethod('getForecast');
  getGas = this.createMethod('getGas');
  getGasImports = this.createMethod('getGasImports');
  getLng = this.createMethod('getLng');
  getFlows = this.createMethod('getFlows');
  getFacilities = this.createMethod('getFacilities');
  getCoal = this.createMethod('getCoal');
  getOil = this.createMethod('getOil');
  getFuel = this.createMethod('getFuel');
  getRates = this.createMethod('getRates');
  getOverview = this.createMethod('getOverview');
  getSources = this.createMethod('getSources');

  constructor(handlers: Partial<Handlers> = {}) {
    this.handlers = { ...DEFAULT_HANDLERS, ...handlers };
  }

  async checkHealth() {
    if (this.isOffline) throw new NetworkError('checkHealth failed');
  }

  countCalls(method: MethodName) {
    return this.calls.filter((call) => call.method === method).length;
  }

  private createMethod<Name extends MethodName>(method: Name) {
    return async (parameters?: unknown) => {
      this.calls.push({ method, parameters });
      if (this.isOffline) throw new NetworkError(`${method} failed`);
      const result = await this.handlers[method](parameters as never);
      const { rows, ...details } = Array.isArray(result) ? { rows: result, sourceIds: [] } : result;
      return { ...details, json: JSON.stringify(rows) } as Response<Name>;
    };
  }
}

export function failRequest(): never {
  throw new Error('Request failed with status code 503');
}
