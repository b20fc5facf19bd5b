import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useNames } from '../../hooks/useNames';
import { joinLabel } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { TimelineRow, type TrackSegment } from '../Timeline';

interface StationStopRowProps {
  stationId: string;
  caption?: string;
  /** What a screen reader says after the station's name. */
  description: string;
  track: TrackSegment;
  isFirst: boolean;
  isLast: boolean;
  isMajor?: boolean;
  /** Badges at the end of the row. */
  children: ReactNode;
}

/** A station on a line's timeline. Pressing it opens the station. */
export function StationStopRow({
  stationId,
  caption,
  description,
  track,
  isFirst,
  isLast,
  isMajor,
  children,
}: StationStopRowProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const name = useNames().getStationName(stationId);

  return (
    <Pressable
      role="button"
      aria-label={joinLabel([name, description])}
      onPress={() => navigation.navigate('Station', { stationId })}
      style={({ pressed }) => [
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        pressed && styles.pressed,
      ]}>
      <TimelineRow
        caption={caption}
        title={name}
        isMajor={isMajor}
        markerColor={track.color}
        trackAbove={isFirst ? undefined : track}
        trackBelow={isLast ? undefined : track}
        accessory={children}
        isAccessoryAtEnd
        isTouchTarget
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: { paddingHorizontal: isLargeText ? spacing.sm : spacing.lg },
  firstRow: { paddingTop: spacing.xs },
  lastRow: { paddingBottom: spacing.xs },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
