import { once } from 'node:events';
import { request as forward } from 'node:http';
import { connect, createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';

import { runExpo } from './expo';
import { serveWithStandIns } from './stand-in-server';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts Metro, and shows its output except its own address, where the stand-ins are missing. */
function startMetro(port: number): Promise<void> {
  // Metro cannot serve a part on demand from above its project root, where the app's screens lie.
  process.env.EXPO_NO_METRO_LAZY = '1';
  const { stdout } = runExpo(
    ['start', 'dev', '--web', '--localhost', '--port', String(port)],
    ['ignore', 'pipe', 'inherit'],
  );
  return new Promise((resolve) => {
    if (stdout)
      createInterface(stdout).on('line', (line) =>
        line.includes(`:${port}`) ? resolve() : console.log(line),
      );
  });
}

async function develop() {
  const metro = { host: 'localhost', port: await freePort() };
  await startMetro(metro.port);

  const server = await serveWithStandIns((request, response) => {
    const { method, headers, url: path } = request;
    const relay = forward({ ...metro, method, headers, path }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers)),
    );
    request.pipe(relay).on('error', () => response.destroy());
  });

  // Fast Refresh talks over a web socket.
  server.on('upgrade', ({ url, headers }, socket) => {
    const relay = connect(metro);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    relay.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, relay, socket, () => socket.destroy());
  });
}

void develop();
