import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

const url = 'manzil://lines';

it('gives each line a card with its termini, length, station count and main areas', async () => {
  await renderApp({ url });

  expect(screen.getAllByLabelText(/ Line, /).map(card => card.props.accessibilityLabel)).toEqual([
    'Red Line, Miyapur to L. B. Nagar, 28.0 km, 27 stations, Kukatpally, Ameerpet, Nampally, Dilsukhnagar',
    'Blue Line, Nagole to Raidurg, 26.7 km, 23 stations, Uppal, Secunderabad, Jubilee Hills, Madhapur',
    'Green Line, Mahatma Gandhi Bus Station to JBS Parade Ground, 8.4 km, 9 stations, Koti, Narayanaguda, Musheerabad, Secunderabad',
  ]);
});

it('counts an interchange once in the total of stations', async () => {
  await renderApp({ url });

  expect(screen.getByText('57 stations · 63.1 km open')).toBeOnTheScreen();
});

it('writes covered areas in the station script', async () => {
  await renderApp({ url, settings: { stationScript: 'te' } });

  expect(screen.getByText('ఉప్పల్, సికింద్రాబాద్, జూబ్లీ హిల్స్, మాదాపూర్')).toBeOnTheScreen();
});

it('shows the ad', async () => {
  await renderApp({ url });

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

it('opens a line from its card', async () => {
  await renderApp({ url });

  await pressControl(/^Blue Line, /);

  expect(screen.getByRole('radio', { name: 'To Raidurg' })).toBeChecked();
});

it('opens Phases', async () => {
  await renderApp({ url });

  await pressControl(/Phases/);

  expect(screen.getByText('As of February 2026')).toBeOnTheScreen();
});
