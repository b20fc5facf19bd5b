import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LocationPrompt, TextButton } from '../../components';
import { useNames } from '../../hooks/useNames';
import type { NearestStation } from '../../hooks/useNearestStation';
import { useNetwork } from '../../hooks/useNetwork';
import { useSetting } from '../../hooks/useSetting';
import { spacing } from '../../theme';
import { StationCardBoard, StationCardHeader } from './StationCardParts';

/** Takes the nearest station's place when there is none: the rider picks the station. */
export function ChosenStationCard({ nearest }: { nearest: NearestStation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStationName } = useNames();
  const chosenStationId = useSetting('chosenStationId');
  const stationId = useNetwork().openStations.find(({ id }) => id === chosenStationId)?.id;
  const { status, requestLocation } = nearest.location;
  // A rider who chose a station instead of allowing location has read the explanation already.
  const hasDeclinedLocation =
    stationId !== undefined && ['requestable', 'blocked'].includes(status);

  return (
    <Card>
      <StationCardHeader
        overline={stationId ? t('home.chooseStation') : t('home.nextTrains')}
        title={stationId ? getStationName(stationId) : t('home.chooseStation')}
        titleIcon="chevron-down"
        onPress={() => navigation.navigate('StationSearch', { purpose: 'home' })}
        trailing={
          hasDeclinedLocation && (
            <TextButton label={t('common.location.use')} onPress={requestLocation} />
          )
        }
      />
      {!hasDeclinedLocation && (
        <View style={styles.prompt}>
          <LocationPrompt {...nearest} />
        </View>
      )}
      {stationId && (
        <StationCardBoard
          stationId={stationId}
          action={{
            label: t('home.stationDetails'),
            onPress: () => navigation.navigate('Station', { stationId }),
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
