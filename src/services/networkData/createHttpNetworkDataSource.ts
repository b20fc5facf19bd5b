import { fetchText, ResponseTooLargeError } from '../http/fetchText';
import type { NetworkDataSource } from './NetworkDataSource';

/** Also keeps the stored copy below 2 MB, above which Android cannot read a storage entry. */
const MAX_DOCUMENT_BYTES = 1_000_000;

export function createHttpNetworkDataSource(url: string, timeoutMs = 10_000): NetworkDataSource {
  return {
    async downloadDocument() {
      try {
        const text = await fetchText(url, { timeoutMs, maxBytes: MAX_DOCUMENT_BYTES });
        return { status: 'downloaded', text };
      } catch (error) {
        return { status: error instanceof ResponseTooLargeError ? 'tooLarge' : 'unreachable' };
      }
    },
  };
}
