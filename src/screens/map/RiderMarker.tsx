import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

export const RIDER_MARKER_RADIUS = 9;
const HALO_SIZE = 38;

export function RiderMarker() {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.pill, backgroundColor: colors.accent, opacity: 0.2 },
  dot: {
    width: 2 * RIDER_MARKER_RADIUS,
    height: 2 * RIDER_MARKER_RADIUS,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onLine,
    backgroundColor: colors.accent,
  },
}));
