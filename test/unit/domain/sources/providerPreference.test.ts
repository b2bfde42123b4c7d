import { chooseProvider } from '../../../../src/domain/sources/providerPreference';
import { HOUR_MS } from '../../../../src/domain/time/durations';

type HourRange = readonly [from: number, to: number];

function getCoverage([from, to]: HourRange) {
  return { coveredMinutes: (to - from) * 60, reportedUntilMs: to * HOUR_MS };
}

/** Each provider reports the given hours of a range that starts at hour 0. */
function getChosenProvider(hours: { entsoe: HourRange; energyCharts: HourRange }) {
  const candidates = [
    { provider: 'energy-charts' as const, ...getCoverage(hours.energyCharts) },
    { provider: 'entsoe' as const, ...getCoverage(hours.entsoe) },
  ];
  return chooseProvider(candidates, 0)?.provider;
}

describe('chooseProvider', () => {
  it('prefers ENTSO-E when both cover the range', () => {
    expect(getChosenProvider({ entsoe: [0, 24], energyCharts: [0, 24] })).toBe('entsoe');
  });

  it('prefers ENTSO-E when it is exactly three hours behind', () => {
    expect(getChosenProvider({ entsoe: [0, 21], energyCharts: [0, 24] })).toBe('entsoe');
  });

  it('takes Energy-Charts when ENTSO-E is over three hours behind', () => {
    expect(getChosenProvider({ entsoe: [0, 20.75], energyCharts: [0, 24] })).toBe('energy-charts');
  });

  it("takes a late Energy-Charts while ENTSO-E's history is missing", () => {
    expect(getChosenProvider({ entsoe: [672, 720], energyCharts: [0, 710] })).toBe('energy-charts');
  });

  it("takes a late ENTSO-E while Energy-Charts' history is missing", () => {
    expect(getChosenProvider({ entsoe: [0, 710], energyCharts: [672, 720] })).toBe('entsoe');
  });

  it('chooses nothing from no candidates', () => {
    expect(chooseProvider([], 0)).toBeUndefined();
  });
});
