import { createFakeDeviceService } from '../../../dev/fakes/createFakeDeviceService';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import storedRestart from '../../../test/fixtures/storage/pendingRestart.v1.json';
import { createSettingsStore } from '../settings/createSettingsStore';
import { createLayoutDirectionController } from './createLayoutDirectionController';

function launch({ storage = createFakeStorage(), ...deviceOptions }) {
  const device = createFakeDeviceService(deviceOptions);
  const settings = createSettingsStore({ storage, device });
  const controller = createLayoutDirectionController(
    { device, storage },
    settings,
    settings.synchronize,
  );
  return { controller, device, settings, storage };
}

it('opens format version 1 at its return URL', async () => {
  const storage = createFakeStorage({ 'manzil.pendingRestart': JSON.stringify(storedRestart) });

  expect(await launch({ storage }).controller.handleLaunch(null)).toBe('manzil://settings');
});

it('does not restart when the direction matches the language', async () => {
  const { controller, device } = launch({ locale: 'ur-IN', isRightToLeft: true });

  await controller.handleLaunch(null);

  expect(device.calls.restartCount).toBe(0);
});

it('removes the mirroring from English on a right-to-left phone', async () => {
  const { controller, device } = launch({ locale: 'ar-SA', isRightToLeft: true });

  await controller.handleLaunch(null);

  expect(device.calls).toMatchObject({ isRightToLeftAtNextLaunch: false, restartCount: 1 });
});

it('does not restart twice when the direction stays stale', async () => {
  const firstLaunch = launch({ locale: 'ur-IN' });
  await firstLaunch.controller.handleLaunch(null);
  const { controller, device } = launch({ locale: 'ur-IN', storage: firstLaunch.storage });

  await controller.handleLaunch(null);

  expect(device.calls.restartCount).toBe(0);
});

it('does not restart while a change is unsaved', async () => {
  const { controller, device, settings, storage } = launch({});
  storage.failures.write = true;
  await settings.changeSettings({ uiLanguage: 'ur' });

  await controller.applyDirection('manzil://settings');

  expect(device.calls.restartCount).toBe(0);
});
