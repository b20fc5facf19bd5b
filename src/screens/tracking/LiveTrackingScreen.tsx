import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components';
import type { PlannedJourney } from '../../domain';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { InstructionCallout } from './InstructionCallout';
import { JourneyResolver } from './JourneyResolver';
import { NextStationPicker } from './NextStationPicker';
import type { LocationProblem } from './NextStationSheet';
import { NextStopSummary } from './NextStopSummary';
import { SourceNotice } from './SourceNotice';
import { StopList } from './StopList';
import { TrackingFooter } from './TrackingFooter';
import { TrackingMap } from './TrackingMap';
import { TrackingSheet } from './TrackingSheet';
import { useTrackingSession } from './useTrackingSession';

/** The share of the height above the footer that the collapsed sheet covers. */
const SHEET_HEIGHT_RATIO = 0.52;

export function LiveTrackingScreen({ route }: ScreenProps<'LiveTracking'>) {
  const { t } = useTranslation();
  return (
    <JourneyResolver
      title={t('ride.tracking.title')}
      params={route.params}
      component={LiveTracking}
    />
  );
}

/** Each part subscribes to the session by itself, so a clock tick does not re-render this. */
function LiveTracking({ journey }: { journey: PlannedJourney }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const session = useTrackingSession(journey);
  const [mapHeight, setMapHeight] = useState(0);
  const [picker, setPicker] = useState<{ locationProblem?: LocationProblem } | null>(null);

  const topInset = insets.top + MIN_TOUCH_SIZE + spacing.md;
  // The sheet refuses a height of 0, which `mapHeight` has before the first layout.
  const sheetHeight = Math.max(MIN_TOUCH_SIZE, Math.round(mapHeight * SHEET_HEIGHT_RATIO));

  async function handleFollowPhone() {
    const result = await session.followPhone();
    if (result !== 'following') {
      setPicker({ locationProblem: result });
    }
  }

  return (
    <View style={styles.screen}>
      <View collapsable={false} aria-hidden={picker !== null} style={styles.fill}>
        <View style={styles.map} onLayout={event => setMapHeight(event.nativeEvent.layout.height)}>
          <TrackingMap session={session} padding={{ top: topInset, bottom: sheetHeight }} />
          <View style={[styles.backButton, { top: insets.top + spacing.xs }]}>
            <BackButton variant="floating" />
          </View>
          <TrackingSheet collapsedHeight={sheetHeight} topInset={topInset}>
            <NextStopSummary session={session} />
            <SourceNotice session={session} onChooseNextStation={() => setPicker({})} />
            <InstructionCallout session={session} />
            <StopList session={session} />
          </TrackingSheet>
        </View>
        <TrackingFooter session={session} journey={journey} onFollowPhone={handleFollowPhone} />
      </View>
      {picker && (
        <NextStationPicker
          session={session}
          locationProblem={picker.locationProblem}
          onClose={() => setPicker(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  map: { flex: 1, overflow: 'hidden' },
  backButton: { position: 'absolute', start: spacing.gutter },
}));
