import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { App } from '../src/App';
import { createStores } from '../src/stores/createStores';
import { createTestServices } from './createTestServices';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, bottom: 24, left: 0, right: 0 },
};

/** Waits until the promises that the app has started, such as storage reads, have settled. */
export async function flushPromises() {
  await act(() => new Promise(resolve => jest.requireActual('timers').setImmediate(resolve)));
}

/**
 * Launches the whole app on fakes. `url` is the launch link and `settings` are stored first.
 * The other options are those of `createTestServices`.
 */
export async function renderApp({ url = null, settings = undefined, ...serviceOptions } = {}) {
  // Animations and toasts then advance only when a test, or a `findBy` query, advances them.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const services = createTestServices(serviceOptions);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const stores = createStores(services);
  if (settings) {
    await stores.settings.changeSettings(settings);
  }
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} stores={stores} />
    </SafeAreaProvider>,
  );
  await flushPromises();
  await flushPromises();
  return { services, stores };
}

/** Ends the app and launches it again on the same storage, at the same time. */
export async function restartApp(services, options = {}) {
  screen.unmount();
  const now = services.clock.now();
  return renderApp({ storage: services.storage, clock: createFakeClock(now), ...options });
}

/** Presses the control with this role and accessible name, and waits for what it starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}
