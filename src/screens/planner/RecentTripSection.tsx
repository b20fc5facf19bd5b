import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Icon, ListCard, ListRow, Section, Text } from '../../components';
import { useServices, useStores } from '../../context/AppContext';
import { planTrip } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { formatFare, joinLabel } from '../../i18n';
import type { RecentTrip } from '../../stores/recentTrips/createRecentTripStore';

export function RecentTripSection({ onSelect }: { onSelect: (trip: RecentTrip) => void }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { recentTrips } = useStores();
  const network = useNetwork();
  const { getStationName } = useNames();
  const plannedTrips = useStore(recentTrips, state => state.value).flatMap(trip => {
    const plan = planTrip(network, { ...trip, departAt: clock.now() });
    return plan.status === 'planned' ? { trip, fare: formatFare(plan.fareInr) } : [];
  });

  if (plannedTrips.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('planner.recent')}
      action={{ label: t('planner.clearRecent'), onPress: recentTrips.clearTrips }}>
      <ListCard>
        {plannedTrips.map(({ trip, fare }) => {
          const names = {
            from: getStationName(trip.originId),
            to: getStationName(trip.destinationId),
          };
          return (
            <ListRow
              key={`${trip.originId}/${trip.destinationId}`}
              aria-label={joinLabel([t('common.fromToLabel', names), fare])}
              leading={<Icon name="history" size={20} color="textSecondary" />}
              title={t('common.fromTo', names)}
              titleVariant="body"
              trailing={
                <Text variant="caption" color="textSecondary">
                  {fare}
                </Text>
              }
              onPress={() => onSelect(trip)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
