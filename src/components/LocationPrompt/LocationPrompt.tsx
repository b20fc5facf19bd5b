import { useTranslation } from 'react-i18next';
import type { NearestStation } from '../../hooks/useNearestStation';
import { Callout } from '../Callout';

const ACTION_KEYS = { requestable: 'use', blocked: 'openSettings', disabled: 'switchOn' } as const;

/** Explains why there is no nearest station and offers the fix. Renders nothing when there is one. */
export function LocationPrompt({ location, station, distanceKm }: NearestStation) {
  const { t } = useTranslation();
  const { status, requestLocation } = location;

  if (station) {
    return null;
  }
  if (status === 'located') {
    const distance = Math.round(distanceKm ?? 0);
    return <Callout icon="map-marker-distance" body={t('common.location.farAway', { distance })} />;
  }
  if (status === 'checking' || status === 'locating') {
    return <Callout icon="crosshairs" body={t('common.location.locating')} />;
  }
  return (
    <Callout
      icon={status === 'requestable' ? 'crosshairs-gps' : 'map-marker-off-outline'}
      body={t(`common.location.${status}`)}
      action={{ label: t(`common.location.${ACTION_KEYS[status]}`), onPress: requestLocation }}
    />
  );
}
