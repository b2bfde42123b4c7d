// Fails if validation or a rule gives another result on Hermes than on Node.
import { runCommand } from '../server/src/runCommand';
import { toColumnTable } from '../src/domain/shared/columns';
import { buildModels, type ModelInput } from './phone/buildModels';
import { HERMES_SKIP_REASON, runOnHermes } from './phone/hermes';
import { createModelRows } from './phone/modelRows';
import { createModelContext, SCREEN_MODELS } from './phone/screenModels';

/** The days before and after a clock change, in both of the API's layouts. */
const CASES = [
  { country: 'DE', now: '2026-03-28T13:32:00Z', layout: 'columns' },
  { country: 'NL', now: '2026-10-26T21:07:00Z', layout: 'rows' },
];

function listInputs(): ModelInput[] {
  return CASES.flatMap(({ country, now, layout }) => {
    const nowMs = Date.parse(now);
    const rowsByName = createModelRows(createModelContext(country, nowMs));
    return Object.keys(SCREEN_MODELS).map((name) => {
      const rows = rowsByName[name];
      if (!rows) throw new Error(`modelRows.ts has no rows for "${name}"`);
      const body = layout === 'rows' ? rows : toColumnTable(rows, Object.keys(rows[0]!));
      return { name, country, nowMs, json: JSON.stringify(body) };
    });
  });
}

void runCommand(async () => {
  if (HERMES_SKIP_REASON) return console.log(`Skipped the rules on Hermes: ${HERMES_SKIP_REASON}.`);
  const inputs = listInputs();
  const expectedModels = buildModels(inputs);
  const models = await runOnHermes(require.resolve('./phone/buildModels'), buildModels, inputs);
  const problems = inputs.flatMap(({ name, country }, index) => {
    if (!/\d/.test(expectedModels[index]!)) return `${name} (${country}) has no result`;
    return models[index] === expectedModels[index] ? [] : `${name} (${country}) differs on Hermes`;
  });
  if (problems.length > 0) throw new Error(problems.join('; '));
  console.log(`${inputs.length} screen models are the same on Hermes as on Node.`);
});
