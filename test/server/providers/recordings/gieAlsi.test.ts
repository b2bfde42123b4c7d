import assert from 'node:assert/strict';
import { lngDataset } from '../../../../server/src/datasets/lng/lngDataset';
import { gieAlsiLng } from '../../../../server/src/providers/gie-alsi/lngFeed';
import { shiftDecimal } from '../../../../src/domain/shared/decimal';
import { createDecoder, matchError } from '../support/decode';
import { describeRecordings } from '../support/recordings';

const { decodeOne } = createDecoder(gieAlsiLng, 'lng');

describeRecordings('alsi', async ({ feed, body, expect }) => {
  if (feed.endsWith('/about'))
    return assert.rejects(decodeOne(body), matchError('permanent', /catalogue/));
  assert.deepEqual(
    lngDataset.preview(await decodeOne(body), Date.now()).reverse(),
    expect.values.map((value: Record<string, any>) => ({
      area: value.code,
      gasDay: value.gasDay,
      inventoryTWh: shiftDecimal(value.inventoryGWh, -3),
      capacityTWh: shiftDecimal(value.tankSizeGWh, -3),
      fullPct: value.fullPct,
      sendOutTWh: shiftDecimal(value.sendOutGWhPerDay, -3),
      sendOutCapacityTWh: shiftDecimal(value.sendOutCapacityGWhPerDay, -3),
      estimated: value.status === 'E',
    })),
  );
});

// This directory holds ALSI's three roots, of which only the first counts, among AGSI's responses.
describeRecordings('gie', async ({ feed, body, expect }) => {
  if (!feed.startsWith('alsi')) return assert.rejects(decodeOne(body));
  const [eu] = expect.values;
  assert.deepEqual(
    (await decodeOne(body)).rows.map((row) => [
      row.area,
      row.gasDay,
      row.inventoryTWh,
      row.sendOutTWh,
    ]),
    [['EU', eu.gasDay, eu.inventoryTWh, shiftDecimal(eu.sendOutGWhPerDay, -3)]],
  );
});
