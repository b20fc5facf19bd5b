import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import storedTrips from '../../../test/fixtures/storage/savedTrips.v1.json';
import { pressControl, renderApp, restartApp } from '../../../test/renderApp';
import { removeStationByUpdate } from '../../../test/rideApp';

const WORK_ROW = 'Work, Kukatpally to HITEC City, next train at 09:02, ₹60';

function renderWithTrips(url, trips = storedTrips.data) {
  const storage = createFakeStorage({
    'manzil.savedTrips': JSON.stringify({ version: 1, data: trips }),
  });
  return renderApp({ url, storage });
}

async function typeLabel(label) {
  await pressControl('Save');
  fireEvent.changeText(screen.getByLabelText('Label (optional)'), label);
}

async function deleteTrip(title) {
  await pressControl(`Options for ${title}`);
  await pressControl('Delete');
}

describe('saving', () => {
  it('shows the trip on Home and in Saved trips after a restart (acceptance check 5)', async () => {
    const { services } = await renderApp({ url: 'manzil://trip/KUK/HTC' });
    await typeLabel('Work');
    await pressControl('Save trip');

    await restartApp(services);
    expect(screen.getByLabelText(WORK_ROW)).toBeOnTheScreen();

    await pressControl('See all');
    expect(screen.getByLabelText(WORK_ROW)).toBeOnTheScreen();
  });

  it('accepts 40 emoji', async () => {
    const { stores } = await renderApp({ url: 'manzil://trip/KUK/HTC' });

    await typeLabel('👩🏽‍💻'.repeat(40));
    await pressControl('Save trip');

    expect(stores.savedTrips.getState().value[0].label).toBe('👩🏽‍💻'.repeat(40));
  });

  it('refuses 41 characters and says why', async () => {
    await renderApp({ url: 'manzil://trip/KUK/HTC' });

    await typeLabel('x'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save trip' })).toBeDisabled();
  });

  it('says that an exact repeat is already saved', async () => {
    await renderWithTrips('manzil://trip/KUK/HTC');

    await typeLabel(' Work ');
    await pressControl('Save trip');

    expect(screen.getByText(/^This trip is already saved/)).toBeOnTheScreen();
  });

  it('shows a failed write until a retry succeeds', async () => {
    const { services } = await renderApp({ url: 'manzil://trip/KUK/HTC' });
    services.storage.failures.write = true;
    await typeLabel('Work');
    await pressControl('Save trip');
    expect(screen.getByText(/^Couldn’t save your latest change/)).toBeOnTheScreen();

    services.storage.failures.write = false;
    await pressControl('Try again');

    expect(screen.queryByText(/^Couldn’t save your latest change/)).toBeNull();
  });
});

describe('deleting', () => {
  it('restores the trip with Undo within 5 s (acceptance check 6)', async () => {
    await renderWithTrips('manzil://saved');
    await deleteTrip('Work');
    expect(screen.queryByLabelText(WORK_ROW)).toBeNull();

    act(() => jest.advanceTimersByTime(4900));
    await pressControl('Undo');

    expect(screen.getByLabelText(WORK_ROW)).toBeOnTheScreen();
  });

  it('withdraws Undo after 5 s', async () => {
    await renderWithTrips('manzil://saved');
    await deleteTrip('Work');

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('restores several quick deletions with one Undo', async () => {
    const { stores } = await renderWithTrips('manzil://saved');
    await deleteTrip('Work');
    await deleteTrip('Ameerpet → Nampally');

    await pressControl('Undo');

    expect(stores.savedTrips.getState().value).toEqual(storedTrips.data);
  });
});

it('leads from the empty state to the planner', async () => {
  await renderApp({ url: 'manzil://saved' });
  expect(screen.getByText('No saved trips yet')).toBeOnTheScreen();

  await pressControl('Plan a trip');

  expect(screen.getByRole('button', { name: 'Find route' })).toBeOnTheScreen();
});

it('shows three trips on Home', async () => {
  const trips = ['A', 'B', 'C', 'D'].map(label => ({ ...storedTrips.data[0], id: label, label }));

  await renderWithTrips(null, trips);

  expect(screen.getAllByLabelText(/Kukatpally to HITEC City/)).toHaveLength(3);
});

it('renames a trip', async () => {
  await renderWithTrips('manzil://saved');
  await pressControl('Options for Work');
  await pressControl('Rename');

  fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'ఆఫీస్');
  await pressControl('Save name');

  expect(screen.getByLabelText(/^ఆఫీస్, Kukatpally to HITEC City/)).toBeOnTheScreen();
});

it('plans the return trip', async () => {
  await renderWithTrips('manzil://saved');

  await pressControl('Options for Work');
  await pressControl('Plan the return trip');

  expect(screen.getByText('from HITEC City · leave now')).toBeOnTheScreen();
});

it('keeps a trip whose station an update removes, and says why it cannot be planned', async () => {
  const app = await renderWithTrips('manzil://saved');

  await removeStationByUpdate(app, 'HTC');

  expect(
    screen.getByLabelText(
      'Work, Kukatpally to HITEC City, HITEC City is no longer in the timetable',
    ),
  ).toBeOnTheScreen();
});
