import { Alert, DevSettings } from 'react-native';
import type { Stores } from '../../src/stores/createStores';
import { SAMPLE_NOTICE_MESSAGE } from '../fakes/createFakePushGateway';
import { createRideSimulator, RIDE_SPEEDS } from '../ride/createRideSimulator';
import type { DevPhoneServices } from './createDevPhoneServices';

/** Adds the controls of the scripted services to React Native's dev menu. */
export function addDevMenuItems(services: DevPhoneServices, stores: Stores): void {
  const { clock, device, location, push, vehicleFeed } = services;
  const simulator = createRideSimulator({ clock, location, stores, openUrl: device.openUrl });

  for (const speed of RIDE_SPEEDS) {
    DevSettings.addMenuItem(`Ride this trip at ${speed}×`, () => {
      if (!simulator.startRide(speed)) {
        Alert.alert('Nothing to ride', 'This trip has ended. Open another one.');
      }
    });
  }
  DevSettings.addMenuItem('Stop the ride', simulator.stopRide);
  for (const mode of ['live', 'stale', 'silent'] as const) {
    DevSettings.addMenuItem(`Vehicle feed: ${mode}`, () => vehicleFeed.setMode(mode));
  }
  DevSettings.addMenuItem('Push a service notice', () => push.emitMessage(SAMPLE_NOTICE_MESSAGE));
}
