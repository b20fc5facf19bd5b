import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { UnplannedTrip } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** A whole screen that says why a link's station or trip cannot be shown, with a way on. */
export function UnplannedTripScreen({ reason }: { reason: UnplannedTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStationName } = useNames();
  const station = 'stationId' in reason ? getStationName(reason.stationId) : '';
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={
          reason.status === 'stationNotOpen' ? 'progress-wrench' : 'map-marker-question-outline'
        }
        title={t(`common.unplanned.${reason.status}.title`)}
        body={t(`common.unplanned.${reason.status}.body`, { station })}
        action={{
          label: t('common.planTrip'),
          onPress: () => navigation.navigate('Planner', {}, { pop: true }),
        }}
      />
    </Screen>
  );
}
