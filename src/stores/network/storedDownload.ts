import * as z from 'zod/mini';
import {
  buildNetwork,
  parseNetworkDocument,
  type Network,
  type NetworkDocument,
} from '../../domain';
import type { Services } from '../../services/Services';
import { decodeValue, encodeValue, type StoredFormat } from '../persistence/storedFormat';

type DownloadServices = Pick<Services, 'device' | 'storage'>;

const downloadSchema = z.object({
  /** The app version whose validation the document passed. */
  appVersion: z.string(),
  document: z.looseObject({ dataVersion: z.string() }),
});

type Download = z.infer<typeof downloadSchema>;

/**
 * This is no persisted store, because an unreadable download must not be kept aside: it can be
 * downloaded again, and two copies could exceed Android's 2 MB limit for one entry.
 */
const DOWNLOAD_FORMAT: StoredFormat<Download | null> = {
  key: 'manzil.networkDownload',
  version: 1,
  parse: data => ({ value: downloadSchema.parse(data), invalidRecords: [] }),
};

/** Stores a validated `document`. Rejects when the storage fails. */
export function writeDownload({ device, storage }: DownloadServices, document: NetworkDocument) {
  const download = { appVersion: device.getAppVersion(), document };
  return storage.setItem(DOWNLOAD_FORMAT.key, encodeValue(DOWNLOAD_FORMAT, download));
}

/** Resolves to the stored network, or to null unless it is readable and newer than `dataVersion`. */
export async function readNewerDownload(
  { device, storage }: DownloadServices,
  dataVersion: string,
): Promise<Network | null> {
  try {
    const text = await storage.getItem(DOWNLOAD_FORMAT.key);
    const download = decodeValue(DOWNLOAD_FORMAT, text, null).value;
    if (!download || download.document.dataVersion <= dataVersion) {
      return null;
    }
    // Validation is too slow for every launch, but another app version may have had other rules.
    const isValidated = download.appVersion === device.getAppVersion();
    return buildNetwork(
      isValidated
        ? (download.document as NetworkDocument)
        : parseNetworkDocument(download.document),
    );
  } catch {
    return null;
  }
}
