import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout, DividedList, LineBadgeGroup, ListRow, Sheet, Text } from '../../components';
import { useServices } from '../../context/AppContext';
import { getStationLines } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import type { FollowPhoneResult } from '../../stores/tracking/createTrackingSession';
import { spacing } from '../../theme';

export type LocationProblem = Exclude<FollowPhoneResult, 'following'>;

interface NextStationSheetProps {
  stationIds: string[];
  /** Why the phone could not find the train by itself. */
  locationProblem?: LocationProblem;
  onSelect: (stationId: string) => void;
  onClose: () => void;
}

/** Asks a rider on board for the next station, which identifies the train. */
export function NextStationSheet({
  stationIds,
  locationProblem,
  onSelect,
  onClose,
}: NextStationSheetProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { location, permissions } = useServices();
  const { getStationName } = useNames();

  function handleOpenSettings() {
    const opening =
      locationProblem === 'locationOff' ? location.openSettings() : permissions.openAppSettings();
    // When the settings do not open, the sheet stays, so that the rider can still name the station.
    opening.then(onClose, () => undefined);
  }

  return (
    <Sheet title={t('ride.nextStation.title')} onClose={onClose}>
      {locationProblem && (
        <Callout
          icon="map-marker-off-outline"
          body={t(`ride.nextStation.${locationProblem}`)}
          action={{ label: t('common.location.openSettings'), onPress: handleOpenSettings }}
        />
      )}
      <Text color="textSecondary">{t('ride.nextStation.body')}</Text>
      <View style={styles.list}>
        <DividedList>
          {stationIds.map(stationId => (
            <ListRow
              key={stationId}
              aria-label={getStationName(stationId)}
              title={getStationName(stationId)}
              titleAccessory={
                <LineBadgeGroup lines={getStationLines(network, stationId)} size="small" />
              }
              trailingIcon="chevron-right"
              onPress={() => onSelect(stationId)}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
