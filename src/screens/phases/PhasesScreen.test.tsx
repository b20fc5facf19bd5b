import { act, screen } from '@testing-library/react-native';
import { network } from '../../../test/fixtures/network';
import { closeStation } from '../../../test/fixtures/networkEdits';
import { pressControl, renderApp } from '../../../test/renderApp';
import { buildNetwork } from '../../domain';

const url = 'manzil://phases';

function replaceDocument(stores, document) {
  act(() => stores.network.setState({ network: buildNetwork(document) }));
}

describe('lengths', () => {
  it('totals the open lines: 27.956 + 26.741 + 8.44 km (acceptance check 12)', async () => {
    await renderApp({ url });

    expect(screen.getByLabelText('63.1 km open')).toHaveTextContent('63.1km open');
  });

  it('leaves a line that is not open out of the total', async () => {
    const { stores } = await renderApp({ url });
    const lines = network.document.lines.map(line =>
      line.id === 'GREEN' ? { ...line, status: 'construction' } : line,
    );

    replaceDocument(stores, { ...network.document, lines });

    expect(screen.getByLabelText('54.7 km open')).toBeOnTheScreen();
  });

  it("notes the operator's figure", async () => {
    await renderApp({ url });

    expect(screen.getByText(/The operator quotes 69.2 km for Phase 1/)).toBeOnTheScreen();
  });

  it('counts only sanctioned routes as still to come', async () => {
    await renderApp({ url });

    expect(screen.getByText(/km more in/)).toHaveTextContent('162.5 km more in Phase 2');
  });
});

describe('Phase 1', () => {
  it('shows when each section of a route opened', async () => {
    await renderApp({ url });

    await pressControl('Red Line, Miyapur – L. B. Nagar, 28.0 km · 27 stations, Open');

    expect(screen.getByText('Opened 29 November 2017')).toBeOnTheScreen();
    expect(screen.getByText('Opened 24 September 2018')).toBeOnTheScreen();
  });

  it("shows each station's own status", async () => {
    const { stores } = await renderApp({ url });
    replaceDocument(stores, closeStation(network.document, 'CDP'));

    await pressControl(/^Green Line, /);

    expect(screen.getByLabelText('Narayanaguda, Open')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chikkadpally, Under construction')).toBeOnTheScreen();
  });

  it('writes termini in the station script', async () => {
    await renderApp({ url, settings: { stationScript: 'te' } });

    expect(screen.getByText('నాగోల్ – రాయదుర్గ్')).toBeOnTheScreen();
  });
});

describe('Phase 2', () => {
  it('opens a station of a corridor', async () => {
    await renderApp({ url });
    await pressControl('MGBS – Chandrayangutta, 7.5 km, Under construction');

    await pressControl('Charminar, Under construction');

    expect(screen.getByRole('heading', { name: 'Charminar' })).toBeOnTheScreen();
  });

  it('lists the areas of a corridor whose stations are not published', async () => {
    await renderApp({ url });

    await pressControl('Raidurg – Kokapet, 11.6 km, Planned');

    expect(screen.getByText(/^Biodiversity Junction, Khajaguda Road, /)).toBeOnTheScreen();
    expect(screen.getByText('Station names haven’t been published.')).toBeOnTheScreen();
  });
});

describe('Phase 3', () => {
  it('says that the proposal is not sanctioned', async () => {
    await renderApp({ url });

    expect(screen.getByText('A proposal, not sanctioned')).toBeOnTheScreen();
    expect(screen.getByText(/^About 278 km, announced in July 2023/)).toBeOnTheScreen();
  });

  it('shows a route without termini or length by its name alone', async () => {
    await renderApp({ url });

    expect(screen.getByLabelText('Outer Ring Road, Proposed')).toBeOnTheScreen();
  });
});
