import axios, { AxiosError, HttpStatusCode } from 'axios';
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
const OPTIONAL_PATHS = ['/load', '/carbon', '/forecast', '/gas-imports', '/lng', '/rates'];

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

/**
 * The platform's HTTP cache revalidates responses by their ETag. Rows are passed on as received;
 * `FetchQueryUseCase` validates them.
 */
export function createAxiosEnergyApi(baseUrl: string): EnergyApi {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(null, (error) => Promise.reject(convertTransportError(error)));

  async function getRows<Row>(path: string, params?: object): Promise<ApiResponse<Row>> {
    try {
      const { data, headers } = await client.get<Row[]>(path, { params });
      return { rows: data, sourceIds: parseDataSourceIds(String(headers['data-source'] ?? '')) };
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      if (isWithheldPrice(error)) return { rows: [], sourceIds: [], isWithheld: true };
      if (error.response?.status === HttpStatusCode.NotFound && OPTIONAL_PATHS.includes(path)) {
        return { rows: [], sourceIds: [] };
      }
      throw error;
    }
  }

  return {
    async checkHealth(): Promise<void> {
      await client.get('/health', { timeout: HEALTH_TIMEOUT_MS });
    },
    getPrices: (parameters) => getRows('/prices', parameters),
    getGeneration: (parameters) => getRows('/generation', parameters),
    getLoad: (parameters) => getRows('/load', parameters),
    getCarbon: (parameters) => getRows('/carbon', parameters),
    getForecast: (parameters) => getRows('/forecast', parameters),
    getGas: (parameters) => getRows('/gas', parameters),
    getGasImports: (parameters) => getRows('/gas-imports', parameters),
    getLng: (parameters) => getRows('/lng', parameters),
    getFlows: (parameters) => getRows('/flows', parameters),
    getFacilities: (parameters) => getRows('/facilities', parameters),
    getCoal: (parameters) => getRows('/coal', parameters),
    getOil: (parameters) => getRows('/oil', parameters),
    getFuel: (parameters) => getRows('/fuel', parameters),
    getRates: (parameters) => getRows('/rates', parameters),
    getOverview: (parameters) => getRows('/overview', parameters),
    getSources: () => getRows('/sources'),
  };
}
