import { Platform } from 'react-native';
import { nativeModules } from '../../../test/phone/nativeModules';
import { createPhonePermissionService } from './createPhonePermissionService';

const { RNPermissions } = nativeModules;

beforeEach(() => jest.clearAllMocks());

it("opens the app's settings", async () => {
  await createPhonePermissionService().openAppSettings();

  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    function createStatuses(fine, coarse) {
      return {
        'android.permission.ACCESS_FINE_LOCATION': fine,
        'android.permission.ACCESS_COARSE_LOCATION': coarse,
      };
    }

    async function createBlockedService() {
      const permissions = createPhonePermissionService();
      RNPermissions.checkMultiple.mockResolvedValue(createStatuses('denied', 'denied'));
      RNPermissions.requestMultiple.mockResolvedValue(createStatuses('blocked', 'blocked'));
      await permissions.requestLocationPermission();
      return permissions;
    }

    it.each([
      ['granted', 'granted', 'background'],
      ['denied', 'granted', 'approximate'],
      ['denied', 'denied', 'requestable'],
    ])('reads fine %s and coarse %s as %s', async (fine, coarse, expected) => {
      RNPermissions.checkMultiple.mockResolvedValue(createStatuses(fine, coarse));

      expect(await createPhonePermissionService().getLocationPermission()).toBe(expected);
    });

    it.each([
      ['granted', 'granted', 'background'],
      ['blocked', 'granted', 'approximate'],
      ['denied', 'denied', 'requestable'],
      ['blocked', 'blocked', 'blocked'],
    ])('resolves a request with fine %s and coarse %s to %s', async (fine, coarse, expected) => {
      RNPermissions.requestMultiple.mockResolvedValue(createStatuses(fine, coarse));

      expect(await createPhonePermissionService().requestLocationPermission()).toBe(expected);
    });

    it('requests only while-in-use location for the background', async () => {
      await createPhonePermissionService().requestBackgroundLocationPermission();

      expect(RNPermissions.requestMultiple).toHaveBeenCalledWith([
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ]);
    });

    it('remembers that a request was blocked', async () => {
      const permissions = await createBlockedService();

      expect(await permissions.getLocationPermission()).toBe('blocked');
    });

    it('is requestable again after a visit to the settings', async () => {
      const permissions = await createBlockedService();

      await permissions.openAppSettings();

      expect(await permissions.getLocationPermission()).toBe('requestable');
    });
  });
} else {
  describe('on iOS', () => {
    const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
    const ALWAYS = 'ios.permission.LOCATION_ALWAYS';
    const UNDECIDED = { [WHEN_IN_USE]: 'denied', [ALWAYS]: 'denied', accuracy: 'full' };

    /** Simulates iOS, where a dialog changes one of `statuses` to its value in `answers`. */
    function simulateSystem(statuses, answers = statuses) {
      const current = { ...statuses };
      RNPermissions.check.mockImplementation(async name => current[name]);
      RNPermissions.checkLocationAccuracy.mockImplementation(async () => current.accuracy);
      RNPermissions.request.mockImplementation(async name => (current[name] = answers[name]));
      RNPermissions.requestLocationAccuracy.mockImplementation(
        async () => (current.accuracy = answers.accuracy),
      );
    }

    function requestBackground() {
      return createPhonePermissionService().requestBackgroundLocationPermission();
    }

    it.each([
      ['denied', 'denied', 'full', 'requestable'],
      ['blocked', 'blocked', 'full', 'blocked'],
      ['unavailable', 'unavailable', 'full', 'blocked'],
      ['granted', 'granted', 'reduced', 'approximate'],
      ['granted', 'blocked', 'full', 'foreground'],
      ['granted', 'granted', 'full', 'background'],
    ])(
      'reads when-in-use %s, always %s and accuracy %s as %s',
      async (whenInUse, always, accuracy, expected) => {
        simulateSystem({ [WHEN_IN_USE]: whenInUse, [ALWAYS]: always, accuracy });

        expect(await createPhonePermissionService().getLocationPermission()).toBe(expected);
      },
    );

    it('requests only when-in-use for the screens', async () => {
      simulateSystem(UNDECIDED, { [WHEN_IN_USE]: 'granted', [ALWAYS]: 'granted' });

      expect(await createPhonePermissionService().requestLocationPermission()).toBe('foreground');
    });

    it('requests when-in-use before Always', async () => {
      simulateSystem(UNDECIDED, { [WHEN_IN_USE]: 'granted', [ALWAYS]: 'granted' });

      expect(await requestBackground()).toBe('background');
      expect(RNPermissions.request.mock.calls.flat()).toEqual([WHEN_IN_USE, ALWAYS]);
    });

    it('does not request Always after a refusal', async () => {
      simulateSystem(UNDECIDED, { [WHEN_IN_USE]: 'blocked' });

      expect(await requestBackground()).toBe('blocked');
      expect(RNPermissions.request.mock.calls.flat()).toEqual([WHEN_IN_USE]);
    });

    it('requests precise location for the alert', async () => {
      simulateSystem(
        { ...UNDECIDED, accuracy: 'reduced' },
        { [WHEN_IN_USE]: 'granted', [ALWAYS]: 'granted', accuracy: 'full' },
      );

      expect(await requestBackground()).toBe('background');
      expect(RNPermissions.requestLocationAccuracy).toHaveBeenCalledWith('ArrivalAlert');
    });

    it('stays approximate when iOS declines to ask for precise location', async () => {
      simulateSystem({ ...UNDECIDED, [WHEN_IN_USE]: 'granted', accuracy: 'reduced' });
      RNPermissions.requestLocationAccuracy.mockRejectedValue(new Error('kCLErrorPromptDeclined'));

      expect(await requestBackground()).toBe('approximate');
    });
  });
}
