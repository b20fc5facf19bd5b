import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import type { LineStop } from './getLineStops';

const RING_SIZE = 15;
const DOT_SIZE = 4;
const TRACK_HEIGHT = 8;

interface LineStripProps {
  color: string;
  stops: LineStop[];
}

/** A decorative diagram of a line: a dot for each station and a ring for each interchange. */
export function LineStrip({ color, stops }: LineStripProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.track, { backgroundColor: color }]} />
      {stops.map(({ station, transfers }) => (
        <View key={station.id} style={styles.stop}>
          <View style={transfers.length > 0 ? styles.ring : styles.dot} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    height: RING_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  track: { position: 'absolute', start: 0, end: 0, height: TRACK_HEIGHT, borderRadius: radii.pill },
  // Equal widths keep the stations evenly spaced. A ring overflows its stop.
  stop: { width: TRACK_HEIGHT, alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onLine,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    backgroundColor: colors.surface,
  },
}));
