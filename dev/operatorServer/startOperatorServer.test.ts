import { createHttpNetworkDataSource } from '../../src/services/networkData/createHttpNetworkDataSource';
import { createHttpVehicleFeed } from '../../src/services/vehicleFeed/createHttpVehicleFeed';
import { bundledDocument } from '../../src/data/bundledNetwork';
import { createNetworkStore } from '../../src/stores/network/createNetworkStore';
import { parseInstant } from '../../test/fixtures/network';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeDeviceService } from '../fakes/createFakeDeviceService';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { startOperatorServer } from './startOperatorServer';

const TRIP_ID = 'RED.0.2027-01-13.MYP.060000';
const NEWER_DOCUMENT = { ...bundledDocument, dataVersion: '2099-01-01.001' };
const SHORT_TIMEOUT_MS = 200;

const clock = createFakeClock(parseInstant('2027-01-13T06:00'));
let server;

beforeEach(async () => {
  server = await startOperatorServer({ port: 0, now: clock.now });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

it('lets the browser preview read its responses', async () => {
  const response = await fetch(server.vehicleFeedUrl);

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

describe('data updates over HTTP', () => {
  async function checkForUpdate({ url = server.networkDataUrl, timeoutMs } = {}) {
    const store = createNetworkStore({
      clock,
      device: createFakeDeviceService(),
      networkData: createHttpNetworkDataSource(url, timeoutMs),
      storage: createFakeStorage(),
    });
    await store.checkForUpdate();
    const { network, updateStatus } = store.getState();
    return { dataVersion: network.document.dataVersion, updateStatus };
  }

  function expectPreviousData(result, updateStatus) {
    expect(result).toEqual({ dataVersion: bundledDocument.dataVersion, updateStatus });
  }

  beforeEach(() => server.setDocument(NEWER_DOCUMENT));

  it('applies a newer document', async () => {
    expect(await checkForUpdate()).toEqual({
      dataVersion: '2099-01-01.001',
      updateStatus: 'updated',
    });
  });

  it('ignores an older document', async () => {
    server.setDocument({ ...bundledDocument, dataVersion: '2020-01-01.001' });

    expectPreviousData(await checkForUpdate(), 'upToDate');
  });

  it.each([
    ['loginPage', 'invalid'],
    ['truncatedBody', 'invalid'],
    ['oversizedBody', 'tooLarge'],
    ['refused', 'unreachable'],
    ['droppedConnection', 'unreachable'],
  ])('keeps the previous data and reports %s as %s', async (failure, updateStatus) => {
    server.setFailure(failure);

    expectPreviousData(await checkForUpdate(), updateStatus);
  });

  it.each(['noResponse', 'stalledBody'])('times out on %s', async failure => {
    server.setFailure(failure);

    expectPreviousData(await checkForUpdate({ timeoutMs: SHORT_TIMEOUT_MS }), 'unreachable');
  });

  it('reports a wrong path as unreachable', async () => {
    const url = `${server.networkDataUrl}.old`;

    expectPreviousData(await checkForUpdate({ url }), 'unreachable');
  });
});

describe('vehicle positions over HTTP', () => {
  function waitForPosition() {
    const timing = { intervalMs: 5, maxIntervalMs: 20, timeoutMs: SHORT_TIMEOUT_MS };
    const feed = createHttpVehicleFeed(server.vehicleFeedUrl, clock, timing);
    return new Promise(resolve => {
      const unsubscribe = feed.subscribe(TRIP_ID, position => {
        unsubscribe();
        resolve(position);
      });
    });
  }

  it('receives the position of a train', async () => {
    expect(await waitForPosition()).toEqual({
      tripId: TRIP_ID,
      lineId: 'RED',
      lat: expect.closeTo(17.4965, 2),
      lon: expect.closeTo(78.373, 2),
      currentStationId: 'MYP',
      timestamp: 1_799_800_200_000,
    });
  });

  it('serves no record for an unknown trip', async () => {
    const response = await fetch(`${server.vehicleFeedUrl}?tripId=unknown`);

    expect(await response.json()).toEqual([]);
  });

  it.each([
    'refused',
    'loginPage',
    'noResponse',
    'stalledBody',
    'droppedConnection',
    'truncatedBody',
    'oversizedBody',
  ])('retries after %s', async failure => {
    const sendRequest = global.fetch;
    const failures = [failure];
    const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation((...parameters) => {
      server.setFailure(failures.pop() ?? null);
      return sendRequest(...parameters);
    });

    await waitForPosition();

    expect(fetchSpy.mock.calls.length).toBeGreaterThan(1);
  });
});
