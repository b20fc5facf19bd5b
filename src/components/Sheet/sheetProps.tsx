import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

// The library's own background and handle carry English accessibility labels, so these replace them.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/** The look that every `BottomSheet` shares, as props to spread. */
export const SHEET_PROPS = {
  // By default the sheet is one accessible element, which hides its content on iOS.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  // Without these, the sheet's pan takes the sideways drag of a ChipRow on Android.
  activeOffsetY: [-8, 8],
  failOffsetX: [-8, 8],
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
} satisfies Partial<BottomSheetProps>;

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
