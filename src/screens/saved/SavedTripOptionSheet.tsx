import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListRow, Sheet } from '../../components';
import { useStores } from '../../context/AppContext';
import type { SavedTrip } from '../../stores/savedTrips/savedTrip';
import { spacing } from '../../theme';
import { TripLabelSheet } from './TripLabelSheet';
import { useSavedTripNames } from './useSavedTripNames';

interface SavedTripOptionSheetProps {
  trip: SavedTrip;
  onDelete: (trip: SavedTrip) => void;
  onClose: () => void;
}

export function SavedTripOptionSheet({ trip, onDelete, onClose }: SavedTripOptionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savedTrips } = useStores();
  const { title, route } = useSavedTripNames()(trip);
  const [isRenaming, setIsRenaming] = useState(false);

  function handlePlanReturn() {
    onClose();
    navigation.navigate('Trip', { originId: trip.destinationId, destinationId: trip.originId });
  }

  function handleDelete() {
    onClose();
    onDelete(trip);
  }

  if (isRenaming) {
    return (
      <TripLabelSheet
        title={t('saved.rename')}
        tripName={route}
        initialLabel={trip.label}
        submitLabel={t('saved.saveName')}
        onSubmit={label => savedTrips.renameTrip(trip, label)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.options}>
        <ListRow
          leading={<IconTile icon="swap-horizontal" />}
          title={t('saved.planReturn')}
          onPress={handlePlanReturn}
        />
        <ListRow
          leading={<IconTile icon="pencil-outline" />}
          title={t('saved.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          leading={<IconTile icon="trash-can-outline" tone="warning" />}
          title={t('saved.delete')}
          onPress={handleDelete}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.lg },
});
