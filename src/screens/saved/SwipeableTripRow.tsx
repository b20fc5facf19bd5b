import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon, ListRowContent, Text } from '../../components';
import type { SavedTrip } from '../../stores/savedTrips/savedTrip';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { useSavedTripNames } from './useSavedTripNames';
import { useSavedTripRow } from './useSavedTripRow';

const DELETE_THRESHOLD = 72;

interface SwipeableTripRowProps {
  trip: SavedTrip;
  onOpen: (trip: SavedTrip) => void;
  onShowOptions: (trip: SavedTrip) => void;
  onDelete: (trip: SavedTrip) => void;
}

/** A saved trip that a swipe towards the start deletes. Its options button does the same by tap. */
export const SwipeableTripRow = memo(function SwipeableTripRowContent({
  trip,
  onOpen,
  onShowOptions,
  onDelete,
}: SwipeableTripRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRightToLeft } = useTheme();
  const { content, label } = useSavedTripRow(trip);
  const { title } = useSavedTripNames()(trip);

  // Swipeable's left and right are physical sides in either layout direction. Gesture Handler's
  // Pressable does not pass `aria-label` on to the native view.
  return (
    <Swipeable
      renderLeftActions={isRightToLeft ? renderDeleteAction : undefined}
      renderRightActions={isRightToLeft ? undefined : renderDeleteAction}
      leftThreshold={DELETE_THRESHOLD}
      rightThreshold={DELETE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={() => onDelete(trip)}>
      <View style={styles.row}>
        <View style={styles.trip}>
          <Pressable
            role="button"
            accessibilityLabel={label}
            onPress={() => onOpen(trip)}
            style={({ pressed }) => pressed && styles.pressed}>
            <ListRowContent {...content} />
          </Pressable>
        </View>
        <Pressable
          role="button"
          accessibilityLabel={t('saved.options', { trip: title })}
          onPress={() => onShowOptions(trip)}
          style={({ pressed }) => [styles.optionsButton, pressed && styles.pressed]}>
          <Icon name="dots-vertical" color="textSecondary" />
        </Pressable>
      </View>
    </Swipeable>
  );
});

function renderDeleteAction(progress: SharedValue<number>) {
  return <DeleteAction progress={progress} />;
}

function DeleteAction({ progress }: { progress: SharedValue<number> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // At rest it is transparent, or it would tint the card's rounded corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.deleteAction, visibility]}>
      <Icon name="trash-can-outline" color="onDanger" />
      <Text variant="label" color="onDanger">
        {t('saved.delete')}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  trip: { flex: 1, marginEnd: -spacing.lg },
  pressed: { opacity: 0.6 },
  optionsButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteAction: {
    minWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.danger,
  },
}));
