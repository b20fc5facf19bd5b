import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Services } from './services/Services';
import { createStores, type Stores } from './stores/createStores';

/**
 * Registers the app with React Native. The stores are created here, outside React, because the
 * alert registers its background handlers and runs when no screen is mounted.
 */
export function registerApp(services: Services): Stores {
  const stores = createStores(services);

  function PhoneApp() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} stores={stores} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => PhoneApp);
  return stores;
}
