import { fireEvent, screen } from '@testing-library/react-native';
import { buildDayPrices } from './seriesFixtures';

/** 100 EUR/MWh, but 40 from 02:00 to 05:00 tomorrow in Berlin. */
export function getCheapNightPrices({ country }: { country: string }) {
  return buildDayPrices('2027-01-07', '2027-01-08', (index) =>
    index >= 26 && index < 29 ? 40 : 100,
  ).map((row) => ({ ...row, country }));
}

/** 40% of load, but 110% from 19:00 to 22:00 today in Berlin. */
export function getWindyEveningForecast({ country }: { country: string }) {
  return getCheapNightPrices({ country }).map(({ start }, index) => ({
    country,
    timestamp: start,
    minutes: 60,
    renewablePctOfLoad: index >= 19 && index < 22 ? 110 : 40,
    issuedAt: '2027-01-07T08:00:00Z',
  }));
}

/** Types each text into the field with that label. */
export function fillFields(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}
