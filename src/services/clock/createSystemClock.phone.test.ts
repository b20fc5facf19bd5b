import { setAppState } from '../../../test/phone/appState';
import { createSystemClock } from './createSystemClock';

const listener = jest.fn();
let unsubscribe = () => {};

beforeEach(() => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  listener.mockClear();
  setAppState('active');
});

afterEach(() => unsubscribe());

it('returns the system time', () => {
  expect(createSystemClock().now()).toBe(1_800_000_000_000);
});

it('ticks once a second', () => {
  unsubscribe = createSystemClock().subscribe(listener);

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});

it('shares one timer between listeners', () => {
  const clock = createSystemClock();
  unsubscribe = clock.subscribe(listener);
  const unsubscribeSecond = clock.subscribe(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
  unsubscribeSecond();
});

it('stops its timer with the last listener', () => {
  createSystemClock().subscribe(listener)();

  expect(jest.getTimerCount()).toBe(0);
});

it('stops its timer in the background', () => {
  unsubscribe = createSystemClock().subscribe(listener);

  setAppState('background');

  expect(jest.getTimerCount()).toBe(0);
});

it('starts no timer when the app launches in the background', () => {
  setAppState('background');

  unsubscribe = createSystemClock().subscribe(listener);

  expect(jest.getTimerCount()).toBe(0);
});

it('ticks at once on return to the foreground', () => {
  unsubscribe = createSystemClock().subscribe(listener);
  setAppState('background');

  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps one timer across a system dialog', () => {
  unsubscribe = createSystemClock().subscribe(listener);

  setAppState('inactive');
  setAppState('active');

  expect(jest.getTimerCount()).toBe(1);
});
