import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListCard, ListRow, Section } from '../../components';
import { useStores } from '../../context/AppContext';
import type { SavedTrip } from '../../stores/savedTrips/savedTrip';
import { NoSavedTrips } from '../saved/NoSavedTrips';
import { useSavedTripRow } from '../saved/useSavedTripRow';

const MAX_SHOWN_TRIP_COUNT = 3;

export function SavedTripSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trips = useStore(useStores().savedTrips, state => state.value);

  if (trips.length === 0) {
    return (
      <Section title={t('saved.title')}>
        <NoSavedTrips />
      </Section>
    );
  }
  return (
    <Section
      title={t('saved.title')}
      action={{ label: t('saved.seeAll'), onPress: () => navigation.navigate('SavedTrips') }}>
      <ListCard>
        {trips.slice(0, MAX_SHOWN_TRIP_COUNT).map(trip => (
          <SavedTripRow key={trip.id} trip={trip} />
        ))}
      </ListCard>
    </Section>
  );
}

function SavedTripRow({ trip }: { trip: SavedTrip }) {
  const navigation = useNavigation();
  const { content, label } = useSavedTripRow(trip);
  const { originId, destinationId } = trip;
  return (
    <ListRow
      {...content}
      aria-label={label}
      onPress={() => navigation.navigate('Trip', { originId, destinationId })}
    />
  );
}
