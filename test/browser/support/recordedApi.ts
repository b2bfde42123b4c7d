import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Fastify from 'fastify';
import { buildProviderSettings } from '../../../dev/providers/startStandInProviders';
import { createTestDatabase } from '../../server/support/testDatabase';
import { startTestServer } from './apiServer';
import { expect, test as base } from './test';

interface Recording {
  /** Relative to RECORDINGS_DIR. */
  file: string;
  /** The provider request that the recording answers. Every other one gets status 404. */
  requestPattern: RegExp;
  /** An API request that has rows once the worker has stored the recording. */
  readyPath: string;
}

/**
 * `serveRecording` gives the app a production server on an empty database, whose worker finds one
 * real reply. The server's clock stands at `startTime`.
 */
export const test = base.extend<{ serveRecording(recording: Recording): Promise<void> }>({
  serveRecording: async ({ api, context, request, startTime }, provide) => {
    const cleanups: (() => Promise<unknown>)[] = [];

    await provide(async ({ file, requestPattern, readyPath }) => {
      const body = await readFile(path.resolve(process.env.RECORDINGS_DIR ?? '', file));
      const providers = Fastify({ forceCloseConnections: true });
      providers.get('*', ({ url }, reply) =>
        requestPattern.test(url)
          ? reply.send(body)
          : reply.status(404).send('no content available'),
      );
      const origin = await providers.listen({ host: '127.0.0.1', port: 0 });
      cleanups.push(() => providers.close());

      const database = await createTestDatabase();
      cleanups.push(database.drop);
      const variables = {
        ...buildProviderSettings(origin),
        ENTSOE_TOKEN: '',
        DATABASE_URL: database.url,
      };
      const server = await startTestServer(variables, { now: () => Date.parse(startTime) });
      cleanups.push(server.stop);

      api.url = server.url;
      const countRows = async () =>
        (await (await request.get(server.url + readyPath)).json()).length ?? 0;
      await expect.poll(countRows, { timeout: 60_000 }).toBeGreaterThan(0);
    });

    await Promise.all(context.pages().map((page) => page.close()));
    for (const cleanup of cleanups.toReversed()) await cleanup();
  },
});
