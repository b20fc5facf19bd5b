import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeDeviceService } from '../../../dev/fakes/createFakeDeviceService';
import { planJourney } from '../../../test/fixtures/ride';
import { flushPromises, pressControl, renderApp, restartApp } from '../../../test/renderApp';
import { bundledDocument } from '../../data/bundledNetwork';

const url = 'manzil://settings';

async function selectOption(groupLabel, name) {
  fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
  await flushPromises();
}

/** Launches the app as the phone would after the restart that the app asked for. */
function completeRestart(services) {
  const isRightToLeft = services.device.calls.isRightToLeftAtNextLaunch;
  return restartApp(services, { device: createFakeDeviceService({ isRightToLeft }) });
}

describe('language', () => {
  it('switches to Telugu without a restart', async () => {
    const { services } = await renderApp({ url });

    await selectOption('App language', 'తెలుగు');

    expect(screen.getByRole('heading', { name: 'సెట్టింగ్స్' })).toBeOnTheScreen();
    expect(services.device.calls.restartCount).toBe(0);
  });

  it('restarts mirrored into Settings for Urdu (acceptance check 11)', async () => {
    const { services } = await renderApp({ url });
    await selectOption('App language', 'اردو');
    expect(services.device.calls).toMatchObject({
      isRightToLeftAtNextLaunch: true,
      restartCount: 1,
    });

    await completeRestart(services);

    expect(screen.getByRole('heading', { name: 'سیٹنگز' })).toBeOnTheScreen();
  });

  it('keeps an armed alert through English, Urdu and English', async () => {
    const english = await renderApp({ url });
    await act(() => english.stores.alert.startAlert(planJourney('KUK', 'HTC', '09:01'), 1));
    await selectOption('App language', 'اردو');
    const urdu = await completeRestart(english.services);
    await selectOption('ایپ کی زبان', 'English');

    const { services } = await completeRestart(urdu.services);

    expect(services.device.isRightToLeft()).toBe(false);
    expect(screen.getByText('Alert on for HITEC City')).toBeOnTheScreen();
  });
});

it('applies the station script to other screens', async () => {
  await renderApp({ url });

  await selectOption('Station names', 'हिन्दी');
  await pressControl('Back');

  expect(screen.getByText('कुकटपल्ली')).toBeOnTheScreen();
});

describe('timetable', () => {
  it('shows the new date after an update', async () => {
    const { services } = await renderApp({ url });
    services.networkData.setDocument({ ...bundledDocument, dataVersion: '2027-01-01.001' });

    await pressControl('Check for updates');

    expect(screen.getByText('From 1 January 2027')).toBeOnTheScreen();
  });

  it('says which timetable stays after an invalid download', async () => {
    const { services } = await renderApp({ url });
    services.networkData.setDocument({ dataVersion: '2027-01-01.001' });

    await pressControl('Check for updates');

    expect(
      screen.getByText(/^Couldn’t update the timetable.*from 5 October 2026.$/),
    ).toBeOnTheScreen();
  });

  it('offers no check without an update address', async () => {
    await renderApp({ url, networkData: null });

    expect(screen.queryByText('Check for updates')).toBeNull();
  });
});

describe('feedback', () => {
  it.each([
    ['feedback@manzil.example', 'mailto:feedback@manzil.example?subject=Manzil%201.0.0%20feedback'],
    [null, 'mailto:?subject=Manzil%201.0.0%20feedback'],
  ])(
    'opens the composer with the app version for the address %s',
    async (feedbackEmail, expectedUrl) => {
      const { services } = await renderApp({ url, feedbackEmail });

      await pressControl(/Send feedback/);

      expect(services.device.calls.openedUrls).toEqual([expectedUrl]);
    },
  );

  it('shows the address when there is no mail app', async () => {
    await renderApp({ url, device: createFakeDeviceService({ canOpenUrls: false }) });

    await pressControl(/Send feedback/);

    expect(screen.getByText('feedback@manzil.example')).toBeOnTheScreen();
  });
});

it('credits the operator’s data', async () => {
  await renderApp({ url });

  expect(screen.getByText(/Contains data provided by Hyderabad Metro Rail Ltd/)).toBeOnTheScreen();
});
