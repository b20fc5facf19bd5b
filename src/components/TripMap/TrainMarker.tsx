import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Icon } from '../Icon';

export const TRAIN_MARKER_RADIUS = 15;
const HALO_SIZE = 52;

export function TrainMarker({ color }: { color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: color }]} />
      <View style={[styles.disc, { backgroundColor: color }]}>
        <Icon name="subway-variant" size={16} color="onLine" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.pill, opacity: 0.22 },
  disc: {
    width: 2 * TRAIN_MARKER_RADIUS,
    height: 2 * TRAIN_MARKER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onLine,
  },
}));
