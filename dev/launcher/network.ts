import { networkInterfaces } from 'node:os';
import getPort from 'get-port';
import { z } from 'zod';

const DEFAULT_APP_PORT = 8081;

const portSchema = z.coerce.number().int().min(1).max(65535);

/** get-port never gives out a port twice, so this also catches two settings with the same port. */
export async function assertPortFree(port: number, settingName: string): Promise<void> {
  if (port !== 0 && (await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Set ${settingName} to a free port.`);
  }
}

/** The APP_PORT setting. Throws if it is invalid or in use. */
export async function resolveAppPort(): Promise<number> {
  const { data: port } = portSchema.safeParse(process.env.APP_PORT || DEFAULT_APP_PORT);
  if (!port) throw new Error('Invalid setting APP_PORT: expected a number from 1 to 65535');
  await assertPortFree(port, 'APP_PORT');
  return port;
}

/** `preferredHost` if it is one of this computer's network addresses, or else the first of them. */
export function getLanAddress(preferredHost: string): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaceAddresses) => interfaceAddresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = addresses.includes(preferredHost) ? preferredHost : addresses[0];
  if (!address) throw new Error("No network address found. Connect to the phone's network.");
  return address;
}
