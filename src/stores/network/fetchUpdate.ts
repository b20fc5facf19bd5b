import * as z from 'zod/mini';
import { buildNetwork, parseNetworkDocument, type Network } from '../../domain';
import { networkDocumentSchema } from '../../domain/network/networkSchema';
import type { NetworkDataSource } from '../../services/networkData/NetworkDataSource';

type FetchedUpdate =
  | { status: 'available'; network: Network }
  | { status: 'upToDate' | 'unreachable' | 'tooLarge' | 'invalid' };

const versionSchema = z.pick(networkDocumentSchema, { dataVersion: true });

/** Downloads the document and, if it is newer than `currentVersion`, validates it. */
export async function fetchUpdate(
  source: NetworkDataSource,
  currentVersion: string,
): Promise<FetchedUpdate> {
  const download = await source.downloadDocument();
  if (download.status !== 'downloaded') {
    return download;
  }
  try {
    const input: unknown = JSON.parse(download.text);
    // Most checks find nothing new, and full validation blocks the JavaScript thread.
    if (versionSchema.parse(input).dataVersion <= currentVersion) {
      return { status: 'upToDate' };
    }
    return { status: 'available', network: buildNetwork(parseNetworkDocument(input)) };
  } catch {
    return { status: 'invalid' };
  }
}
