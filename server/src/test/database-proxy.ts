import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * - `forward`: PostgreSQL is reachable.
 * - `reset`: every connection is reset, as when PostgreSQL stops.
 * - `stall`: connections stay open and are never answered, as in a network partition.
 * - `resetOnBegin`: a connection is reset when it starts a transaction.
 */
type ProxyMode = 'forward' | 'reset' | 'stall' | 'resetOnBegin';

/** Starts a loopback TCP proxy that simulates outages. Declare it with `await using`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  const stalledSockets = new WeakSet<Socket>();
  let mode: ProxyMode = 'forward';

  function applyMode(client: Socket): void {
    if (mode === 'reset') client.resetAndDestroy();
    if (mode === 'stall') stalledSockets.add(client);
  }

  function forwardConnection(client: Socket): void {
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    const closeBoth = () => {
      clientSockets.delete(client);
      client.destroy();
      upstream.destroy();
    };
    client.on('error', closeBoth).on('close', closeBoth);
    client.on('end', () => (stalledSockets.has(client) ? upstream.destroy() : closeBoth()));
    client.on('data', (chunk) => {
      if (mode === 'resetOnBegin' && chunk.includes('begin\0')) client.resetAndDestroy();
      else if (!stalledSockets.has(client)) upstream.write(chunk);
    });
    upstream.on('error', closeBoth);
    upstream.on('end', () => stalledSockets.has(client) || client.end());
    upstream.on('data', (chunk) => stalledSockets.has(client) || client.write(chunk));
    clientSockets.add(client);
    applyMode(client);
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, forwardConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    /** A connection that has stalled stays stalled in every later mode. */
    setMode(nextMode: ProxyMode): void {
      mode = nextMode;
      clientSockets.forEach(applyMode);
    },
    async [Symbol.asyncDispose]() {
      for (const client of clientSockets) client.destroy();
      await server[Symbol.asyncDispose]();
    },
  };
}
