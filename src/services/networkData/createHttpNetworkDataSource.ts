import { MAX_DOCUMENT_BYTES } from '../../domain';
import { fetchText, ResponseTooLargeError } from '../http/fetchText';
import type { NetworkDataSource } from './NetworkDataSource';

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
