import type { CoalStock } from '../../domain/reserves/CoalStock';
import type { Facility, FacilityKind } from '../../domain/reserves/Facility';
import type { FeedStatus } from '../../domain/sources/FeedStatus';
import type { Flow, FlowKind } from '../../domain/flows/Flow';
import type { FuelPrice } from '../../domain/fuel/FuelPrice';
import type { GasImport, GasImportStep } from '../../domain/gas/GasImport';
import type { LngDay } from '../../domain/gas/LngDay';
import type { GasStorageDay } from '../../domain/gas/GasStorageDay';
import type {
  GenerationRange,
  GenerationSample,
  GenerationStep,
} from '../../domain/generation/GenerationSample';
import type { OilStock } from '../../domain/reserves/OilStock';
import type { OverviewRow } from '../../domain/ranking/OverviewRow';
import type { PricePoint } from '../../domain/prices/PricePoint';
import type { DateRange } from '../../domain/time/calendar';
import type { ForecastSample } from '../../domain/generation/ForecastSample';
import type { LoadSample } from '../../domain/generation/LoadSample';
import type { ExchangeRate } from '../../domain/money/ExchangeRate';

/** JSON text as received, which `parseRows` validates. `Row` only tells the types apart. */
type RowsJson<Row> = string & { readonly rowType?: Row };

export interface ApiResponse<Row> {
  json: RowsJson<Row>;
  /** The providers that the rows came from. */
  sourceIds: string[];
  /** Set, with no rows, when the server holds prices that it may not publish. */
  isWithheld?: boolean;
}

interface PriceParameters extends DateRange {
  country: string;
  zone: string;
  step?: 'day' | 'month';
}

/** Takes either `range`, or `from` with a `step` that defaults to `hour`. `to` defaults to now. */
export interface GenerationParameters extends Partial<DateRange> {
  country: string;
  range?: GenerationRange;
  step?: GenerationStep;
}

/** The request never reached the server. An error status is an ordinary error. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export class TimeoutError extends Error {
  override readonly name = 'TimeoutError';
}

/** The Wattvane server. Rows run oldest first. A route that an older server lacks gives none. */
export interface EnergyApi {
  /** Resolves if the server can be reached. It reads no data. */
  checkHealth(): Promise<void>;
  getPrices(parameters: PriceParameters): Promise<ApiResponse<PricePoint>>;
  getGeneration(parameters: GenerationParameters): Promise<ApiResponse<GenerationSample>>;
  getLoad(parameters: GenerationParameters): Promise<ApiResponse<LoadSample>>;
  getForecast(parameters: { country: string }): Promise<ApiResponse<ForecastSample>>;
  getGas(parameters: { area: string } & Partial<DateRange>): Promise<ApiResponse<GasStorageDay>>;
  getGasImports(
    parameters: { step?: GasImportStep } & Partial<DateRange>,
  ): Promise<ApiResponse<GasImport>>;
  getLng(parameters: { area: string } & Partial<DateRange>): Promise<ApiResponse<LngDay>>;
  getFlows(
    parameters: { kind: FlowKind; country?: string; date?: string } & Partial<DateRange>,
  ): Promise<ApiResponse<Flow>>;
  getFacilities(parameters: { kind: FacilityKind }): Promise<ApiResponse<Facility>>;
  getCoal(parameters: { country?: string }): Promise<ApiResponse<CoalStock>>;
  getOil(parameters: { country?: string }): Promise<ApiResponse<OilStock>>;
  getFuel(parameters: { country: string; from?: string }): Promise<ApiResponse<FuelPrice>>;
  /** Takes either `area` or `country`. `country` and `figures` are comma-separated lists. */
  /** The newest 90 days. */
  getRates(parameters: { currency?: string }): Promise<ApiResponse<ExchangeRate>>;
  getOverview(parameters: {
    area?: 'EU' | 'all';
    country?: string;
    figures?: string;
  }): Promise<ApiResponse<OverviewRow>>;
  getSources(): Promise<ApiResponse<FeedStatus>>;
}
