import assert from 'node:assert/strict';
import { entsogFlows } from '../../../../server/src/providers/entsog/endpoints';
import { GAS_POINTS } from '../../../../src/domain/places/gasPoints';
import { createFlowDecoder, matchError } from '../support/decode';
import { assertRounded, describeRecordings, sumValues } from '../support/recordings';

const { decodeAll } = createFlowDecoder(entsogFlows, 'gas');

/** The index gives Moffat's gross flow. Ireland's import, by that figure, is without Twynholm's. */
const IRISH_IMPORTS: Record<number, number> = { 258.186: 191.398, 99.5: 59.3975 };

describeRecordings('entsog', async ({ feed, body, expect }) => {
  if (!/operationaldata/i.test(feed)) {
    return assert.rejects(decodeAll(body), matchError('permanent', /not ENTSOG operational data/));
  }
  const rows = (await decodeAll(body, { status: expect.httpStatus })).flatMap(
    (batch) => batch.rows,
  );
  const sumFlows = (pattern: RegExp) =>
    sumValues(
      rows
        .filter((row) => pattern.test(`${row.fromArea}>${row.toArea}`))
        .map((row) => row.gwhPerDay),
    );

  assert.equal(rows.length, expect.rowsCounted ?? expect.rows);
  for (const direction in expect.gwhPerDay) {
    const indexed = expect.gwhPerDay[direction];
    const expected = direction === 'GB>IE' ? (IRISH_IMPORTS[indexed] ?? indexed) : indexed;
    assertRounded(sumFlows(new RegExp(`^${direction}$`)), expected, 3);
  }
  for (const country in expect.balanceGwhPerDay) {
    assertRounded(
      sumFlows(new RegExp(`>${country}$`)),
      expect.balanceGwhPerDay[country].imports,
      3,
    );
    assertRounded(
      sumFlows(new RegExp(`^${country}>`)),
      expect.balanceGwhPerDay[country].exports,
      3,
    );
  }
  if (expect.requiredPointsWithoutValue) {
    const missingPoints = GAS_POINTS.filter(
      ({ id, isRequired }) => isRequired && !rows.some((row) => row.pointId === id),
    );
    assert.deepEqual(missingPoints.map(({ id }) => id).sort(), expect.requiredPointsWithoutValue);
  }
});
