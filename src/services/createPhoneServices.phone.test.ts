import '../../test/phone/nativeModules';
import '../../test/notifeeNativeModule';
import { createPhoneServices } from './createPhoneServices';

const EMPTY_CONFIG = { networkDataUrl: null, vehicleFeedUrl: null, feedbackEmail: null };

it('creates no HTTP client without an address', () => {
  expect(createPhoneServices(EMPTY_CONFIG)).toMatchObject({ networkData: null, vehicleFeed: null });
});

it('creates only the network data source from networkDataUrl', () => {
  const services = createPhoneServices({ ...EMPTY_CONFIG, networkDataUrl: 'https://example.test' });

  expect(services).toMatchObject({ networkData: expect.anything(), vehicleFeed: null });
});

it('creates only the vehicle feed from vehicleFeedUrl', () => {
  const services = createPhoneServices({ ...EMPTY_CONFIG, vehicleFeedUrl: 'https://example.test' });

  expect(services).toMatchObject({ networkData: null, vehicleFeed: expect.anything() });
});
