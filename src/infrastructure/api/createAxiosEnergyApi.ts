import axios, { AxiosError, HttpStatusCode } from 'axios';
import { NetworkError, type ApiResponse, type EnergyApi } from '../../application/ports/EnergyApi';
import { parseDataSourceIds } from '../../domain/sources/Provider';
import { SECOND_MS } from '../../domain/time/durations';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The media type tells our server's refusal from a 403 sent by a proxy or a captive portal. */
function isWithheldPrice({ response }: AxiosError): boolean {
  return (
    response?.status === HttpStatusCode.Forbidden &&
    String(response.headers['content-type']).startsWith('application/problem+json')
  );
}

/**
 * The platform's HTTP cache revalidates replies by their ETag. Rows are passed on as received;
 * `FetchQueryUseCase` validates them.
 */
export function createAxiosEnergyApi(baseUrl: string): EnergyApi {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  async function getRows<Row>(path: string, params?: object): Promise<ApiResponse<Row>> {
    try {
      const { data, headers } = await client.get<Row[]>(path, { params });
      return { rows: data, sourceIds: parseDataSourceIds(String(headers['data-source'] ?? '')) };
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      if (error.code === AxiosError.ERR_NETWORK) throw new NetworkError(`GET ${path} failed`);
      if (isWithheldPrice(error)) return { rows: [], sourceIds: [], isWithheld: true };
      throw error;
    }
  }

  return {
    getPrices: (parameters) => getRows('/prices', parameters),
    getGeneration: (parameters) => getRows('/generation', parameters),
    getGas: (parameters) => getRows('/gas', parameters),
    getFlows: (parameters) => getRows('/flows', parameters),
    getFacilities: (parameters) => getRows('/facilities', parameters),
    getCoal: (parameters) => getRows('/coal', parameters),
    getOil: (parameters) => getRows('/oil', parameters),
    getFuel: (parameters) => getRows('/fuel', parameters),
    getOverview: (parameters) => getRows('/overview', parameters),
    getSources: () => getRows('/sources'),
  };
}
