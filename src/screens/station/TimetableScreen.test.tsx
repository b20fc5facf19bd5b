import { act, screen } from '@testing-library/react-native';
import { network } from '../../../test/fixtures/network';
import { pressControl, renderApp } from '../../../test/renderApp';
import { buildNetwork } from '../../domain';

const KUKATPALLY_URL = 'manzil://stations/KUK/timetable';
const SUNDAY_FIRST_HOUR = '06:06; 06:18; 06:28; 06:38; 06:48; 06:58';

function editServices(stores, changesByServiceId) {
  const services = network.document.services.map(service => ({
    ...service,
    ...changesByServiceId[service.id],
  }));
  act(() => stores.network.setState({ network: buildNetwork({ ...network.document, services }) }));
}

it("opens on today's day type", async () => {
  await renderApp({ url: KUKATPALLY_URL, now: '2027-01-16T09:01' });

  expect(screen.getByRole('radio', { name: 'Saturday' })).toBeChecked();
});

it('keeps Friday’s timetable until 03:00 on Saturday', async () => {
  await renderApp({ url: KUKATPALLY_URL, now: '2027-01-16T00:30' });

  expect(screen.getByRole('radio', { name: 'Mon – Fri' })).toBeChecked();
});

it('marks the next train', async () => {
  await renderApp({ url: KUKATPALLY_URL });

  expect(screen.getByLabelText(/^09:02, Next train; 09:06; 09:10; /)).toBeOnTheScreen();
});

it('moves the mark when the train has left', async () => {
  const { services } = await renderApp({ url: KUKATPALLY_URL });

  act(() => services.clock.advanceTime(2 * 60_000));

  expect(screen.getByText('Next train at 09:06')).toBeOnTheScreen();
});

it("lists another day's trains without a next train", async () => {
  await renderApp({ url: KUKATPALLY_URL });

  await pressControl('Sunday', 'radio');

  expect(screen.getByLabelText(SUNDAY_FIRST_HOUR)).toBeOnTheScreen();
  expect(screen.queryByText(/Next train/)).toBeNull();
});

it('switches direction', async () => {
  await renderApp({ url: KUKATPALLY_URL });

  await pressControl('To Miyapur', 'radio');

  expect(screen.getByText('Next train at 09:03')).toBeOnTheScreen();
});

it('marks a short turn and explains the mark', async () => {
  await renderApp({ url: 'manzil://stations/AME/timetable', now: '2027-01-13T12:00' });

  await pressControl('Blue Line', 'radio');

  expect(screen.getByText('19a')).toBeOnTheScreen();
  expect(screen.getAllByText('a · Ends at HITEC City')[0]).toBeOnTheScreen();
  expect(screen.getByLabelText(/12:19, Ends at HITEC City; 12:23/)).toBeOnTheScreen();
});

it('names the only direction from a terminus', async () => {
  await renderApp({ url: 'manzil://stations/MYP/timetable' });

  expect(screen.getByRole('heading', { name: 'To L. B. Nagar' })).toBeOnTheScreen();
});

it('shows the trains that really run on a holiday as "Today"', async () => {
  const { stores } = await renderApp({ url: KUKATPALLY_URL, now: '2027-01-13T05:00' });

  editServices(stores, {
    WK: { removedDates: ['2027-01-13'] },
    SU: { addedDates: ['2027-01-13'] },
  });

  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  expect(screen.getByLabelText(/^06:06, Next train; 06:18; 06:28; /)).toBeOnTheScreen();
});

it('says that a day has no trains', async () => {
  const { stores } = await renderApp({ url: KUKATPALLY_URL });

  editServices(stores, { WK: { removedDates: ['2027-01-13'] } });

  expect(screen.getByText('No trains')).toBeOnTheScreen();
});

it('lists weekdays that are not consecutive one by one', async () => {
  const { stores } = await renderApp({ url: KUKATPALLY_URL });

  editServices(stores, { WK: { weekdays: [1, 3, 4, 5] }, SU: { weekdays: [2, 0] } });

  expect(screen.getByRole('radio', { name: 'Tue, Sun' })).toBeOnTheScreen();
});

it.each([
  ['NOWHERE', 'Station not found'],
  ['CHARMINAR', 'Station not yet open'],
])('answers the station ID %s with "%s"', async (stationId, title) => {
  await renderApp({ url: `manzil://stations/${stationId}/timetable` });

  expect(screen.getByText(title)).toBeOnTheScreen();
});
