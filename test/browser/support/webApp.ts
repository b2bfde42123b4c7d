import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { APP_API_URL } from './appApiUrl';

const BROWSER_PROJECT_DIRECTORY = path.join(__dirname, '../../../dev');
const CACHE_DIRECTORY = path.join(BROWSER_PROJECT_DIRECTORY, '.expo/browser-tests');

export interface WebApp {
  url: string;
  stop(): Promise<void>;
}

async function exportWebApp(outputDirectory: string): Promise<void> {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)('npx', ['expo', ...expoArguments], {
    cwd: BROWSER_PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: APP_API_URL,
      EXPO_PUBLIC_LIVE_DATA: '0',
      // Metro caches inlined EXPO_PUBLIC values under TMPDIR. This cache only ever sees those above.
      TMPDIR: CACHE_DIRECTORY,
    },
  });
}

/** Exports the optimised browser entry and serves it on a free port. */
export async function startWebApp(): Promise<WebApp> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'export-'));
  await exportWebApp(outputDirectory);
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  // Links such as /gas/fr are routes of the app.
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
