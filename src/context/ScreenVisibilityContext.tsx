import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';

const ScreenVisibilityContext = createContext(true);

export function ScreenVisibilityProvider({ children }: { children: ReactNode }) {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>;
}

/** Returns false under a screen that is out of view. Outside any screen it returns true. */
export function useIsScreenVisible(): boolean {
  return useContext(ScreenVisibilityContext);
}
