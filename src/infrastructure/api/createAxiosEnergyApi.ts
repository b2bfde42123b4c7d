import axios, { AxiosError, HttpStatusCode, type AxiosInstance } from 'axios';
import once from 'lodash/once';
import {
  NetworkError,
  TimeoutError,
  type ApiResponse,
  type EnergyApi,
} from '../../application/ports/EnergyApi';
import { parseDataSourceIds } from '../../domain/sources/Provider';
import { SECOND_MS } from '../../domain/time/durations';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const HEALTH_TIMEOUT_MS = 4 * SECOND_MS;

/** A server of version 1 answers these with 404. */
const OPTIONAL_PATHS = ['/load', '/forecast', '/gas-imports', '/lng', '/rates'];

/** The media type tells our server's refusal from a 403 sent by a proxy or a captive portal. */
function isWithheldPrice({ response }: AxiosError): boolean {
  return (
    response?.status === HttpStatusCode.Forbidden &&
    String(response.headers['content-type']).startsWith('application/problem+json')
  );
}

function convertTransportError(error: AxiosError): Error {
  const request = `GET ${error.config?.url}`;
  if (error.code === AxiosError.ERR_NETWORK) return new NetworkError(`${request} failed`);
  if (error.code === AxiosError.ETIMEDOUT) return new TimeoutError(`${request}: ${error.message}`);
  return error;
}

function createClient(baseUrl: string): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(null, (error) => Promise.reject(convertTransportError(error)));
  return client;
}

/**
 * The platform's HTTP cache revalidates responses by their ETag. Their text is passed on as
 * received; `FetchQueryUseCase` parses it if it is new.
 */
export function createAxiosEnergyApi(baseUrl: string): EnergyApi {
  // Created for the first request, so that the first screen does not wait for axios to load.
  const getClient = once(() => createClient(baseUrl));

  async function getRows<Row>(path: string, params?: object): Promise<ApiResponse<Row>> {
    try {
      const { data, headers } = await getClient().get<string>(path, { params });
      return { json: data, sourceIds: parseDataSourceIds(String(headers['data-source'] ?? '')) };
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      if (isWithheldPrice(error)) return { json: '[]', sourceIds: [], isWithheld: true };
      if (error.response?.status === HttpStatusCode.NotFound && OPTIONAL_PATHS.includes(path)) {
        return { json: '[]', sourceIds: [] };
      }
      throw error;
    }
  }

  /** A server of version 1 ignores `layout`. */
  function getSeries<Row>(path: string, params: object): Promise<ApiResponse<Row>> {
    return getRows(path, { ...params, layout: 'columns' });
  }

  return {
    async checkHealth(): Promise<void> {
      await getClient().get('/health', { timeout: HEALTH_TIMEOUT_MS });
    },
    getPrices: (parameters) => getSeries('/prices', parameters),
    getGeneration: (parameters) => getSeries('/generation', parameters),
    getLoad: (parameters) => getSeries('/load', parameters),
    getForecast: (parameters) => getSeries('/forecast', parameters),
    getGas: (parameters) => getSeries('/gas', parameters),
    getGasImports: (parameters) => getSeries('/gas-imports', parameters),
    getLng: (parameters) => getSeries('/lng', parameters),
    getFlows: (parameters) => getSeries('/flows', parameters),
    getFacilities: (parameters) => getRows('/facilities', parameters),
    getCoal: (parameters) => getSeries('/coal', parameters),
    getOil: (parameters) => getSeries('/oil', parameters),
    getFuel: (parameters) => getSeries('/fuel', parameters),
    getRates: (parameters) => getSeries('/rates', parameters),
    getOverview: (parameters) => getRows('/overview', parameters),
    getSources: () => getRows('/sources'),
  };
}
