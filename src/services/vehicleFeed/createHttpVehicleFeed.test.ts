import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createHttpVehicleFeed } from './createHttpVehicleFeed';

const URL = 'https://operator.example/positions';
const NOW = 1_800_000_000_000;
const POSITION = {
  tripId: 'trip-1',
  lineId: 'RED',
  lat: 17.4357,
  lon: 78.4446,
  currentStationId: 'AME',
  timestamp: NOW - 10_000,
};
const NEWER_POSITION = { ...POSITION, timestamp: NOW };

let fetchMock;

function mockRecords(records) {
  fetchMock.mockImplementation(async () => ({
    ok: true,
    headers: new Headers(),
    text: async () => JSON.stringify(records),
  }));
}

function createFeed(url = URL) {
  return createHttpVehicleFeed(url, createFakeClock(NOW));
}

async function subscribeAndPoll(feed = createFeed(), tripId = 'trip-1') {
  const positions = [];
  const unsubscribe = feed.subscribe(tripId, position => positions.push(position));
  await jest.advanceTimersByTimeAsync(0);
  return { positions, unsubscribe };
}

/** Returns the seconds, counted from now, at which the feed sends a request. */
async function recordRequestSeconds(durationSec) {
  const requestSeconds = [];
  for (let second = 1; second <= durationSec; second++) {
    const requestCount = fetchMock.mock.calls.length;
    await jest.advanceTimersByTimeAsync(1000);
    if (fetchMock.mock.calls.length > requestCount) {
      requestSeconds.push(second);
    }
  }
  return requestSeconds;
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest.spyOn(global, 'fetch');
  mockRecords([POSITION]);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('records', () => {
  it('emits only the newest record of a response', async () => {
    mockRecords([POSITION, NEWER_POSITION, POSITION]);

    expect((await subscribeAndPoll()).positions).toEqual([NEWER_POSITION]);
  });

  it.each([
    ['null', null],
    ['a record without coordinates', { ...NEWER_POSITION, lat: undefined }],
    ['a latitude out of range', { ...NEWER_POSITION, lat: 91 }],
    ['a timestamp as text', { ...NEWER_POSITION, timestamp: String(NOW) }],
    ['a record from the future', { ...POSITION, timestamp: NOW + 5001 }],
    ["another train's record", { ...NEWER_POSITION, tripId: 'trip-2' }],
  ])('drops %s and keeps the valid record beside it', async (_name, record) => {
    mockRecords([record, POSITION]);

    expect((await subscribeAndPoll()).positions).toEqual([POSITION]);
  });

  it("accepts a record from a clock that is 5 s ahead of the phone's", async () => {
    mockRecords([{ ...POSITION, timestamp: NOW + 5000 }]);

    expect((await subscribeAndPoll()).positions).toHaveLength(1);
  });

  it('drops a record that is older than the last one', async () => {
    mockRecords([NEWER_POSITION]);
    const { positions } = await subscribeAndPoll();

    mockRecords([POSITION]);
    await jest.advanceTimersByTimeAsync(5000);

    expect(positions).toEqual([NEWER_POSITION]);
  });

  it('emits a repeated record once', async () => {
    const { positions } = await subscribeAndPoll();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(positions).toEqual([POSITION]);
  });

  it('gives a later listener the cached record while the server is down', async () => {
    const feed = createFeed();
    (await subscribeAndPoll(feed)).unsubscribe();
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    expect((await subscribeAndPoll(feed)).positions).toEqual([POSITION]);
  });

  it("does not give one train's cached record to the listener of another", async () => {
    const feed = createFeed();
    await subscribeAndPoll(feed);

    expect((await subscribeAndPoll(feed, 'trip-2')).positions).toEqual([]);
  });
});

describe('requests', () => {
  it('encodes the trip ID', async () => {
    await subscribeAndPoll(createFeed(), 'a&b=c #/+');

    expect(fetchMock.mock.calls[0][0]).toBe(`${URL}?tripId=a%26b%3Dc%20%23%2F%2B`);
  });

  it('keeps the query of the configured URL', async () => {
    await subscribeAndPoll(createFeed(`${URL}?format=json`));

    expect(fetchMock.mock.calls[0][0]).toBe(`${URL}?format=json&tripId=trip-1`);
  });

  it('polls every 5 s', async () => {
    await subscribeAndPoll();

    expect(await recordRequestSeconds(16)).toEqual([5, 10, 15]);
  });

  it('polls once for two listeners of one train', async () => {
    const feed = createFeed();
    await subscribeAndPoll(feed);
    await subscribeAndPoll(feed);

    await jest.advanceTimersByTimeAsync(5000);

    expect(fetchMock).toHaveBeenCalledTimes(2);
  });

  it('doubles the interval after each failure, up to a minute', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    await subscribeAndPoll();

    expect(await recordRequestSeconds(190)).toEqual([10, 30, 70, 130, 190]);
  });

  it('returns to 5 s after a success', async () => {
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    await subscribeAndPoll();

    expect(await recordRequestSeconds(20)).toEqual([10, 15, 20]);
  });

  it('aborts a request after 10 s and then backs off', async () => {
    fetchMock.mockImplementationOnce(
      (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
    );
    await subscribeAndPoll();

    expect(await recordRequestSeconds(20)).toEqual([20]);
  });

  it('stops when the last listener unsubscribes', async () => {
    (await subscribeAndPoll()).unsubscribe();

    expect(await recordRequestSeconds(20)).toEqual([]);
  });

  it('stops when the listener unsubscribes during a request', async () => {
    createFeed().subscribe('trip-1', jest.fn())();

    expect(await recordRequestSeconds(20)).toEqual([]);
  });

  it('stops when the listener unsubscribes on receiving a position', async () => {
    const unsubscribe = createFeed().subscribe('trip-1', () => unsubscribe());

    expect(await recordRequestSeconds(20)).toEqual([]);
  });
});
