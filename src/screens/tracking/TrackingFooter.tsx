import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ScreenFooter } from '../../components';
import { useStores } from '../../context/AppContext';
import type { PlannedJourney } from '../../domain';
import { getJourneyParams } from '../../navigation/getJourneyParams';
import { useTheme } from '../../theme';
import { useAlertStatus } from './useAlertStatus';
import { useTrackingValue, type SessionProps } from './useTrackingSession';

interface TrackingFooterProps extends SessionProps {
  journey: PlannedJourney;
  onFollowPhone: () => void;
}

export function TrackingFooter({ session, journey, onFollowPhone }: TrackingFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alert } = useStores();
  const { isLargeText } = useTheme();
  const alertStatus = useAlertStatus(journey);
  const hasArrived = useTrackingValue(session, ({ view }) => view.phase === 'arrived');
  // A rider whose train is late is still on board after the timetable's arrival.
  const canFollowPhone = useTrackingValue(
    session,
    ({ view, isFollowingPhone }) =>
      !isFollowingPhone && (view.phase !== 'arrived' || view.source === 'timetable'),
  );
  const canSetAlert = !hasArrived && alertStatus === null;

  function handleDone() {
    if (alertStatus === 'fired') {
      void alert.dismissAlert();
    }
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  if (!canFollowPhone && !canSetAlert && !hasArrived) {
    return null;
  }
  return (
    <ScreenFooter>
      {canFollowPhone && (
        <Button
          label={t('ride.tracking.onThisTrain')}
          variant="tonal"
          icon={isLargeText ? undefined : 'crosshairs-gps'}
          onPress={onFollowPhone}
        />
      )}
      {canSetAlert && (
        <Button
          label={t('ride.tracking.setAlert')}
          icon="bell-ring"
          onPress={() => navigation.navigate('ArrivalAlert', getJourneyParams(journey))}
        />
      )}
      {hasArrived && <Button label={t('common.done')} onPress={handleDone} />}
    </ScreenFooter>
  );
}
