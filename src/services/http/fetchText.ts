interface FetchLimits {
  /** Covers the whole request, body included. */
  timeoutMs: number;
  maxBytes: number;
}

export class ResponseTooLargeError extends Error {}

/**
 * Sends one GET and resolves to the body. Rejects on a network error, a status outside 200–299 or
 * a timeout, and with `ResponseTooLargeError` for a body above `maxBytes`.
 */
export async function fetchText(url: string, limits: FetchLimits): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), limits.timeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    assertSize(Number(response.headers.get('Content-Length')), limits.maxBytes);
    const text = await response.text();
    // Content-Length is absent from a chunked body and understates a compressed one.
    assertSize(getUtf8ByteCount(text), limits.maxBytes);
    return text;
  } finally {
    clearTimeout(timer);
    // Releases the connection of a response whose body was not read.
    controller.abort();
  }
}

function assertSize(byteCount: number, maxBytes: number) {
  if (byteCount > maxBytes) {
    throw new ResponseTooLargeError(`The body has ${byteCount} bytes; maxBytes is ${maxBytes}`);
  }
}

function getUtf8ByteCount(text: string): number {
  return text.replace(/[^\0-\x7f]+/g, characters =>
    'x'.repeat(encodeURI(characters).length / '%XX'.length),
  ).length;
}
