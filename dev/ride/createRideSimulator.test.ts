import { formatTime } from '../../src/i18n';
import { createStores } from '../../src/stores/createStores';
import { createTestServices } from '../../test/createTestServices';
import { parseClockTime, planJourney } from '../../test/fixtures/ride';
import { createOffsetClock } from './createOffsetClock';
import { createRideSimulator } from './createRideSimulator';

async function createSimulatedApp() {
  const clock = createOffsetClock(parseClockTime('09:01'));
  const services = createTestServices({ clock, position: null });
  const stores = createStores(services);
  await stores.loaded;
  const openUrl = jest.fn();
  const simulator = createRideSimulator({ ...services, stores, openUrl });
  return { ...services, stores, openUrl, simulator };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('runs the clock 30 times as fast', async () => {
  const { clock, simulator } = await createSimulatedApp();

  simulator.startRide(30);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(formatTime(clock.now())).toBe('09:11');
});

it('opens Live tracking for the trip on screen', async () => {
  const { openUrl, simulator } = await createSimulatedApp();

  simulator.startRide(1, { originId: 'KUK', destinationId: 'NAM' });

  expect(openUrl.mock.calls).toEqual([
    ['manzil://trip/KUK/NAM/live?departAt=1799811124000&routeIndex=0'],
  ]);
});

it('fires each notification of the active alert by location, then stops', async () => {
  const { notifications, stores, simulator } = await createSimulatedApp();
  await stores.alert.startAlert(planJourney('MYP', 'HTC', '09:01'), 1);

  simulator.startRide(30);
  await jest.advanceTimersByTimeAsync(100_000);

  expect(notifications.getShownNotifications().map(({ title }) => title)).toEqual([
    'Change trains soon',
    'Your stop is coming up',
  ]);
  expect(simulator.getState().speed).toBeNull();
});

it('refuses a journey that has ended', async () => {
  const { simulator } = await createSimulatedApp();
  const params = { originId: 'KUK', destinationId: 'NAM', departAt: parseClockTime('07:00') };

  expect(simulator.startRide(1, params)).toBe(false);
});
