import { NativeModules } from 'react-native';

function createSubscription() {
  return { remove: jest.fn() };
}

/**
 * Stubs of the native modules that MapLibre requires at import. Import this file before the
 * library; its real components then render once the map's view has received a `layout` event.
 */
export const mapLibreNativeModules = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {
    start: jest.fn(),
    stop: jest.fn(),
    setMinDisplacement: jest.fn(),
    getCurrentPosition: jest.fn(),
    requestPermissions: jest.fn(),
    onUpdate: jest.fn(createSubscription),
  },
  MLRNLogModule: { setLogLevel: jest.fn(), onLog: jest.fn(createSubscription) },
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, mapLibreNativeModules);
