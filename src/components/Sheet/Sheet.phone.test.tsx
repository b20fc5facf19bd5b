import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

const itOnAndroid = Platform.OS === 'android' ? it : () => {};

beforeEach(async () => {
  await renderApp({ url: 'manzil://trip/KUK/HTC' });
  await pressControl('fare, ₹60');
});

it('announces its title', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fare and time');
});

it('hides the screen behind it from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Track train' })).toBeNull();
});

itOnAndroid('closes before the screen on the back button', () => {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('button', { name: 'Track train' })).toBeOnTheScreen();
});
