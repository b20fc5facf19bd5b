import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getFontSize, radii, spacing, useTheme } from '../../theme';
import { Text } from '../Text';

const TRACK_WIDTH = 6;
const MARKER_COLUMN_WIDTH = 20;
const PASSED_OPACITY = 0.4;

export interface TrackSegment {
  color: string;
  isPassed?: boolean;
  /** Draws a thin track, for a walk. */
  isWalk?: boolean;
}

interface TimelineRowProps {
  /** A time or a distance. */
  caption?: string;
  title: string;
  /** A major stop (an end or a change) has a larger ring and a bolder name. */
  isMajor?: boolean;
  isPassed?: boolean;
  markerColor: string;
  trackAbove?: TrackSegment;
  trackBelow?: TrackSegment;
  /** Badges or labels after the title. They wrap below it when the row is narrow. */
  accessory?: ReactNode;
  /** Moves the accessory to the end of the row. */
  isAccessoryAtEnd?: boolean;
  /** Details below the title, beside the track. */
  children?: ReactNode;
  /** Makes the row tall enough to be a touch target. */
  isTouchTarget?: boolean;
}

/** One stop of a timeline. Each row draws its own piece of track, so it grows with its text. */
export function TimelineRow({
  caption,
  title,
  isMajor = false,
  isPassed = false,
  markerColor,
  trackAbove,
  trackBelow,
  accessory,
  isAccessoryAtEnd = false,
  children,
  isTouchTarget = false,
}: TimelineRowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  // Large text needs the row's whole width, so the caption then moves above the title.
  const hasCaptionColumn = caption !== undefined && !isLargeText;
  const captionText = caption !== undefined && (
    <Text
      variant="time"
      color={isMajor && !isPassed ? 'textPrimary' : 'textSecondary'}
      isCentered={hasCaptionColumn}
      style={styles.caption}>
      {caption}
    </Text>
  );

  return (
    <View>
      <View style={[styles.titleLine, isTouchTarget && styles.touchTarget]}>
        {hasCaptionColumn && captionText}
        <View style={styles.markerColumn}>
          <Track segment={trackAbove} />
          <Track segment={trackBelow} />
          <View style={[styles.marker, isMajor ? styles.majorMarker : styles.minorMarker]}>
            <View
              style={[
                styles.ring,
                isMajor && styles.majorRing,
                { borderColor: markerColor },
                isPassed && styles.passed,
              ]}
            />
          </View>
        </View>
        <View style={[styles.titleContent, isAccessoryAtEnd && styles.spreadContent]}>
          {!hasCaptionColumn && captionText}
          <Text
            variant={isMajor ? 'bodyStrong' : 'body'}
            color={isPassed ? 'textSecondary' : 'textPrimary'}
            style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      </View>
      {children && (
        <View style={styles.detailLine}>
          {hasCaptionColumn && <View style={styles.caption} />}
          <View style={styles.markerColumn}>
            <Track segment={trackBelow} />
          </View>
          <View style={styles.details}>{children}</View>
        </View>
      )}
    </View>
  );
}

function Track({ segment }: { segment?: TrackSegment }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: segment?.color },
        segment?.isWalk && styles.walkTrack,
        segment?.isPassed && styles.passed,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => ({
  titleLine: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  touchTarget: { minHeight: 48 },
  detailLine: { flexDirection: 'row', gap: spacing.sm },
  // Five monospace characters, as in 09:02, are three font sizes wide.
  caption: { width: isLargeText ? '100%' : Math.ceil(getFontSize('time', fontScale) * 3) + 3 },
  markerColumn: {
    width: MARKER_COLUMN_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { flex: 1, width: TRACK_WIDTH },
  walkTrack: { width: 2 },
  marker: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.surface },
  majorMarker: { width: MARKER_COLUMN_WIDTH, height: MARKER_COLUMN_WIDTH },
  minorMarker: { width: 13, height: 13 },
  ring: { flex: 1, borderRadius: radii.pill, borderWidth: 3 },
  majorRing: { borderWidth: 5 },
  passed: { opacity: PASSED_OPACITY },
  titleContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingStart: 2,
  },
  spreadContent: { justifyContent: 'space-between' },
  title: { flexShrink: 1, maxWidth: '100%' },
  details: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingStart: 2,
    paddingBottom: spacing.xs,
  },
}));
