import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { bundledDocument } from '../../src/data/bundledNetwork';
import { buildNetwork } from '../../src/domain';
import { getScheduledPosition } from './getScheduledPosition';
import { sendFailure, type ServerFailure } from './sendFailure';

interface OperatorServerOptions {
  host?: string;
  /** 0 selects a free port. */
  port?: number;
  /** Returns the epoch milliseconds at which trains are positioned. */
  now?: () => number;
}

export interface OperatorServer {
  networkDataUrl: string;
  vehicleFeedUrl: string;
  /** Serves `document` instead of the bundled one, whether it is valid or not. */
  setDocument(document: unknown): void;
  /** Makes both endpoints fail in this way, or recover with null. */
  setFailure(failure: ServerFailure | null): void;
  close(): Promise<void>;
}

/** Starts a stand-in for the operator's endpoints. Its trains follow the bundled timetable. */
export async function startOperatorServer({
  host = '127.0.0.1',
  port = 8787,
  now = Date.now,
}: OperatorServerOptions = {}): Promise<OperatorServer> {
  const network = buildNetwork(bundledDocument);
  let document: unknown = bundledDocument;
  let failure: ServerFailure | null = null;

  function getBody(requestUrl = ''): string | null {
    const [path, query] = requestUrl.split('?');
    if (path === '/network.json') {
      return JSON.stringify(document);
    }
    if (path === '/positions') {
      const tripId = new URLSearchParams(query).get('tripId') ?? '';
      const position = getScheduledPosition(network, tripId, now());
      return JSON.stringify(position ? [position] : []);
    }
    return null;
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const body = getBody(request.url);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-cache');
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    if (body === null) {
      response.writeHead(404).end();
    } else if (failure) {
      sendFailure(response, failure, body);
    } else {
      response.end(body);
    }
  }

  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  const origin = `http://${host}:${(server.address() as AddressInfo).port}`;

  return {
    networkDataUrl: `${origin}/network.json`,
    vehicleFeedUrl: `${origin}/positions`,
    setDocument(value) {
      document = value;
    },
    setFailure(value) {
      failure = value;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
