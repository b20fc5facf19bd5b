import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeAdProvider } from '../../../dev/fakes/createFakeAdProvider';
import { createFakeDeviceService } from '../../../dev/fakes/createFakeDeviceService';
import { createFakeNetworkDataSource } from '../../../dev/fakes/createFakeNetworkDataSource';
import { parseInstant } from '../../../test/fixtures/network';
import { flushPromises, renderApp } from '../../../test/renderApp';
import { bundledDocument } from '../../data/bundledNetwork';
import { createSponsorAdProvider } from '../../services/ads/createSponsorAdProvider';

const BANNER = {
  id: 'tea',
  sponsorName: 'Tea Stall',
  text: 'Chai at exit A',
  url: 'https://tea.example/offer?from=metro',
  expiresOn: '2027-01-13',
};

function renderSponsors(sponsorBanners, options = {}) {
  const networkData = createFakeNetworkDataSource();
  networkData.setDocument({ ...bundledDocument, dataVersion: '2099-01-01.001', sponsorBanners });
  const ads = createSponsorAdProvider();
  return renderApp({ now: '2027-01-13T09:01', ads, networkData, ...options });
}

function getBanner() {
  return screen.getByRole('link', { name: 'Advertisement from Tea Stall: Chai at exit A' });
}

afterEach(() => jest.restoreAllMocks());

it('shows no ad with the bundled data', async () => {
  await renderApp({ ads: createSponsorAdProvider() });

  expect(screen.queryByText(/^Ad · /)).toBeNull();
});

it("opens the sponsor's link", async () => {
  const { services } = await renderSponsors([BANNER]);

  fireEvent.press(getBanner());

  expect(services.device.calls.openedUrls).toEqual(['https://tea.example/offer?from=metro']);
});

it('says so when the link cannot be opened', async () => {
  await renderSponsors([BANNER], { device: createFakeDeviceService({ canOpenUrls: false }) });

  fireEvent.press(getBanner());
  await flushPromises();

  expect(screen.getByText('Couldn’t open the link.')).toBeOnTheScreen();
});

it('skips an expired banner', async () => {
  const expiredBanner = { ...BANNER, id: 'old', sponsorName: 'Old', expiresOn: '2027-01-12' };

  await renderSponsors([expiredBanner, BANNER]);

  expect(getBanner()).toBeOnTheScreen();
});

it('collapses when the last service day of the banner ends', async () => {
  const { services } = await renderSponsors([BANNER], { now: '2027-01-14T02:59' });
  expect(screen.getByText('Ad · Tea Stall')).toBeOnTheScreen();

  act(() => services.clock.setTime(parseInstant('2027-01-14T03:00')));

  expect(screen.queryByText(/^Ad · /)).toBeNull();
});

it('refuses a document whose banner link is not HTTPS', async () => {
  const { stores } = await renderSponsors([{ ...BANNER, url: 'http://tea.example' }]);

  expect(stores.network.getState().updateStatus).toBe('invalid');
});

it('keeps the screen working when the provider fails', async () => {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({ ads: createFakeAdProvider('failing') });

  expect(screen.getByRole('button', { name: 'Plan trip' })).toBeOnTheScreen();
});
