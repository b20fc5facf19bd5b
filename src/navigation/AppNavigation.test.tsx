import { screen } from '@testing-library/react-native';
import { createFakeNotificationService } from '../../dev/fakes/createFakeNotificationService';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { pressControl, renderApp } from '../../test/renderApp';

const getHomeTitle = () => screen.getByText(/^Hyderabad Metro ·/);

it.each([
  ['an unknown station', 'manzil://trip/KUK/XYZ', 'Station not found'],
  ['the same station twice', 'manzil://trip/AME/AME', 'You’re already there'],
  ['an unknown path', 'manzil://tickets/7', 'Page not found'],
  ['an unknown search purpose', 'manzil://search/other', 'Page not found'],
])('explains a link with %s', async (_case, url, expectedTitle) => {
  await renderApp({ url });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('goes back to Home from a link', async () => {
  await renderApp({ url: 'manzil://trip/KUK/XYZ' });

  await pressControl('Back');

  expect(getHomeTitle()).toBeOnTheScreen();
});

it.each(['departAt=soon', 'departAt=99999999999999999', 'routeIndex=-1', 'leaveAt='])(
  'ignores the malformed parameter %s',
  async query => {
    await renderApp({ url: `manzil://trip/KUK/HTC?${query}` });

    expect(screen.getByText('from Kukatpally · leave now')).toBeOnTheScreen();
  },
);

it('opens the link of the notification that launched the app', async () => {
  const notifications = createFakeNotificationService(createFakeClock(0), {
    initialUrl: 'manzil://about',
  });

  await renderApp({ notifications });

  expect(screen.getByText('Advantages')).toBeOnTheScreen();
});

it.each(['', 'lines', 'stations/AME'])('shows the ad slot at /%s', async path => {
  await renderApp({ url: `manzil://${path}` });

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

it.each(['map', 'trip/KUK/HTC/live'])('shows no ad at /%s', async path => {
  await renderApp({ url: `manzil://${path}` });

  expect(screen.queryByText('Ad')).toBeNull();
});

describe('when a screen throws', () => {
  function FailingMapView() {
    throw new Error('FailingMapView failed to render');
  }

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('shows the recovery screen in the rider’s language', async () => {
    await renderApp({
      url: 'manzil://trip/KUK/HTC',
      MapView: FailingMapView,
      settings: { uiLanguage: 'te' },
    });

    expect(screen.getByText('ఏదో పొరపాటు జరిగింది')).toBeOnTheScreen();
  });

  it('recovers at Home, not at the link that failed', async () => {
    await renderApp({ url: 'manzil://trip/KUK/HTC', MapView: FailingMapView });

    await pressControl('Go to Home');

    expect(getHomeTitle()).toBeOnTheScreen();
  });
});
