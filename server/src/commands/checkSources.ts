// Asks each configured feed's provider for current data, and prints what came back. Needs no database.
import { FEEDS } from '../registry';
import { PRODUCTION_PACING } from '../ingest/pacing';
import { runCommand } from '../runCommand';
import { loadSettings } from '../settings';
import { probeFeeds } from './probeFeeds';
import { formatProbeTable } from './probeTable';

async function checkSources(): Promise<void> {
  const context = { settings: loadSettings(), clock: { now: Date.now }, pacing: PRODUCTION_PACING };
  const probes = await probeFeeds(FEEDS, context);
  console.log(formatProbeTable(probes));
  if (probes.some((probe) => probe.outcome === 'failed')) process.exitCode = 1;
}

void runCommand(checkSources);
