import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  ButtonRow,
  DirectionBoardList,
  Icon,
  IconButton,
  SHEET_PROPS,
  StatusLabel,
  Text,
} from '../../components';
import type { Station } from '../../domain';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useNames } from '../../hooks/useNames';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const HANDLE_HEIGHT = 23;

interface StationSheetProps {
  station: Station;
  onClose: () => void;
  /** Reports the height that the sheet asks for. It scrolls when the screen has less. */
  onHeightChange: (height: number) => void;
}

/** A station's next trains, floating above the tab bar. The map stays usable behind it. */
export function StationSheet({ station, onClose, onHeightChange }: StationSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const openPlanner = useOpenPlanner();
  const name = useNames().getStationName(station.id);

  useAnnouncement(name);
  useBackButton(onClose);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    onHeightChange(nativeEvent.layout.height + HANDLE_HEIGHT);
  }

  return (
    <BottomSheet
      {...SHEET_PROPS}
      detached
      topInset={insets.top}
      bottomInset={insets.bottom}
      enablePanDownToClose
      style={styles.sheet}
      backgroundStyle={styles.background}
      onClose={onClose}>
      <BottomSheetScrollView>
        <View
          role="region"
          aria-label={name}
          onAccessibilityEscape={onClose}
          onLayout={handleLayout}>
          <View style={styles.header}>
            <Pressable
              role="button"
              aria-label={t('map.stationDetails', { station: name })}
              style={({ pressed }) => [styles.link, pressed && styles.pressedLink]}
              onPress={() => navigation.navigate('Station', { stationId: station.id })}>
              <Text variant="title" style={styles.title}>
                {name}
              </Text>

              <Icon name="chevron-right" />
            </Pressable>
            <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
          </View>
          <View style={styles.captionLine}>
            {station.isSuburbanInterchange && (
              <StatusLabel icon="train" label={t('common.railBadge')} />
            )}
            <Text variant="overline" color="textSecondary">
              {t('common.board.scheduled')}
            </Text>
          </View>
          <DirectionBoardList stationId={station.id} />
          <View style={styles.actions}>
            <ButtonRow>
              <Button
                label={t('map.planFrom')}
                variant="tonal"
                onPress={() => openPlanner({ originId: station.id })}
              />
              <Button
                label={t('map.planTo')}
                onPress={() => openPlanner({ destinationId: station.id })}
              />
            </ButtonRow>
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: { marginHorizontal: spacing.sm },
  background: { borderRadius: radii.sheet, borderWidth: 1, borderColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  link: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  pressedLink: { opacity: 0.6 },
  captionLine: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  actions: { padding: spacing.md, paddingTop: spacing.xs },
}));
