import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFeedName } from '../../server/src/ingest/Feed';
import { listDatasets } from '../../server/src/providers/endpoint';
import { DATASETS, FEEDS, PROVIDERS } from '../../server/src/registry';
import { SAMPLE_RESPONSES } from './providers/cases/allCases';

test('every dataset has a feed', () => {
  const datasets = new Set(FEEDS.flatMap(({ endpoint }) => listDatasets(endpoint)));
  assert.deepEqual(datasets, new Set(Object.keys(DATASETS)));
});

test('every feed has a sample response to fuzz', () => {
  const sampledEndpoints = new Set(SAMPLE_RESPONSES.map(({ endpoint }) => endpoint));
  assert.deepEqual(
    FEEDS.filter(({ endpoint }) => !sampledEndpoints.has(endpoint)).map(getFeedName),
    [],
  );
});

for (const [provider, { feeds }] of Object.entries(PROVIDERS)) {
  test(`${provider} lists only its own feeds`, () => {
    assert.deepEqual(new Set(feeds.map(({ endpoint }) => endpoint.provider)), new Set([provider]));
  });

  test(`${provider} has one feed for each of its datasets`, () => {
    const datasets = feeds.flatMap(({ endpoint }) => listDatasets(endpoint));
    assert.deepEqual(datasets, [...new Set(datasets)]);
  });
}
