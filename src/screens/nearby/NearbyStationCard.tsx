import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, DirectionBoardList, Divider, ListRow, StatusLabel } from '../../components';
import type { StationDistance } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { formatRiderDistance, joinLabel } from '../../i18n';

interface NearbyStationCardProps extends StationDistance {
  isApproximate: boolean;
  isNearest: boolean;
}

export function NearbyStationCard({
  station,
  distanceKm,
  isApproximate,
  isNearest,
}: NearbyStationCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useNames().getStationName(station.id);
  const distance = formatRiderDistance(t, distanceKm, isApproximate);
  const nearestLabel = isNearest && t('lines.nearest');

  return (
    <Card>
      <ListRow
        aria-label={joinLabel([name, distance, nearestLabel])}
        title={name}
        titleVariant="metric"
        titleAccessory={
          nearestLabel && (
            <StatusLabel tone="accent" icon="navigation-variant" label={nearestLabel} />
          )
        }
        subtitle={distance}
        subtitleVariant="overline"
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Station', { stationId: station.id })}
      />
      <Divider />
      <DirectionBoardList stationId={station.id} />
    </Card>
  );
}
