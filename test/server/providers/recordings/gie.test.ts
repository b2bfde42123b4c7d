import assert from 'node:assert/strict';
import { omitRevision } from '../../../../server/src/datasets/shared/revision';
import { gieFacilities, gieGas } from '../../../../server/src/providers/gie/endpoints';
import { createDecoder, matchError } from '../support/decode';
import {
  assertRounded,
  describeRecordings,
  sumValues,
  type Recording,
} from '../support/recordings';

const gas = createDecoder(gieGas, 'gas');
const facilities = createDecoder(gieFacilities, 'facilities');

async function checkFacility({ body, expect }: Recording) {
  const [expected] = expect.values;
  const { rows, closedIds } = await facilities.decodeOne(body);
  if (expected.workingGasVolumeTWh === 0)
    return assert.deepEqual([rows, closedIds], [[], [expected.code]]);
  assert.deepEqual(
    rows.map((row) => [row.id, row.lat, row.lon, row.capacity, row.level, row.levelDate]),
    [
      [
        expected.code,
        expected.lat,
        expected.lon,
        expected.workingGasVolumeTWh,
        expected.gasInStorageTWh,
        expected.gasDay,
      ],
    ],
  );
}

async function checkStorage({ body, expect }: Recording) {
  const { rows } = await gas.decodeOne(body);
  const listedRows: Recording['expect'][] = expect.values ?? [
    expect.firstInReply,
    expect.lastInReply,
  ];
  const areaRows = listedRows.filter((row) => row.code !== 'ne');
  assert.equal(rows.length, expect.rows - (listedRows.length - areaRows.length));
  for (const expected of areaRows) {
    assert.deepEqual(
      rows.map(omitRevision).find((row) => row.gasDay === expected.gasDay),
      {
        area: expected.code.toUpperCase(),
        gasDay: expected.gasDay,
        gasInStorageTWh: expected.gasInStorageTWh,
        workingGasVolumeTWh: expected.workingGasVolumeTWh,
        fullPct: expected.fullPct,
        injectionTWh: expected.injectionTWh,
        withdrawalTWh: expected.withdrawalTWh,
        estimated: expected.status === 'E',
        yearlyUseTWh: expected.consumptionTWhPerYear,
      },
    );
  }
  if ('sumInjectionTWh' in expect) {
    assertRounded(sumValues(rows.map((row) => row.injectionTWh)), expect.sumInjectionTWh, 4);
    assertRounded(sumValues(rows.map((row) => row.withdrawalTWh)), expect.sumWithdrawalTWh, 4);
  }
}

describeRecordings('gie', async (recording) => {
  const { feed, request, body, expect } = recording;
  if (feed !== 'agsi /api') {
    return assert.rejects(
      facilities.decodeAll(body),
      matchError('permanent', /not an AGSI storage report/),
    );
  }
  if (expect.outcome === 'failure') {
    const messageWithoutKey = new RegExp(`^(?!.*${expect.mustNotBeLoggedOrStored})`);
    return assert.rejects(
      gas.decodeAll(body, { status: expect.httpStatus }),
      matchError(expect.retry ? 'transient' : 'permanent', messageWithoutKey),
    );
  }
  return request.includes('facility=') ? checkFacility(recording) : checkStorage(recording);
});
