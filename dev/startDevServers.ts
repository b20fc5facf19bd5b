import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { startOperatorServer } from './operatorServer/startOperatorServer';
import { PORTS } from './ports';

const LOOPBACK_HOST = '127.0.0.1';
const METRO_POLL_INTERVAL_MS = 250;
const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Rejects when `host` is not an address of this machine. */
async function isPortFree(host: string, port: number): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return false;
    }
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

async function startOperator(host: string): Promise<string> {
  const port = PORTS.operatorServer;
  if (!(await isPortFree(host, port))) {
    return `not started: port ${port} is in use. The preview gets no timetable updates.`;
  }
  const { networkDataUrl } = await startOperatorServer({ host, port });
  process.env.VITE_NETWORK_DATA_URL = networkDataUrl;
  return networkDataUrl;
}

async function startPreview(port: number): Promise<string> {
  if (!(await isPortFree(LOOPBACK_HOST, port))) {
    throw new Error(`Port ${port} is in use. Choose another: npm run dev -- --port ${port + 1}`);
  }
  // Vite is an ES module, and this script runs as CommonJS.
  const vite = await import('vite');
  const server = await vite.createServer({
    configFile: path.join(PROJECT_ROOT, 'dev/preview/vite.config.mts'),
    clearScreen: false,
    server: { port },
  });
  await server.listen();
  return `http://localhost:${port}`;
}

async function startMetro(host: string): Promise<string> {
  const port = PORTS.metro;
  if (!(await isPortFree(host, port))) {
    return `not started: port ${port} is in use. The preview does not need it.`;
  }
  // An interactive Metro would take Ctrl-C for itself.
  const args = ['start', '--host', host, '--port', String(port), '--no-interactive'];
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
  const metro = spawn(process.execPath, [cliPath, ...args], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  metro.on('exit', exitCode => {
    if (exitCode) {
      console.error(`Metro exited with code ${exitCode}. The preview is still running.`);
    }
  });
  // Metro's long greeting comes first, so that the addresses stay in view.
  const url = `http://${host}:${port}`;
  while (metro.exitCode === null && metro.signalCode === null) {
    if (await fetch(`${url}/status`).catch(() => null)) {
      return url;
    }
    await setTimeout(METRO_POLL_INTERVAL_MS);
  }
  return 'not started: see its error above.';
}

async function startDevServers() {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: LOOPBACK_HOST },
      port: { type: 'string', default: String(PORTS.preview) },
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }

  const operatorStatus = await startOperator(values.host);
  const previewUrl = await startPreview(Number(values.port));
  console.log(`The preview is at ${previewUrl}. Starting Metro…`);
  const metroStatus = await startMetro(values.host);
  console.log(`
  Open Manzil      ${previewUrl}
  Metro            ${metroStatus}
  Operator server  ${operatorStatus}

  Press Ctrl-C to stop.
`);
}

startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
