import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

const AMEERPET_URL = 'manzil://stations/AME';

function getLabels(pattern, options = {}) {
  return screen.getAllByLabelText(pattern, options).map(row => row.props['aria-label']);
}

describe('departures', () => {
  it('reads each of the next 6 as one item, with the minutes in full', async () => {
    await renderApp({ url: AMEERPET_URL });

    expect(getLabels(/Platform/)).toEqual([
      'Red Line, To Miyapur, Platform 2, Now',
      'Red Line, To L. B. Nagar, Platform 1, Now',
      'Blue Line, To Mettuguda, Ends before Nagole, Platform 4, 1 minute',
      'Blue Line, To Raidurg, Platform 3, 2 minutes',
      'Blue Line, To Raidurg, Platform 3, 3 minutes',
      'Blue Line, To Nagole, Platform 4, 4 minutes',
    ]);
  });

  it('drops trains as they leave', async () => {
    const { services } = await renderApp({ url: AMEERPET_URL });

    act(() => services.clock.advanceTime(2 * 60_000));

    expect(getLabels(/Platform/)[0]).toBe('Blue Line, To Raidurg, Platform 3, Now');
  });

  it('gives the first train after the last one has left (acceptance check 7)', async () => {
    await renderApp({ url: AMEERPET_URL, now: '2027-01-13T23:40' });

    expect(screen.getByText('No more trains today – first train at 06:00')).toBeOnTheScreen();
  });

  it('names a direction that has ended while the other still runs', async () => {
    await renderApp({ url: 'manzil://stations/KUK', now: '2027-01-13T23:20' });

    expect(getLabels(/No more trains/)).toEqual([
      'Red Line, To L. B. Nagar, No more trains today – first train at 06:01',
    ]);
  });

  it("gives today's first and last train in each direction", async () => {
    await renderApp({ url: AMEERPET_URL });

    expect(getLabels(/last train/)).toEqual([
      'Red Line, To L. B. Nagar, first train 06:08, last train 23:18',
      'Red Line, To Miyapur, first train 06:00, last train 23:29',
      'Blue Line, To Raidurg, first train 06:07, last train 23:28',
      'Blue Line, To Nagole, first train 06:00, last train 23:20',
    ]);
  });

  it('stops ticking while another screen covers it', async () => {
    const { services } = await renderApp({ url: AMEERPET_URL });
    await pressControl('Timetable');

    act(() => services.clock.advanceTime(2 * 60_000));

    expect(getLabels(/Platform 4/, { includeHiddenElements: true })).toContain(
      'Blue Line, To Mettuguda, Ends before Nagole, Platform 4, 1 minute',
    );
  });
});

describe('surroundings', () => {
  it('shows an area with its distance', async () => {
    await renderApp({ url: AMEERPET_URL });

    expect(screen.getByLabelText('Yellareddyguda, 0.44 km')).toBeOnTheScreen();
  });

  it('shows a landmark with its distance', async () => {
    await renderApp({ url: AMEERPET_URL });

    expect(screen.getByLabelText('Saradhi Studios, 0.26 km')).toBeOnTheScreen();
  });

  it('shows a bus stop with its main routes', async () => {
    await renderApp({ url: AMEERPET_URL });

    expect(screen.getByLabelText(/^Maitrivanam, 0.07 km, buses 10H, 218C, /)).toBeOnTheScreen();
  });

  it('shows the rail connection', async () => {
    await renderApp({ url: 'manzil://stations/BEG' });

    expect(
      screen.getByLabelText('Begumpet railway station, MMTS and main-line trains, 0.17 km'),
    ).toBeOnTheScreen();
  });

  it('follows the skywalk to the other station, and Back returns', async () => {
    await renderApp({ url: 'manzil://stations/PRG' });

    await pressControl(/Skywalk to JBS Parade Ground/);
    expect(screen.getByRole('heading', { name: 'JBS Parade Ground' })).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Parade Ground' })).toBeOnTheScreen();
  });
});

it('puts the name in the chosen script first and the others below it', async () => {
  await renderApp({ url: AMEERPET_URL, settings: { stationScript: 'hi' } });

  expect(screen.getByRole('heading', { name: 'अमीरपेट' })).toBeOnTheScreen();
  expect(screen.getByText(/Ameerpet · అమీర్‌పేట్.*امیر پیٹ/)).toBeOnTheScreen();
});

it.each(['Facilities – coming soon', 'Enquiry contacts – coming soon', 'Ad'])(
  'shows "%s"',
  async text => {
    await renderApp({ url: AMEERPET_URL });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it.each([
  ['Set as origin', 'From, Ameerpet'],
  ['Set as destination', 'To, Ameerpet'],
])('"%s" opens the planner with "%s"', async (buttonName, fieldLabel) => {
  await renderApp({ url: AMEERPET_URL });

  await pressControl(buttonName);

  expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();
});

describe('a station that is not open', () => {
  const url = 'manzil://stations/CHARMINAR';

  it('shows its phase, status and corridor', async () => {
    await renderApp({ url });

    expect(screen.getByText('Station not yet open')).toBeOnTheScreen();
    expect(screen.getByText('Phase 2')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('MGBS – Chandrayangutta, 7.5 km, Under construction'),
    ).toBeOnTheScreen();
  });

  it('offers no trip', async () => {
    await renderApp({ url });

    expect(screen.queryByText(/^Set as/)).toBeNull();
  });

  it('leads to Phases', async () => {
    await renderApp({ url });

    await pressControl('See all phases');

    expect(screen.getByLabelText('63.1 km open')).toBeOnTheScreen();
  });
});

it('says that an unknown station is not found', async () => {
  await renderApp({ url: 'manzil://stations/NOWHERE' });

  expect(screen.getByText('Station not found')).toBeOnTheScreen();
});
