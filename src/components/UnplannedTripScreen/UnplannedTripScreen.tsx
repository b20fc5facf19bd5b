import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { UnplannedTrip } from '../../domain';
import { useUnplannedText } from '../../hooks/useUnplannedText';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** A whole screen that says why a link's station or trip cannot be shown, with a way on. */
export function UnplannedTripScreen({ reason }: { reason: UnplannedTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUnplannedText = useUnplannedText();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={
          reason.status === 'stationNotOpen' ? 'progress-wrench' : 'map-marker-question-outline'
        }
        {...getUnplannedText(reason)}
        action={{
          label: t('common.planTrip'),
          onPress: () => navigation.navigate('Planner', {}, { pop: true }),
        }}
      />
    </Screen>
  );
}
