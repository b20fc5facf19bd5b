import { bundledDocument } from '../../src/data/bundledNetwork';
import type {
  DownloadResult,
  NetworkDataSource,
} from '../../src/services/networkData/NetworkDataSource';

export interface FakeNetworkDataSource extends NetworkDataSource {
  /** Answers later requests with `document` as JSON, whether it is valid or not. */
  setDocument(document: unknown): void;
  setResult(result: DownloadResult): void;
  getRequestCount(): number;
}

/** Creates a source that serves the bundled document until it is told otherwise. */
export function createFakeNetworkDataSource(): FakeNetworkDataSource {
  let result: DownloadResult | undefined;
  let requestCount = 0;
  return {
    async downloadDocument() {
      requestCount += 1;
      return result ?? createDownload(bundledDocument);
    },
    setDocument(document) {
      result = createDownload(document);
    },
    setResult(value) {
      result = value;
    },
    getRequestCount: () => requestCount,
  };
}

function createDownload(document: unknown): DownloadResult {
  return { status: 'downloaded', text: JSON.stringify(document) };
}
