import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False when the children scroll themselves. A list then takes `useListContentStyle()`. */
  isScrollable?: boolean;
  /** A `ScreenFooter`. */
  footer?: ReactNode;
  /** An `AdSlot`. It takes its own space below the content. */
  ad?: ReactNode;
  /** A `Toast`. It floats above the footer. */
  toast?: ReactNode;
  /** An open `Sheet`. While one is set, screen readers skip the rest of the screen. */
  sheet?: ReactNode;
}

/** Returns the padding of a screen's scrolling content, clear of the home bar and the tab bar. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.lg,
  };
}

export function Screen({
  children,
  isScrollable = true,
  footer,
  ad,
  toast,
  sheet,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const listContentStyle = useListContentStyle();
  const [hasAd, setHasAd] = useState(false);
  const header = <ScreenHeader {...headerProps} />;
  // With large text, a fixed header would leave little room for the content.
  const isHeaderScrolling = isScrollable && isLargeText;
  const hasBottomBar = hasAd || Boolean(footer);

  // A collapsable view would reparent its native children, maps included, when it becomes hidden.
  return (
    <View style={styles.screen}>
      <View
        collapsable={false}
        aria-hidden={Boolean(sheet)}
        style={[styles.fill, { paddingTop: insets.top }]}>
        {!isHeaderScrolling && header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
              {isHeaderScrolling && header}
              <View
                style={[listContentStyle, styles.content, hasBottomBar && styles.contentAboveBar]}>
                {children}
              </View>
            </ScrollView>
          ) : (
            children
          )}
          {toast && (
            <View
              style={[styles.toast, { bottom: (hasBottomBar ? 0 : insets.bottom) + spacing.md }]}>
              {toast}
            </View>
          )}
        </View>
        {ad && (
          <View
            style={hasAd && [styles.ad, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
            <View onLayout={event => setHasAd(event.nativeEvent.layout.height > 0)}>{ad}</View>
          </View>
        )}
        {footer}
      </View>
      {sheet}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { gap: spacing.md },
  contentAboveBar: { paddingBottom: spacing.lg },
  toast: { position: 'absolute', start: spacing.gutter, end: spacing.gutter },
  ad: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
