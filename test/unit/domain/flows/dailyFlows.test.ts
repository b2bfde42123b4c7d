import { listDailyPowerFlows, selectEndedGasDays } from '../../../../src/domain/flows/dailyFlows';

const createPoint = (start: string, minutes: number, value: number | null) => ({
  startMs: Date.parse(start),
  minutes,
  value,
});

describe('listDailyPowerFlows', () => {
  it('averages over the reported time, counting zero but not null', () => {
    const points = [
      createPoint('2026-06-10T08:00Z', 60, 1000),
      createPoint('2026-06-10T09:00Z', 15, 0),
      createPoint('2026-06-10T09:15Z', 15, null),
    ];
    expect(listDailyPowerFlows(points)).toEqual([
      {
        date: '2026-06-10',
        meanMw: 800,
        minutes: 75,
        reportedUntilMs: Date.parse('2026-06-10T09:15Z'),
      },
    ]);
  });

  it('starts a new day at Central European midnight', () => {
    const days = listDailyPowerFlows([
      createPoint('2026-06-10T21:00Z', 60, 1),
      createPoint('2026-06-10T22:00Z', 60, 2),
    ]);
    expect(days.map((day) => day.date)).toEqual(['2026-06-10', '2026-06-11']);
  });

  it('has no figure for a day without a value', () => {
    expect(listDailyPowerFlows([createPoint('2026-06-10T08:00Z', 60, null)])).toEqual([]);
  });
});

describe('selectEndedGasDays', () => {
  it('accepts a gas day from 06:00 Central European time on the next day', () => {
    const rows = [{ gasDay: '2026-06-09' }];
    expect(selectEndedGasDays(rows, Date.parse('2026-06-10T05:59+02:00'))).toEqual([]);
    expect(selectEndedGasDays(rows, Date.parse('2026-06-10T06:00+02:00'))).toEqual(rows);
  });
});
