import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Callout,
  ExpiredTimetableNotice,
  Screen,
  Text,
  useListContentStyle,
} from '../../components';
import { getNearestStations, type Coordinates } from '../../domain';
import { useNearestStation } from '../../hooks/useNearestStation';
import { useNetwork } from '../../hooks/useNetwork';
import { spacing } from '../../theme';
import { NearbyEmptyState } from './NearbyEmptyState';
import { NearbyStationCard } from './NearbyStationCard';

const MAX_STATION_COUNT = 10;

export function NearbyScreen() {
  const { t } = useTranslation();
  const nearest = useNearestStation();
  const { position, isApproximate } = nearest.location;
  const title = t('station.nearby.title');

  if (!position || !nearest.station) {
    return (
      <Screen title={title}>
        <NearbyEmptyState {...nearest} />
      </Screen>
    );
  }
  return (
    <Screen title={title} subtitle={t('station.nearby.subtitle')} isScrollable={false}>
      <NearbyStationList position={position} isApproximate={isApproximate} />
    </Screen>
  );
}

interface NearbyStationListProps {
  position: Coordinates;
  isApproximate: boolean;
}

function NearbyStationList({ position, isApproximate }: NearbyStationListProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const listContentStyle = useListContentStyle();
  const stations = useMemo(
    () => getNearestStations(network, position, MAX_STATION_COUNT),
    [network, position],
  );

  return (
    <FlashList
      data={stations}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <NearbyStationCard {...item} isApproximate={isApproximate} isNearest={index === 0} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={
        isApproximate ? (
          <View style={styles.item}>
            <Callout icon="map-marker-radius-outline" body={t('station.nearby.approximate')} />
          </View>
        ) : null
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ExpiredTimetableNotice />
          <Text variant="overline" color="textSecondary" isCentered>
            {t('common.board.scheduled')}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});
