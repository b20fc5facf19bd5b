import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, IconButton } from '../../components';
import { useNames } from '../../hooks/useNames';
import { formatRiderDistance } from '../../i18n';
import { useTheme } from '../../theme';
import { StationCardBoard, StationCardHeader } from './StationCardParts';

interface NearestStationCardProps {
  stationId: string;
  distanceKm: number;
  isApproximate: boolean;
}

export function NearestStationCard({
  stationId,
  distanceKm,
  isApproximate,
}: NearestStationCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const stationName = useNames().getStationName(stationId);

  return (
    <Card>
      <StationCardHeader
        overline={t('home.nearestStation')}
        title={stationName}
        caption={formatRiderDistance(t, distanceKm, isApproximate)}
        onPress={() => navigation.navigate('Station', { stationId })}
        trailing={
          !isLargeText && (
            <IconButton
              icon="navigation-variant"
              variant="tonal"
              label={t('home.showOnMap', { station: stationName })}
              onPress={() => navigation.navigate('Tabs', { screen: 'Map', params: { stationId } })}
            />
          )
        }
      />
      <StationCardBoard
        stationId={stationId}
        action={{ label: t('home.nearbyStations'), onPress: () => navigation.navigate('Nearby') }}
      />
    </Card>
  );
}
