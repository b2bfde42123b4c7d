import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

/** Sent only to a server that asks for no password. */
const UNUSED_PASSWORD = 'proxy p@ssword';

/** A loopback TCP proxy in front of the test database, which can fail in the ways a network does. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  let mode: 'forward' | 'reset' | 'drop' = 'forward';

  function trackSocket(socket: net.Socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    return socket;
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === 'reset') client.destroy();
    if (mode === 'forward') client.pipe(trackSocket(net.connect(target))).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function resetConnections() {
    mode = 'reset';
    for (const socket of sockets) socket.destroy();
  }

  const proxyPassword = password || UNUSED_PASSWORD;
  const credentials = [user, proxyPassword].map(encodeURIComponent).join(':');
  const proxyPort = (server.address() as net.AddressInfo).port;
  return {
    url: `postgresql://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    password: proxyPassword,
    /** Closes every connection, and each new one. */
    resetConnections,
    /** Keeps connections open but passes no data. Those connections never recover. */
    dropTraffic() {
      mode = 'drop';
      for (const socket of sockets) socket.unpipe().pause();
    },
    restore() {
      mode = 'forward';
    },
    async stop() {
      resetConnections();
      await once(server.close(), 'close');
    },
  };
}
