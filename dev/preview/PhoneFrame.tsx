import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const PHONE_INSETS = { top: 44, bottom: 24, left: 0, right: 0 };
const BARE_INSETS = { top: 8, bottom: 0, left: 0, right: 0 };

interface PhoneFrameProps {
  /** True on a wide window, where the app shows at phone size with a phone's insets. */
  isFramed: boolean;
  isRightToLeft: boolean;
  children: ReactNode;
}

export function PhoneFrame({ isFramed, isRightToLeft, children }: PhoneFrameProps) {
  // `dir` is a react-native-web prop that React Native's types lack.
  const directionProps = { dir: isRightToLeft ? 'rtl' : 'ltr' };
  return (
    <main className={isFramed ? 'phone framed' : 'phone'}>
      <View {...directionProps} style={styles.app}>
        <SafeAreaFrameContext value={FRAME}>
          <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : BARE_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </main>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
