import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { bundledDocument } from '../../data/bundledNetwork';
import { buildNetwork, HOUR_MS, type Network } from '../../domain';
import type { NetworkDataSource } from '../../services/networkData/NetworkDataSource';
import type { Services } from '../../services/Services';
import { createPersistedStore } from '../persistence/createPersistedStore';
import type { StoredFormat } from '../persistence/storedFormat';
import { fetchUpdate } from './fetchUpdate';
import { readNewerDownload, writeDownload } from './storedDownload';

const CHECK_INTERVAL_MS = 6 * HOUR_MS;

/** Every outcome but `updated` leaves the network as it was. */
type UpdateOutcome = 'updated' | 'upToDate' | 'unreachable' | 'invalid' | 'tooLarge' | 'notStored';

export type UpdateStatus = 'idle' | 'checking' | UpdateOutcome;

export interface NetworkState {
  network: Network;
  /** The latest check of this launch. Stays `idle` when no `networkDataUrl` is configured. */
  updateStatus: UpdateStatus;
}

export interface NetworkStore extends StoreApi<NetworkState> {
  /** Starts the periodic checks. Resolves once the stored download is read. */
  start(): Promise<void>;
  /** Checks now, or joins the check that is running. Resolves when `updateStatus` has the outcome. */
  checkForUpdate(): Promise<void>;
}

const lastCheckSchema = z.object({ checkedAt: z.number() });

const LAST_CHECK_FORMAT: StoredFormat<z.infer<typeof lastCheckSchema>> = {
  key: 'manzil.lastUpdateCheck',
  version: 1,
  parse: data => ({ value: lastCheckSchema.parse(data), invalidRecords: [] }),
};

/** Creates the store of the current network: the bundled one, or a newer download. */
export function createNetworkStore(
  services: Pick<Services, 'clock' | 'device' | 'networkData' | 'storage'>,
): NetworkStore {
  const { clock, device, networkData, storage } = services;
  const store = createStore<NetworkState>(() => ({
    network: buildNetwork(bundledDocument),
    updateStatus: 'idle',
  }));
  const lastCheck = createPersistedStore(storage, LAST_CHECK_FORMAT, { checkedAt: 0 });
  let pendingLoad: Promise<void> | undefined;
  let pendingCheck: Promise<void> | undefined;

  /** Reads the stored download once, however often it is called. */
  function loadDownload() {
    pendingLoad ??= readNewerDownload(services, bundledDocument.dataVersion).then(network => {
      if (network) {
        store.setState({ network });
      }
    });
    return pendingLoad;
  }

  async function downloadAndStore(source: NetworkDataSource): Promise<Partial<NetworkState>> {
    const update = await fetchUpdate(source, store.getState().network.document.dataVersion);
    if (update.status !== 'available') {
      return { updateStatus: update.status };
    }
    try {
      await writeDownload(services, update.network.document);
      return { network: update.network, updateStatus: 'updated' };
    } catch {
      return { updateStatus: 'notStored' };
    }
  }

  async function runCheck(source: NetworkDataSource) {
    const checkedAt = clock.now();
    store.setState({ updateStatus: 'checking' });
    // Without the stored download, an older document would count as newer.
    await loadDownload();
    await lastCheck.update(() => ({ checkedAt }));
    store.setState(await downloadAndStore(source));
  }

  async function checkForUpdate() {
    if (networkData) {
      pendingCheck ??= runCheck(networkData).finally(() => {
        pendingCheck = undefined;
      });
      await pendingCheck;
    }
  }

  function checkIfDue() {
    // The absolute value keeps a clock that was set back from suspending the checks.
    if (Math.abs(clock.now() - lastCheck.getState().value.checkedAt) >= CHECK_INTERVAL_MS) {
      void checkForUpdate();
    }
  }

  async function start() {
    await Promise.all([loadDownload(), lastCheck.synchronize()]);
    checkIfDue();
    device.subscribeToAppState(isForeground => {
      if (isForeground) {
        checkIfDue();
      }
    });
  }

  return { ...store, start, checkForUpdate };
}
