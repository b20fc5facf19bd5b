import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Callout, Card, Divider, Icon, IconButton, Text } from '../../components';
import { findTripEndProblem } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { useUnplannedText } from '../../hooks/useUnplannedText';
import { joinLabel } from '../../i18n';
import type { PlannerParams } from '../../navigation/types';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

type TripEnd = 'origin' | 'destination';

interface TripEndsCardProps extends PlannerParams {
  onEdit: (tripEnd: TripEnd) => void;
  onSwap: () => void;
}

/** The origin and the destination, and below them the reason why they cannot be planned, if any. */
export function TripEndsCard({ originId, destinationId, onEdit, onSwap }: TripEndsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getUnplannedText = useUnplannedText();
  const reason = findTripEndProblem(useNetwork(), { originId, destinationId });

  return (
    <>
      <Card style={styles.card}>
        <TripEndField tripEnd="origin" stationId={originId} onPress={() => onEdit('origin')} />
        <Divider />
        <TripEndField
          tripEnd="destination"
          stationId={destinationId}
          onPress={() => onEdit('destination')}
        />
        <View style={styles.swapButton}>
          <IconButton icon="swap-vertical" label={t('planner.swap')} onPress={onSwap} />
        </View>
      </Card>
      {reason && (
        <Callout tone="warning" icon="information-outline" {...getUnplannedText(reason)} />
      )}
    </>
  );
}

interface TripEndFieldProps {
  tripEnd: TripEnd;
  stationId: string | undefined;
  onPress: () => void;
}

function TripEndField({ tripEnd, stationId, onPress }: TripEndFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getStationName } = useNames();
  const label = t(`planner.${tripEnd}`);
  const value = stationId ? getStationName(stationId) : t('home.chooseStation');

  return (
    <Pressable
      role="button"
      aria-label={joinLabel([label, value])}
      onPress={onPress}
      style={({ pressed }) => [styles.field, pressed && styles.pressedField]}>
      <Icon
        name={tripEnd === 'origin' ? 'circle-slice-8' : 'map-marker'}
        size={20}
        color="accent"
      />
      <View style={styles.fieldTexts}>
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
        <Text
          variant={stationId ? 'heading' : 'body'}
          color={stationId ? 'textPrimary' : 'textSecondary'}>
          {value}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { justifyContent: 'center' },
  field: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: MIN_TOUCH_SIZE + spacing.lg,
  },
  pressedField: { backgroundColor: colors.surfaceMuted },
  fieldTexts: { flex: 1, gap: 2 },
  swapButton: {
    position: 'absolute',
    end: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
