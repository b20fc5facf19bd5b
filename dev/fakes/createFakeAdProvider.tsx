import { View } from 'react-native';
import { StatusLabel } from '../../src/components/StatusLabel';
import { Text } from '../../src/components/Text';
import type { AdProvider } from '../../src/services/ads/AdProvider';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../src/theme';

const BANNERS = { placeholder: PlaceholderBanner, failing: FailingBanner };

export function createFakeAdProvider(mode: keyof typeof BANNERS = 'placeholder'): AdProvider {
  return { Banner: BANNERS[mode] };
}

function PlaceholderBanner() {
  const styles = useStyles();
  return (
    <View accessible style={styles.placeholder}>
      <StatusLabel label="Ad" />
      <Text variant="overline" color="textSecondary" isScalable={false} style={styles.text}>
        Banner slot, collapses when empty
      </Text>
    </View>
  );
}

function FailingBanner(): never {
  throw new Error('The fake ad provider failed because mode is "failing"');
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.textSecondary}55`,
    borderRadius: radii.control,
  },
  text: { flexShrink: 1 },
}));
