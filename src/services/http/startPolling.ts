import type { Unsubscribe } from '../types';

interface PollingIntervals {
  intervalMs: number;
  maxIntervalMs: number;
}

/**
 * Calls `request` now, and again `intervalMs` after each result. Each consecutive rejection
 * doubles the delay, up to `maxIntervalMs`. A result that arrives after the stop is discarded.
 */
export function startPolling<Result>(
  request: () => Promise<Result>,
  onResult: (result: Result) => void,
  { intervalMs, maxIntervalMs }: PollingIntervals,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = intervalMs;
  let isStopped = false;

  function handleResult(result: Result) {
    if (!isStopped) {
      delayMs = intervalMs;
      // Scheduled first, because onResult may stop the polling.
      timer = setTimeout(sendRequest, delayMs);
      onResult(result);
    }
  }

  function handleError() {
    if (!isStopped) {
      delayMs = Math.min(delayMs * 2, maxIntervalMs);
      timer = setTimeout(sendRequest, delayMs);
    }
  }

  function sendRequest() {
    request().then(handleResult, handleError);
  }

  sendRequest();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
