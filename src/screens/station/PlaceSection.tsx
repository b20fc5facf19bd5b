import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListCard, ListRow, Section, StatusLabel, Text } from '../../components';
import { getNearbyPlaces, type NearbyPlace } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDistance, joinLabel } from '../../i18n';
import { spacing, useTheme } from '../../theme';

const ICON_SIZE = 20;
const PLACE_ICONS = {
  area: 'map-marker-outline',
  landmark: 'star-outline',
  busStop: 'bus',
} as const;

interface PlaceSectionProps {
  stationId: string;
  kind: NearbyPlace['kind'];
}

/** Lists the places of one kind near a station, nearest first. Renders nothing without any. */
export function PlaceSection({ stationId, kind }: PlaceSectionProps) {
  const { t } = useTranslation();
  const places = getNearbyPlaces(useNetwork(), stationId).filter(place => place.kind === kind);
  return (
    places.length > 0 && (
      <Section title={t(`station.places.${kind}`)}>
        <ListCard>
          {places.map(place => (
            <PlaceRow key={place.id} place={place} />
          ))}
        </ListCard>
      </Section>
    )
  );
}

function PlaceRow({ place }: { place: NearbyPlace }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const name = useNames().getPlaceName(place);
  const distance = formatDistance(t, place.distanceKm, 2);
  const { routeNumbers = [] } = place;
  const hasRoutes = routeNumbers.length > 0;

  return (
    <View
      accessible
      role="group"
      aria-label={joinLabel([
        name,
        distance,
        hasRoutes && t('station.busRoutes', { routes: joinLabel(routeNumbers) }),
      ])}>
      <ListRow
        leading={
          !isLargeText && (
            <Icon name={PLACE_ICONS[place.kind]} size={ICON_SIZE} color="textSecondary" />
          )
        }
        title={name}
        titleVariant="body"
        trailing={
          <Text variant="overline" color="textSecondary">
            {distance}
          </Text>
        }
      />
      {hasRoutes && (
        <View style={[styles.routes, !isLargeText && styles.routesBelowName]}>
          {routeNumbers.map(routeNumber => (
            <StatusLabel key={routeNumber} label={routeNumber} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  routes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  routesBelowName: { marginStart: ICON_SIZE + spacing.md },
});
