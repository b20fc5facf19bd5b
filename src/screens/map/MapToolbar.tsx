import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, ChipRow, Icon, IconButton, ScalingPressable, Text } from '../../components';
import { useStores } from '../../context/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

const LAYERS = [
  { name: 'rail', icon: 'train' },
  { name: 'areas', icon: 'city-variant-outline' },
  { name: 'busStops', icon: 'bus' },
] as const;

interface MapToolbarProps {
  onOpenOptions: () => void;
  onHeightChange: (height: number) => void;
}

/** The search pill and the layer chips, floating over the top of the map. */
export const MapToolbar = memo(MapToolbarContent);

function MapToolbarContent({ onOpenOptions, onHeightChange }: MapToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { settings } = useStores();
  const mapLayers = useSetting('mapLayers');

  return (
    <View
      style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      <View style={styles.pill}>
        <ScalingPressable
          aria-label={t('map.search')}
          style={styles.search}
          onPress={() => navigation.navigate('StationSearch', { purpose: 'map' })}>
          <Icon name="magnify" />
          <Text color="textSecondary" style={styles.placeholder}>
            {t('map.search')}
          </Text>
        </ScalingPressable>
        <IconButton
          icon="layers-outline"
          label={t('map.options')}
          variant="plain"
          onPress={onOpenOptions}
        />
      </View>
      <ChipRow>
        {LAYERS.map(({ name, icon }) => (
          <Chip
            key={name}
            role="checkbox"
            icon={icon}
            label={t(`map.layers.${name}`)}
            isSelected={mapLayers[name]}
            onPress={() =>
              settings.changeSettings({ mapLayers: { ...mapLayers, [name]: !mapLayers[name] } })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  search: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
  },
  placeholder: { flexShrink: 1 },
}));
