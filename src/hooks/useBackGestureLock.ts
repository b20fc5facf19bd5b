import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Switches off iOS's back swipe for the screen while the caller is mounted. */
export function useBackGestureLock(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
