import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeDeviceService } from '../../../dev/fakes/createFakeDeviceService';
import { createFakeNetworkDataSource } from '../../../dev/fakes/createFakeNetworkDataSource';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import storedLastCheck from '../../../test/fixtures/storage/lastUpdateCheck.v1.json';
import storedDownload from '../../../test/fixtures/storage/networkDownload.v1.json';
import { bundledDocument } from '../../data/bundledNetwork';
import { createNetworkStore } from './createNetworkStore';

const HOUR_MS = 3_600_000;
const LAST_CHECKED_AT = 1_800_000_000_000;
const DOWNLOAD_KEY = 'manzil.networkDownload';
const BUNDLED_VERSION = bundledDocument.dataVersion;
const NEWER_DOCUMENT = storedDownload.data.document;
const INVALID_DOCUMENT = { ...NEWER_DOCUMENT, fareSlabs: [] };

/** Creates services whose last check was just now, so that `start` sends no request. */
function createServices(storedItems = {}) {
  return {
    clock: createFakeClock(LAST_CHECKED_AT),
    device: createFakeDeviceService(),
    networkData: createFakeNetworkDataSource(),
    storage: createFakeStorage({
      'manzil.lastUpdateCheck': JSON.stringify(storedLastCheck),
      ...storedItems,
    }),
  };
}

function encodeDownload(changes = {}) {
  return JSON.stringify({ version: 1, data: { ...storedDownload.data, ...changes } });
}

async function startStore(services) {
  const store = createNetworkStore(services);
  await store.start();
  await flushPromises();
  return store;
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

function getSummary(store) {
  const { network, updateStatus } = store.getState();
  return { dataVersion: network.document.dataVersion, updateStatus };
}

describe('at launch', () => {
  it('has the bundled network before it is started', () => {
    expect(createNetworkStore(createServices()).getState().network.document).toBe(bundledDocument);
  });

  it('opens the stored download of version 1', async () => {
    const services = createServices({ [DOWNLOAD_KEY]: JSON.stringify(storedDownload) });

    const { network } = (await startStore(services)).getState();

    expect([...network.stationsById.keys()]).toEqual(['NORTH', 'SOUTH']);
  });

  it('opens a download from another app version that is still valid', async () => {
    const services = createServices({ [DOWNLOAD_KEY]: encodeDownload({ appVersion: '0.9.0' }) });

    expect(getSummary(await startStore(services)).dataVersion).toBe('2099-01-01.001');
  });

  it.each([
    [
      'is older',
      encodeDownload({ document: { ...NEWER_DOCUMENT, dataVersion: '2020-01-01.001' } }),
    ],
    ['is cut short', encodeDownload().slice(0, 500)],
    ['has no stations', encodeDownload({ document: { dataVersion: '2099-01-01.001' } })],
    ['has an unknown format version', JSON.stringify({ ...storedDownload, version: 2 })],
    [
      'was valid only for another app version',
      encodeDownload({ appVersion: '0.9.0', document: INVALID_DOCUMENT }),
    ],
  ])('uses the bundled network when the stored download %s', async (_name, text) => {
    const store = await startStore(createServices({ [DOWNLOAD_KEY]: text }));

    expect(getSummary(store).dataVersion).toBe(BUNDLED_VERSION);
  });

  it('uses the bundled network when the storage cannot be read', async () => {
    const services = createServices({ [DOWNLOAD_KEY]: encodeDownload() });
    services.storage.failures.read = true;

    expect(getSummary(await startStore(services)).dataVersion).toBe(BUNDLED_VERSION);
  });

  it('starts without waiting for the server', async () => {
    const networkData = { downloadDocument: () => new Promise(() => {}) };

    const store = await startStore({
      ...createServices(),
      storage: createFakeStorage(),
      networkData,
    });

    expect(store.getState().updateStatus).toBe('checking');
  });
});

describe('checkForUpdate', () => {
  async function checkDocument(services, document) {
    const store = await startStore(services);
    services.networkData.setDocument(document);
    await store.checkForUpdate();
    return store;
  }

  it('switches the network and the status in one step', async () => {
    const services = createServices();
    const store = await startStore(services);
    const summaries = [];
    store.subscribe(() => summaries.push(getSummary(store)));
    services.networkData.setDocument(NEWER_DOCUMENT);

    await store.checkForUpdate();

    expect(summaries).toEqual([
      { dataVersion: BUNDLED_VERSION, updateStatus: 'checking' },
      { dataVersion: '2099-01-01.001', updateStatus: 'updated' },
    ]);
  });

  it('keeps an update across a restart', async () => {
    const services = createServices();
    await checkDocument(services, NEWER_DOCUMENT);

    expect(getSummary(await startStore(services)).dataVersion).toBe('2099-01-01.001');
  });

  it('reports the current version as up to date', async () => {
    const store = await checkDocument(createServices(), bundledDocument);

    expect(store.getState().updateStatus).toBe('upToDate');
  });

  it.each([
    ['fails validation', { ...INVALID_DOCUMENT, dataVersion: '2099-02-01.001' }],
    ['has a malformed dataVersion', { ...NEWER_DOCUMENT, dataVersion: '1' }],
    ['is null', null],
  ])('keeps the previous download when the document %s', async (_name, document) => {
    const services = createServices({ [DOWNLOAD_KEY]: encodeDownload() });

    const store = await checkDocument(services, document);

    expect(getSummary(store)).toEqual({ dataVersion: '2099-01-01.001', updateStatus: 'invalid' });
    expect(services.storage.items.get(DOWNLOAD_KEY)).toBe(encodeDownload());
  });

  it('keeps the previous network when the update cannot be stored', async () => {
    const services = createServices();
    services.storage.failures.write = true;

    const store = await checkDocument(services, NEWER_DOCUMENT);

    expect(getSummary(store)).toEqual({ dataVersion: BUNDLED_VERSION, updateStatus: 'notStored' });
  });

  it('replaces an unreadable download without keeping a copy', async () => {
    const services = createServices({ [DOWNLOAD_KEY]: '{"version":1,"da' });

    await checkDocument(services, NEWER_DOCUMENT);

    expect([...services.storage.items.keys()]).toEqual(['manzil.lastUpdateCheck', DOWNLOAD_KEY]);
  });

  it('compares with the stored download even before that is read', async () => {
    const services = createServices({ [DOWNLOAD_KEY]: encodeDownload() });
    services.networkData.setDocument({ ...NEWER_DOCUMENT, dataVersion: '2098-01-01.001' });
    const store = createNetworkStore(services);

    await Promise.all([store.checkForUpdate(), store.start()]);

    expect(getSummary(store)).toEqual({ dataVersion: '2099-01-01.001', updateStatus: 'upToDate' });
  });

  it('shares one request between concurrent checks', async () => {
    const services = createServices();
    const store = await startStore(services);

    await Promise.all([store.checkForUpdate(), store.checkForUpdate()]);

    expect(services.networkData.getRequestCount()).toBe(1);
  });

  it('can update right after a failed check', async () => {
    const services = createServices();
    const store = await startStore(services);
    services.networkData.setResult({ status: 'unreachable' });
    await store.checkForUpdate();

    services.networkData.setDocument(NEWER_DOCUMENT);
    await store.checkForUpdate();

    expect(store.getState().updateStatus).toBe('updated');
  });

  it('does nothing without a data source', async () => {
    const store = await startStore({ ...createServices(), networkData: null });

    await store.checkForUpdate();

    expect(store.getState().updateStatus).toBe('idle');
  });
});

describe('automatic checks', () => {
  it.each([
    [0, 6 * HOUR_MS - 1],
    [1, 6 * HOUR_MS],
    [1, -24 * HOUR_MS],
  ])(
    'sends %i requests at a launch %i ms after the last check',
    async (requestCount, elapsedMs) => {
      const services = createServices();
      services.clock.advanceTime(elapsedMs);

      await startStore(services);

      expect(services.networkData.getRequestCount()).toBe(requestCount);
    },
  );

  it('checks at the first launch and not at the second', async () => {
    const services = { ...createServices(), storage: createFakeStorage() };

    await startStore(services);
    await startStore(services);

    expect(services.networkData.getRequestCount()).toBe(1);
  });

  it.each([
    [0, 'foreground', 5],
    [1, 'foreground', 6],
    [0, 'background', 6],
  ])('sends %i requests on entering the %s after %i hours', async (requestCount, state, hours) => {
    const services = createServices();
    await startStore(services);

    services.clock.advanceTime(hours * HOUR_MS);
    services.device.emitAppState(state === 'foreground');
    await flushPromises();

    expect(services.networkData.getRequestCount()).toBe(requestCount);
  });
});
