import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { NetworkError } from '../../../src/application/ports/EnergyApi';
import { createAxiosEnergyApi } from '../../../src/infrastructure/api/createAxiosEnergyApi';

const PRICE_PARAMETERS = { country: 'ES', zone: 'ES', from: '2027-01-06', to: '2027-01-08' };

let server: Server;

async function startApi(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createAxiosEnergyApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

afterEach(() => server.close().closeAllConnections());

test('the Data-Source header becomes the source ids', async () => {
  const api = await startApi((_request, response) =>
    response.writeHead(200, { 'Data-Source': 'gie, eurostat' }).end('[]'),
  );
  await expect(api.getGas({ area: 'DE' })).resolves.toEqual({
    json: '[]',
    sourceIds: ['gie', 'eurostat'],
  });
});

test("the server's 403 is a withheld price", async () => {
  const api = await startApi((_request, response) =>
    response.writeHead(403, { 'Content-Type': 'application/problem+json' }).end('{}'),
  );
  await expect(api.getPrices(PRICE_PARAMETERS)).resolves.toMatchObject({ isWithheld: true });
});

test.each([403, 503])("a proxy's %d is a failure, but no network error", async (status) => {
  const api = await startApi((_request, response) =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<html>'),
  );
  await expect(api.getPrices(PRICE_PARAMETERS)).rejects.not.toBeInstanceOf(NetworkError);
});

test('a route that an older server lacks has no rows', async () => {
  const api = await startApi((_request, response) => response.writeHead(404).end());
  await expect(api.getLng({ area: 'EU' })).resolves.toEqual({ json: '[]', sourceIds: [] });
});

test('a 404 from a route that every server has is a failure', async () => {
  const api = await startApi((_request, response) => response.writeHead(404).end());
  await expect(api.getGas({ area: 'DE' })).rejects.toThrow('404');
});
