import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createTestServices } from '../../../test/createTestServices';
import { network, parseInstant } from '../../../test/fixtures/network';
import { AppContext } from '../../context/AppContext';
import { planTrip } from '../../domain';
import { createI18n } from '../../i18n';
import { createStores } from '../../stores/createStores';
import { ThemeProvider } from '../../theme';
import { TripMap } from './TripMap';

function planLegs(originId, destinationId, time = '2027-01-13T09:01') {
  const plan = planTrip(network, { originId, destinationId, departAt: parseInstant(time) });
  return plan.routeOptions[0].journey.legs;
}

const LEGS = planLegs('KUK', 'HTC');
const TRAIN = { position: { lat: 17.461, lon: 78.4315 }, lineId: 'RED', nextStationId: 'ERA' };
const MOVED_TRAIN = { ...TRAIN, position: { lat: 17.46, lon: 78.432 } };

function renderTripMap(props) {
  const services = createTestServices();
  const context = { services, stores: createStores(services) };
  const i18n = createI18n('en');
  const createElement = changes => (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider appearance="light" isRightToLeft={false}>
          <TripMap legs={LEGS} {...props} {...changes} />
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
  render(createElement());
  return changes => screen.rerender(createElement(changes));
}

function getScene() {
  return screen.getByTestId('map').props.scene;
}

function getPathStyles() {
  return getScene().overlays[0].data.features.map(({ properties }) => properties.style);
}

it('labels the origin, the change and the destination', () => {
  renderTripMap();

  expect(getScene().markers.map(({ id }) => id)).toEqual(['AME', 'HTC', 'KUK']);
});

it('names the route for a screen reader', () => {
  renderTripMap();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Map of the route from Kukatpally to HITEC City',
  );
});

it('draws rides and a walk above the faded network', () => {
  renderTripMap({ legs: planLegs('BEG', 'MSH') });

  expect(getPathStyles()).toEqual(['fadedLine', 'fadedLine', 'fadedLine', 'line', 'walk', 'line']);
});

it('labels both ends of a trip that is only a walk', () => {
  renderTripMap({ legs: planLegs('PRG', 'JBS') });

  expect(getScene().markers.map(({ id }) => id)).toEqual(['JBS', 'PRG']);
});

it('keeps its sources and camera for a later journey on the same route', () => {
  const updateProps = renderTripMap();
  const { overlays, transition } = getScene();

  updateProps({ legs: planLegs('KUK', 'HTC', '2027-01-13T10:00') });

  expect(getScene().overlays[0]).toBe(overlays[0]);
  expect(getScene().transition).toBe(transition);
});

it('keeps its sources when the train moves', () => {
  const updateProps = renderTripMap({ train: TRAIN });
  const { overlays } = getScene();

  updateProps({ train: MOVED_TRAIN });

  expect(getScene().overlays[0]).toBe(overlays[0]);
  expect(getScene().overlays[1]).toBe(overlays[1]);
});

it('follows the train at district zoom', () => {
  const updateProps = renderTripMap({ train: TRAIN });

  updateProps({ train: MOVED_TRAIN });

  expect(getScene().camera).toMatchObject({ center: { lon: expect.closeTo(78.432, 5) }, zoom: 13 });
});

it('stops following after a pan, until the rider asks again', () => {
  const updateProps = renderTripMap({ train: TRAIN, isInteractive: true });
  const pannedCamera = { center: { lat: 17.44, lon: 78.4 }, zoom: 12 };

  fireEvent(screen.getByTestId('map'), 'pan', pannedCamera);
  updateProps({ train: MOVED_TRAIN });
  expect(getScene().camera).toEqual(pannedCamera);

  fireEvent.press(screen.getByRole('button', { name: 'Follow the train' }));
  expect(getScene().camera.center.lon).toBeCloseTo(78.432, 5);
});
