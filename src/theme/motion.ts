import { Easing, FadeIn } from 'react-native-reanimated';
import { durationsMs } from './tokens';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`. Reanimated skips these animations under Reduce Motion. */
export const timings = {
  fast: { duration: durationsMs.fast, easing },
  slow: { duration: durationsMs.slow, easing },
};

export const fadeIn = FadeIn.duration(durationsMs.base);
