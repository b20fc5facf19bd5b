import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, Text, type IconName } from '../components';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing, timings } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-outline',
  Lines: 'transit-connection-variant',
  Map: 'map-outline',
};

const IDLE_TAB_WIDTH = 62;
const BAR_PADDING = 6;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * BAR_PADDING;

function getBarOffset(bottomInset: number): number {
  return Math.max(bottomInset, spacing.md);
}

/** Returns the height at the bottom of a tab screen that the floating bar covers. */
export function getTabBarInset(bottomInset: number): number {
  return getBarOffset(bottomInset) + BAR_HEIGHT + spacing.sm;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.container, { bottom: getBarOffset(insets.bottom) }]}>
      <View role="tablist" style={styles.bar}>
        <View style={styles.indicatorRow}>
          <IndicatorSpacer tabCount={state.index} />
          <View style={styles.indicator} />
          <IndicatorSpacer tabCount={state.routes.length - 1 - state.index} />
        </View>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selectedTab,
                pressed && styles.pressedTab,
              ]}>
              <Icon name={TAB_ICONS[name]} color={isSelected ? 'onAccent' : 'textSecondary'} />
              {isSelected && (
                <Text variant="label" color="onAccent">
                  {label}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

/** Two spacers slide the indicator, which then fits a label of any width in either direction. */
function IndicatorSpacer({ tabCount }: { tabCount: number }) {
  const style = useAnimatedStyle(() => ({
    width: withTiming(tabCount * IDLE_TAB_WIDTH, timings.slow),
  }));
  return <Animated.View style={style} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  indicatorRow: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    start: BAR_PADDING,
    end: BAR_PADDING,
    flexDirection: 'row',
  },
  indicator: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  tab: {
    minWidth: IDLE_TAB_WIDTH,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selectedTab: { minWidth: 108, paddingHorizontal: spacing.lg },
  pressedTab: { opacity: 0.6 },
}));
