import assert from 'node:assert/strict';
import { oilBulletinFuel } from '../../../../server/src/providers/oil-bulletin/endpoints';
import { createDecoder, matchError } from '../support/decode';
import { assertRounded, describeRecordings, sumValues } from '../support/recordings';

const { decodeOne } = createDecoder(oilBulletinFuel, 'fuel');

describeRecordings('oil-bulletin', async ({ feed, body, expect }) => {
  if (feed.includes('retired layout')) {
    return assert.rejects(decodeOne(body), matchError('permanent', /Unknown workbook layout/));
  }
  const { rows } = await decodeOne(body);
  const stateRows = rows.filter((row) => row.country !== 'EU');
  assert.equal(new Set(rows.map((row) => row.weekDate)).size, expect.weeks ?? 1);
  assert.equal(
    new Set(stateRows.map((row) => row.country)).size,
    expect.countries ?? expect.memberStates,
  );

  const expectedSums = expect.sumOfCountriesEurPer1000L ?? expect.sumOfMemberStatesEurPer1000L;
  const expectedWeeks = expect.eurPerLAt ?? { [expect.weekDate]: expect.eurPerL };
  for (const fuel of ['petrol', 'diesel'] as const) {
    const field = `${fuel}EurPerL` as const;
    const prices = stateRows.map((row) => row[field]).filter((price) => price !== null);
    assert.equal(prices.length, expect.memberStateValues?.[fuel] ?? expect.countries);
    assertRounded(sumValues(prices) * 1000, expectedSums[fuel], 2);
    for (const weekDate in expectedWeeks) {
      for (const country in expectedWeeks[weekDate]) {
        const row = rows.find((each) => each.weekDate === weekDate && each.country === country);
        assertRounded(row?.[field], expectedWeeks[weekDate][country][fuel], 5);
      }
    }
  }
});
