import { Linking, NativeModules, Share } from 'react-native';
import { setAppState } from '../../../test/phone/appState';
import { nativeModules } from '../../../test/phone/nativeModules';
import { createPhoneDeviceService } from './createPhoneDeviceService';

const device = createPhoneDeviceService();

it('returns the version of the installed app', () => {
  expect(device.getAppVersion()).toBe('1.0.0');
});

it("returns the phone's locale", () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(new Intl.DateTimeFormat('te-IN'));

  expect(device.getLocale()).toBe('te-IN');
});

it.each([true, false])('both allows and forces right-to-left = %s', isRightToLeft => {
  device.setRightToLeft(isRightToLeft);

  expect(NativeModules.I18nManager.allowRTL).toHaveBeenLastCalledWith(isRightToLeft);
  expect(NativeModules.I18nManager.forceRTL).toHaveBeenLastCalledWith(isRightToLeft);
});

it('restarts after the layout direction has had time to reach the disk', () => {
  jest.useFakeTimers();

  device.restartApp();
  expect(nativeModules.RNRestart.restart).not.toHaveBeenCalled();

  jest.advanceTimersByTime(300);
  expect(nativeModules.RNRestart.restart).toHaveBeenCalledTimes(1);
});

it('fades the splash screen out', async () => {
  await device.hideSplashScreen();

  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});

it('rejects when no app handles a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL: mailto:'));

  await expect(device.openUrl('mailto:')).rejects.toThrow('Unable to open URL: mailto:');
});

it('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await device.shareText('Kukatpally to HITEC City');

  expect(share).toHaveBeenCalledWith({ message: 'Kukatpally to HITEC City' });
});

it('reports the background and the foreground, but not the inactive state', () => {
  const listener = jest.fn();
  const unsubscribe = device.subscribeToAppState(listener);

  setAppState('inactive');
  setAppState('background');
  setAppState('active');
  unsubscribe();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
