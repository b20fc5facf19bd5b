export type DownloadResult =
  | { status: 'downloaded'; text: string }
  /** `unreachable` covers no connection, an error status, a broken transfer and a timeout. */
  | { status: 'unreachable' | 'tooLarge' };

/** Where the operator publishes the network document. */
export interface NetworkDataSource {
  /** Resolves to the unvalidated text of the document, or to why there is none. Never rejects. */
  downloadDocument(): Promise<DownloadResult>;
}
