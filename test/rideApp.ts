import { act } from '@testing-library/react-native';
import { bundledDocument } from '../src/data/bundledNetwork';
import { removeStation } from './fixtures/networkEdits';
import { getScheduledFix, parseClockTime, planJourney } from './fixtures/ride';
import { flushPromises } from './renderApp';

/** The 09:02 from Kukatpally. It changes at Ameerpet (09:14, 09:20) and ends at HITEC City, 09:37. */
const JOURNEY = planJourney('KUK', 'HTC', '09:01');

export const TRACKING_URL = `manzil://trip/KUK/HTC/live?departAt=${JOURNEY.departAt}`;
export const ALERT_URL = `manzil://trip/KUK/HTC/alert?departAt=${JOURNEY.departAt}`;

export async function setClockTime({ clock }, clockTime) {
  act(() => clock.setTime(parseClockTime(clockTime)));
  await flushPromises();
}

/** Moves the clock to `clockTime`, with a location fix on `JOURNEY` at least every 30 s. */
export async function rideUntil({ clock, location }, clockTime) {
  const endAt = parseClockTime(clockTime);
  while (clock.now() < endAt) {
    act(() => {
      clock.setTime(Math.min(clock.now() + 30_000, endAt));
      location.emitFix(getScheduledFix(JOURNEY, clock.now()));
    });
    await flushPromises();
  }
}

/** Applies a data update that no longer has the station. */
export async function removeStationByUpdate({ services, stores }, stationId) {
  const document = removeStation(bundledDocument, stationId);
  services.networkData.setDocument({ ...document, dataVersion: '2027-01-01.001' });
  await act(stores.network.checkForUpdate);
  await flushPromises();
}

export async function startJourneyAlert(stores, journey = JOURNEY) {
  await act(() => stores.alert.startAlert(journey, 1));
}
