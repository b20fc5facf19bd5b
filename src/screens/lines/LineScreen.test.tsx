import { act, screen } from '@testing-library/react-native';
import { network } from '../../../test/fixtures/network';
import { pressControl, renderApp } from '../../../test/renderApp';
import { buildNetwork } from '../../domain';

const RED_URL = 'manzil://lines/RED';
const GREEN_URL = 'manzil://lines/GREEN';

function getStopLabels() {
  return screen.getAllByLabelText(/, \d+\.\d km/).map(row => row.props.accessibilityLabel);
}

describe('stations', () => {
  it('lists them in order with their distances and connections', async () => {
    await renderApp({ url: GREEN_URL });

    expect(getStopLabels()).toEqual([
      'Mahatma Gandhi Bus Station, 0.0 km, Change for the Red Line',
      'Sultan Bazar, 0.8 km',
      'Narayanaguda, 2.1 km',
      'Chikkadpally, 2.9 km',
      'RTC Cross Roads, 3.7 km',
      'Musheerabad, 5.0 km',
      'Gandhi Hospital, 5.9 km',
      'Secunderabad West, 7.1 km, MMTS connection',
      'JBS Parade Ground, 8.4 km, Skywalk to the Blue Line',
    ]);
  });

  it('measures from the other terminus in the other direction', async () => {
    await renderApp({ url: GREEN_URL });

    await pressControl('To Mahatma Gandhi Bus Station', 'radio');

    expect(screen.getByLabelText(/^JBS Parade Ground, 0.0 km/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Mahatma Gandhi Bus Station, 8.4 km/)).toBeOnTheScreen();
  });

  it("marks the rider's nearest station", async () => {
    await renderApp({ url: RED_URL });

    expect(screen.getByLabelText(/Nearest$/)).toHaveAccessibleName('Kukatpally, 4.7 km, Nearest');
  });

  it('opens a station from its row', async () => {
    await renderApp({ url: RED_URL });

    await pressControl('JNTU College, 1.7 km');

    expect(screen.getByRole('heading', { name: 'JNTU College' })).toBeOnTheScreen();
  });
});

describe('frequency', () => {
  it('shows the current gap between trains', async () => {
    await renderApp({ url: GREEN_URL });

    expect(screen.getByText('8.4 km · every 12 min now')).toBeOnTheScreen();
  });

  it('gives the service hours when the line is not running', async () => {
    await renderApp({ url: GREEN_URL, now: '2027-01-13T04:00' });

    expect(screen.getByText('Outside service hours')).toBeOnTheScreen();
    expect(
      screen.getByText('Trains leave Mahatma Gandhi Bus Station from 06:00 to 23:48.'),
    ).toBeOnTheScreen();
  });
});

it('lists the areas that the card leaves out', async () => {
  await renderApp({ url: GREEN_URL });

  expect(screen.getByText('Marredpally')).toBeOnTheScreen();
});

it('leads from an unknown line to the list of lines', async () => {
  await renderApp({ url: 'manzil://lines/PURPLE' });
  expect(screen.getByText('Line not found')).toBeOnTheScreen();

  await pressControl('See all lines');

  expect(screen.getByLabelText(/^Red Line, Miyapur to/)).toBeOnTheScreen();
});

it('says that a line under construction is not open', async () => {
  const { stores } = await renderApp({ url: GREEN_URL });
  const lines = network.document.lines.map(line =>
    line.id === 'GREEN' ? { ...line, status: 'construction' } : line,
  );

  act(() => stores.network.setState({ network: buildNetwork({ ...network.document, lines }) }));

  expect(screen.getByText('Trains don’t run on the Green Line yet.')).toBeOnTheScreen();
});
