import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { timings } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalingPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A button surface that shrinks and dims while it is pressed. */
export function ScalingPressable({ style, ...pressableProps }: ScalingPressableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.15,
    transform: [{ scale: 1 - pressProgress.get() * 0.03 }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, timings.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.fast))}
      style={[style, pressStyle]}
    />
  );
}
