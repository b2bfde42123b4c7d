// Fails unless the Android release bundle starts, shows a price on its Dashboard and stays within
// its budget. The argument is the output directory of `expo export --no-bytecode`.
import { runCommand } from '../server/src/runCommand';
import { toColumnTable } from '../src/domain/shared/columns';
import { floorInstant, HOUR_MS } from '../src/domain/time/durations';
import { buildGeneration, buildPrices } from './app/support/fixtures';
import { bootBundle, loadAndroidBundle, MAX_FIRST_SCREEN_KB } from './phone/bootBundle';

const CURRENT_HOUR = new Date(floorInstant(Date.now(), HOUR_MS)).toISOString();

const ROWS_BY_PATH: Record<string, object[]> = {
  '/prices': buildPrices('DE', CURRENT_HOUR, [85.4, 85.4]),
  '/generation': buildGeneration('DE', { solar: 1000, gas: 3000 }, CURRENT_HOUR),
};

async function fetchResponse(requestPath: string): Promise<Response> {
  const rows = ROWS_BY_PATH[requestPath.split('?')[0]!] ?? [];
  return Response.json(toColumnTable(rows, Object.keys(rows[0] ?? {})));
}

void runCommand(async () => {
  const [exportDirectory = 'dist'] = process.argv.slice(2);
  const bundle = loadAndroidBundle(exportDirectory);
  const { firstScreenKb, texts, testIds } = await bootBundle(bundle, {
    locale: 'de-DE',
    fetchResponse,
  });
  if (!texts.some((text) => /^8[.,]54/.test(text)) || !testIds.includes('mix-pie')) {
    throw new Error(`The Dashboard lacks its price or its pie. It shows: ${texts.join(' | ')}`);
  }
  const summary = `The android bundle evaluates ${firstScreenKb} KB before its first screen`;
  if (firstScreenKb > MAX_FIRST_SCREEN_KB)
    throw new Error(`${summary}; the limit is ${MAX_FIRST_SCREEN_KB}.`);
  console.log(`${summary}, and shows its data.`);
});
