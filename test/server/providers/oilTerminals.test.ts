import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { OIL_TERMINALS } from '../../../server/src/providers/oil-terminals/oilTerminals';
import { findCountry } from '../../../src/domain/places/countries';

describe('OIL_TERMINALS', () => {
  it('lists 102 distinct ports', () => {
    assert.equal(new Set(OIL_TERMINALS.map(({ id }) => id)).size, 102);
  });

  it('places every port in an EU state', () => {
    assert.deepEqual(
      OIL_TERMINALS.filter(({ country }) => !findCountry(country)?.isEU),
      [],
    );
  });

  it('states no operator, capacity or level', () => {
    const values = OIL_TERMINALS.flatMap(({ operator, capacity, level }) => [
      operator,
      capacity,
      level,
    ]);
    assert.deepEqual(new Set(values), new Set([null]));
  });
});
