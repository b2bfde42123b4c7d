/** Eurostat's average household electricity price, with all taxes. */
export interface HouseholdPrice {
  country: string;
  /** `YYYY-S1` or `YYYY-S2`. */
  period: string;
  eurPerKWh: number;
  estimated: boolean;
}
