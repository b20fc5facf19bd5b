import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenVisible } from '../context/ScreenVisibilityContext';

/** Makes Android's back button call `onPress`, in place of leaving the visible screen. */
export function useBackButton(onPress: () => void): void {
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isVisible) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onPress]);
}
