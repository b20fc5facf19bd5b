import type { ReactNode } from 'react';
import { TimelineRow, type TrackSegment } from '../../components';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { useTheme } from '../../theme';
import type { JourneyStop } from './getJourneyStops';

interface JourneyStopRowProps {
  /** The rows of the timeline. The track between two rows is the one that leaves the first. */
  stops: JourneyStop[];
  index: number;
  isHighlighted?: boolean;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function JourneyStopRow({
  stops,
  index,
  isHighlighted = false,
  accessory,
  children,
}: JourneyStopRowProps) {
  const { colors } = useTheme();
  const { linesById } = useNetwork();
  const { getStationName } = useNames();
  const stop = stops[index];

  function getColor({ train }: JourneyStop) {
    return (train && linesById.get(train.lineId)?.colorHex) ?? colors.textSecondary;
  }

  function getTrack(fromIndex: number, isPassed: boolean): TrackSegment | undefined {
    if (fromIndex < 0 || fromIndex === stops.length - 1) {
      return undefined;
    }
    const from = stops[fromIndex];
    const isWalk = from.role === 'alight' || from.role === 'walk';
    return { color: isWalk ? colors.textSecondary : getColor(from), isWalk, isPassed };
  }

  return (
    <TimelineRow
      caption={stop.time}
      title={getStationName(stop.stationId)}
      isMajor={isHighlighted || stop.role !== 'pass'}
      isPassed={stop.isPassed}
      markerColor={getColor(stop)}
      trackAbove={getTrack(index - 1, stop.isPassed)}
      trackBelow={getTrack(index, stop.isPassed)}
      accessory={accessory}>
      {children}
    </TimelineRow>
  );
}
