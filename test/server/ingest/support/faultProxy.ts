import { once } from 'node:events';
import { createServer, get, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import {
  buildProviderSettings,
  type ProviderSettings,
} from '../../../../dev/providers/startStandInProviders';

export interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  /** What the stand-in provider answered. */
  body: Buffer;
}

/** Answers in place of the provider. */
export type Fault = (exchange: Exchange) => void;

/** A loopback server in front of the stand-in providers that can corrupt their responses. */
export async function startFaultProxy(upstream: ProviderSettings) {
  const upstreamOrigin = new URL(upstream.ENERGY_CHARTS_URL).origin;
  const requestUrls: string[] = [];
  let injection: { urlPattern: RegExp; fault: Fault } | undefined;

  const server = createServer((request, response) => {
    const url = request.url!;
    requestUrls.push(url);
    const fault = injection?.urlPattern.test(url) ? injection.fault : undefined;
    get(upstreamOrigin + url, { headers: request.headers }, async (upstreamResponse) => {
      const body = await buffer(upstreamResponse).catch(() => null);
      if (!body) response.destroy();
      else if (fault) fault({ request, response, body });
      else response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers).end(body);
    }).on('error', () => response.destroy());
  });
  // Closing an idle connection just as a client reuses it would look like an injected reset.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    settings: buildProviderSettings(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    requestUrls,
    injectFault(urlPattern: RegExp, fault: Fault) {
      injection = { urlPattern, fault };
    },
    clearFault() {
      injection = undefined;
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function respondWith(status: number, body: string | Buffer, headers = {}): Fault {
  return ({ response }) => response.writeHead(status, headers).end(body);
}

export function replaceInResponse(pattern: RegExp, replacement: string): Fault {
  return ({ response, body }) => response.end(body.toString().replace(pattern, replacement));
}

export const ENERGY_CHARTS_NO_DATA = respondWith(404, 'no content available');

export const HANG: Fault = () => {};
