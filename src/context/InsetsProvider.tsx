import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface InsetsProviderProps {
  top?: number;
  bottom?: number;
  children: ReactNode;
}

/** Replaces the top or bottom inset for its children, to keep them clear of a floating bar. */
export function InsetsProvider({ top, bottom, children }: InsetsProviderProps) {
  const parentInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => ({
      ...parentInsets,
      top: top ?? parentInsets.top,
      bottom: bottom ?? parentInsets.bottom,
    }),
    [parentInsets, top, bottom],
  );
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
