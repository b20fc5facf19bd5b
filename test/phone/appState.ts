import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

// The AppState mock of React Native's Jest preset has no state and calls no listener.
AppState.currentState = 'active';
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`AppState.${type}`, listener),
  );

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('AppState.change', state);
}
