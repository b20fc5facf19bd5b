import type { ServerResponse } from 'node:http';

const LOGIN_PAGE = '<!doctype html><title>Wi-Fi login</title><form><button>Connect</button></form>';
const OVERSIZE_PADDING = ' '.repeat(1_000_000);

export type ServerFailure =
  | 'refused'
  | 'loginPage'
  | 'noResponse'
  | 'stalledBody'
  | 'droppedConnection'
  | 'truncatedBody'
  | 'oversizedBody';

/** Answers as a broken server or network would, where `body` is the correct answer. */
export function sendFailure(response: ServerResponse, failure: ServerFailure, body: string) {
  const firstHalf = body.slice(0, body.length / 2);
  switch (failure) {
    case 'refused':
      response.writeHead(503).end();
      break;
    case 'loginPage':
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE);
      break;
    case 'noResponse':
      break;
    case 'stalledBody':
      response.write(firstHalf);
      break;
    case 'droppedConnection':
      response.write(firstHalf, () => response.destroy());
      break;
    case 'truncatedBody':
      response.end(firstHalf);
      break;
    case 'oversizedBody':
      // Two writes make the body chunked, so that no Content-Length announces its size.
      response.write(body);
      response.end(OVERSIZE_PADDING);
      break;
  }
}
