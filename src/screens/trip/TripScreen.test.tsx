import { act, screen } from '@testing-library/react-native';
import { parseInstant } from '../../../test/fixtures/network';
import { pressControl, renderApp } from '../../../test/renderApp';

const KUKATPALLY_TO_HITEC_CITY = 'manzil://trip/KUK/HTC';

const getSelectedJourney = () => screen.getByRole('radio', { checked: true });

describe('on one line, 5 stations apart (acceptance check 3)', () => {
  beforeEach(() => renderApp({ url: 'manzil://trip/MYP/MSP' }));

  it('lists the 4 intermediate stations', async () => {
    await pressControl('4 stations in between');

    for (const name of ['JNTU College', 'KPHB Colony', 'Kukatpally', 'Balanagar']) {
      expect(screen.getByText(name)).toBeOnTheScreen();
    }
  });

  it('shows no change of train', () => {
    expect(screen.queryByText(/^Change to/)).toBeNull();
  });

  it('charges the slab for the distance', () => {
    expect(screen.getByLabelText('fare, ₹40')).toBeOnTheScreen();
  });
});

describe('across two lines (acceptance check 4)', () => {
  beforeEach(() => renderApp({ url: KUKATPALLY_TO_HITEC_CITY }));

  it('shows the fare, the distance and the arrival', () => {
    expect(screen.getByLabelText('fare, ₹60')).toBeOnTheScreen();
    expect(screen.getByLabelText('distance, 15.1 km')).toBeOnTheScreen();
    expect(getSelectedJourney()).toHaveAccessibleName('Leave at 09:02, arrive at 09:37');
  });

  it('shows the change with its minutes and connecting train', () => {
    expect(screen.getByText('Change to the Blue Line')).toBeOnTheScreen();
    expect(screen.getByText('3 min to Platform 3 · next train 09:20')).toBeOnTheScreen();
  });

  it('includes the change in the typical time', async () => {
    await pressControl(/^typical time/);

    expect(screen.getByLabelText('Fare and time')).toHaveTextContent(
      /Typical time34 minOn the train28 minChanging and walking3 minAverage wait3 min/,
    );
  });
});

describe('as trains leave', () => {
  it('moves on to the next journey', async () => {
    const { services } = await renderApp({ url: KUKATPALLY_TO_HITEC_CITY });

    act(() => services.clock.advanceTime(2 * 60_000));

    expect(getSelectedJourney()).toHaveAccessibleName('Leave at 09:06, arrive at 09:39');
  });

  it('keeps the journey that the rider picked', async () => {
    const { services } = await renderApp({ url: KUKATPALLY_TO_HITEC_CITY });
    await pressControl('Leave at 09:06, arrive at 09:39', 'radio');

    act(() => services.clock.advanceTime(8 * 60_000));

    expect(screen.getByText('This train left at 09:06')).toBeOnTheScreen();
  });

  it('keeps the journey that the rider tracked', async () => {
    const { services } = await renderApp({ url: KUKATPALLY_TO_HITEC_CITY });
    await pressControl('Track train');
    act(() => services.clock.advanceTime(9 * 60_000));

    await pressControl('Back');

    expect(getSelectedJourney()).toHaveAccessibleName('Leave at 09:02, arrive at 09:37');
  });

  it('offers the train that has just left', async () => {
    await renderApp({ url: KUKATPALLY_TO_HITEC_CITY, now: '2027-01-13T09:03' });

    await pressControl('On the 09:02 train?');

    expect(getSelectedJourney()).toHaveAccessibleName('Leave at 09:02, arrive at 09:37');
  });

  it('returns from a departed journey to the next trains', async () => {
    await renderApp({
      url: `${KUKATPALLY_TO_HITEC_CITY}?departAt=2027-01-13T09:02:04+05:30`,
      now: '2027-01-13T09:03',
    });

    await pressControl('Show the next trains');

    expect(getSelectedJourney()).toHaveAccessibleName('Leave at 09:06, arrive at 09:39');
  });
});

describe('late at night', () => {
  it('names the last connection from 21:00', async () => {
    await renderApp({ url: 'manzil://trip/RDG/LBN', now: '2027-01-13T21:00' });

    expect(screen.getByText('The last connection leaves at 22:53')).toBeOnTheScreen();
  });

  it('names the last connection and the next first one when none is left', async () => {
    await renderApp({ url: 'manzil://trip/RDG/LBN', now: '2027-01-13T22:55' });

    expect(screen.getByText('No connection tonight')).toBeOnTheScreen();
    expect(
      screen.getByText('The last one is the 22:53. First connection: Tomorrow at 06:00.'),
    ).toBeOnTheScreen();
  });
});

it('switches to the other route round the loop', async () => {
  await renderApp({ url: 'manzil://trip/PAR/MKL', now: '2027-01-13T09:00' });
  expect(screen.getByText(/^Arrive \d+ min earlier via Ameerpet$/)).toBeOnTheScreen();

  await pressControl('Show this route');

  expect(getSelectedJourney()).toHaveAccessibleName(/arrive at 09:36$/);
});

it('names the requested day when the journey is on the next', async () => {
  await renderApp({
    url: `${KUKATPALLY_TO_HITEC_CITY}?leaveAt=${parseInstant('2027-01-15T23:30')}`,
  });

  expect(screen.getByText('from Kukatpally · Friday · leave at 23:30')).toBeOnTheScreen();
});

it('says that no train arrives in time', async () => {
  await renderApp({
    url: `${KUKATPALLY_TO_HITEC_CITY}?arriveBy=${parseInstant('2027-01-13T09:15')}`,
  });

  expect(screen.getByText('No train gets you there by 09:15')).toBeOnTheScreen();
});

it('shows the operator’s price where it differs', async () => {
  await renderApp({ url: 'manzil://trip/BTN/ESI' });

  expect(screen.getByText('The operator lists ₹18 for this trip')).toBeOnTheScreen();
});

it('offers no alert or tracking for a walk alone', async () => {
  await renderApp({ url: 'manzil://trip/PRG/JBS' });

  expect(screen.getByText('Walk to JBS Parade Ground')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Set arrival alert|Track train/ })).toBeNull();
});

it('shares the journey as text with a link that pins it', async () => {
  const { services } = await renderApp({ url: KUKATPALLY_TO_HITEC_CITY });

  await pressControl('Share trip');

  expect(services.device.calls.sharedTexts[0].split('\n')).toEqual([
    'Kukatpally to HITEC City by Hyderabad Metro',
    '13 January 2027: leave at 09:02, arrive at 09:37',
    '₹60 · 15.1 km · Change at Ameerpet',
    'manzil://trip/KUK/HTC?departAt=1799811124000&routeIndex=0',
  ]);
});
