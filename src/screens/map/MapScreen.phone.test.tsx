import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { flushPromises, renderApp } from '../../../test/renderApp';

it('closes the station sheet with the back button on Android only', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ url: 'manzil://map' });
  addListener.mockClear();
  fireEvent(screen.getByTestId('map'), 'tap', { lat: 17.4353, lon: 78.4448 });
  await flushPromises();

  act(() => addListener.mock.calls.forEach(([, handleBackPress]) => handleBackPress()));

  expect(screen.queryAllByRole('button', { name: 'Plan to' })).toHaveLength(
    Platform.OS === 'android' ? 0 : 1,
  );
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
