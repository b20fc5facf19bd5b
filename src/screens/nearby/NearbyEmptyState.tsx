import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState, TextButton } from '../../components';
import type { NearestStation } from '../../hooks/useNearestStation';
import { useTheme } from '../../theme';

const ACCESS_STATES = {
  requestable: { icon: 'crosshairs-gps', actionKey: 'use' },
  blocked: { icon: 'map-marker-off-outline', actionKey: 'openSettings' },
  disabled: { icon: 'crosshairs-off', actionKey: 'switchOn' },
} as const;

/** Says why no station can be listed. Every state also leads to the lines, which need no location. */
export function NearbyEmptyState({ location, distanceKm }: NearestStation) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { status, requestLocation } = location;
  const showLinesAction = {
    label: t('lines.showAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Lines' }, { pop: true }),
  };

  if (status === 'located') {
    return (
      <EmptyState
        icon="map-marker-distance"
        title={t('station.nearby.titles.farAway')}
        body={t('common.location.farAway', { distance: Math.round(distanceKm ?? 0) })}
        action={showLinesAction}
      />
    );
  }
  if (status === 'checking' || status === 'locating') {
    return (
      <EmptyState
        icon="crosshairs"
        title={t('common.location.locating')}
        body={t('station.nearby.locatingBody')}>
        <ActivityIndicator aria-label={t('common.location.locating')} color={colors.accent} />
        <TextButton {...showLinesAction} />
      </EmptyState>
    );
  }
  const { icon, actionKey } = ACCESS_STATES[status];
  return (
    <EmptyState
      icon={icon}
      title={t(`station.nearby.titles.${status}`)}
      body={t(`common.location.${status}`)}
      action={{ label: t(`common.location.${actionKey}`), onPress: requestLocation }}>
      <TextButton {...showLinesAction} />
    </EmptyState>
  );
}
