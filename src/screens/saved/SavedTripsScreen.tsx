import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CardSegment, Screen, Toast, useListContentStyle } from '../../components';
import { useStores } from '../../context/AppContext';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatTime } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { DeletedTrip } from '../../stores/savedTrips/createSavedTripStore';
import type { SavedTrip } from '../../stores/savedTrips/savedTrip';
import { NoSavedTrips } from './NoSavedTrips';
import { SavedTripOptionSheet } from './SavedTripOptionSheet';
import { SwipeableTripRow } from './SwipeableTripRow';
import { useSavedTripNames } from './useSavedTripNames';

export function SavedTripsScreen({ navigation }: ScreenProps<'SavedTrips'>) {
  const { t } = useTranslation();
  const { savedTrips } = useStores();
  const trips = useStore(savedTrips, state => state.value);
  const time = useTimedValue(formatTime);
  const listContentStyle = useListContentStyle();
  const [optionsTrip, setOptionsTrip] = useState<SavedTrip | null>(null);
  const [deletedTrips, setDeletedTrips] = useState<DeletedTrip[]>([]);

  const handleOpen = useCallback(
    ({ originId, destinationId }: SavedTrip) =>
      navigation.navigate('Trip', { originId, destinationId }),
    [navigation],
  );

  const handleDelete = useCallback(
    (trip: SavedTrip) => {
      const deletedTrip = savedTrips.deleteTrip(trip);
      setDeletedTrips(current => [...current, deletedTrip]);
    },
    [savedTrips],
  );

  // The key gives each trip its own Swipeable, so that a recycled row does not inherit a swipe.
  function renderTrip({ item: trip, index }: ListRenderItemInfo<SavedTrip>) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === trips.length - 1}>
        <SwipeableTripRow
          key={trip.id}
          trip={trip}
          onOpen={handleOpen}
          onShowOptions={setOptionsTrip}
          onDelete={handleDelete}
        />
      </CardSegment>
    );
  }

  return (
    <Screen
      title={t('saved.title')}
      subtitle={trips.length > 0 ? t('saved.nextTrainsFrom', { time }) : undefined}
      isScrollable={false}
      toast={
        deletedTrips.length > 0 && (
          <UndoToast deletedTrips={deletedTrips} onEnd={() => setDeletedTrips([])} />
        )
      }
      sheet={
        optionsTrip && (
          <SavedTripOptionSheet
            trip={optionsTrip}
            onDelete={handleDelete}
            onClose={() => setOptionsTrip(null)}
          />
        )
      }>
      <FlashList
        data={trips}
        renderItem={renderTrip}
        keyExtractor={trip => trip.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={NoSavedTrips}
      />
    </Screen>
  );
}

/** One Undo restores every trip that was deleted while the toast was showing. */
function UndoToast({ deletedTrips, onEnd }: { deletedTrips: DeletedTrip[]; onEnd: () => void }) {
  const { t } = useTranslation();
  const { savedTrips } = useStores();
  const getTripNames = useSavedTripNames();
  const message =
    deletedTrips.length === 1
      ? t('saved.deleted', { trip: getTripNames(deletedTrips[0].trip).title })
      : t('saved.deletedSeveral', { count: deletedTrips.length });

  function handleUndo() {
    void savedTrips.restoreTrips(deletedTrips);
    onEnd();
  }

  return (
    <Toast
      message={message}
      action={{ label: t('saved.undo'), onPress: handleUndo }}
      onTimeout={onEnd}
    />
  );
}
